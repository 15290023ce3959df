import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createCampaign } from '../../../test/campaignFactories';
import { createDefaultStages } from '../../../test/crmFactories';
import { createChannel, createList } from '../../../test/factories';
import { TIMEOUT_FAILURE } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { CampaignFormScreen } from './CampaignFormScreen';

const telegram = createChannel();
const mailbox = createChannel({ type: 'email', label: 'Sales mail' });
const whatsApp = createChannel({
  type: 'whatsapp_cloud',
  label: 'Showroom',
  capabilities: { canRunCampaigns: true, hasTemplates: true },
});
const linkedPhone = createChannel({
  type: 'whatsapp_qr',
  label: 'Shop phone',
  capabilities: { canRunCampaigns: false },
});
const stages = createDefaultStages();
const campaign = createCampaign();
const preview = {
  reachableCount: 12,
  unreachable: [
    { code: 'opted_out', count: 2 },
    { code: 'address_missing', count: 5 },
  ],
  sampleContactName: 'Dara',
  sampleText: '',
};

function renderForm(routes) {
  return renderScreen(CampaignFormScreen, {
    role: 'manager',
    routes: {
      'GET /channels': createList([linkedPhone, telegram, mailbox, whatsApp]),
      'GET /stages': createList(stages),
      'POST /campaigns/preview': ({ body: { text = '' } }) => ({
        ...preview,
        sampleText: text.replace('{name}', 'Dara'),
      }),
      'POST /campaigns': campaign,
      ...routes,
    },
  });
}

async function renderFilledForm(routes) {
  const context = await renderForm(routes);
  await fillField('Campaign name', 'Newroz sale');
  await fillField('Message', 'Sofas are 20% off');
  return {
    ...context,
    listInputs: () => context.server.getRequests('POST /campaigns').map(({ body }) => body),
  };
}

async function chooseOption(field, option) {
  await pressButton(field);
  await pressButton(option);
}

async function submitForm(confirmLabel = 'Send now') {
  await pressButton('Review and send');
  await pressButton(confirmLabel);
}

async function chooseDate(date) {
  await chooseOption('Later', 'Date');
  await act(async () => fireEvent(screen.getByTestId('date-time-input'), 'change', date));
  await pressButton('Done');
}

test('sends to the chosen audience and opens the campaign', async () => {
  const { listInputs, navigations } = await renderFilledForm();
  await pressButton('Proposal');
  await chooseOption(/Deal outcome/, 'Lost');
  await chooseOption(/Last activity/, 'In the last 7 days');
  await chooseOption(/Last activity/, 'None for 90 days');

  await submitForm();

  await waitFor(() =>
    expect(navigations).toEqual([{ name: 'CampaignDetail', params: { campaignId: campaign.id } }]),
  );
  expect(listInputs()).toEqual([
    {
      clientId: expect.any(String),
      name: 'Newroz sale',
      channelId: telegram.id,
      audience: { stageIds: [stages[2].id], outcome: 'lost', inactiveForDays: 90 },
      text: 'Sofas are 20% off',
    },
  ]);
});

test('shows how many can be reached and why the others cannot', async () => {
  await renderForm();

  expect(await screen.findByText('12 recipients')).toBeOnTheScreen();
  expect(screen.getByLabelText('Opted out of campaigns: 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Never wrote on this channel: 5')).toBeOnTheScreen();
});

test('inserts a contact field at the cursor and previews the result', async () => {
  await renderForm();
  await fillField('Message', 'Hello !');
  fireEvent(screen.getByLabelText('Message'), 'selectionChange', {
    nativeEvent: { selection: { start: 6, end: 6 } },
  });

  await pressButton('Name');

  expect(await screen.findByText('Hello Dara!')).toBeOnTheScreen();
});

test('sends a template without the text typed for another channel', async () => {
  const template = { name: 'offer', language: 'en', text: 'Hello {{1}}', variables: ['1'] };
  const { listInputs } = await renderFilledForm({
    'GET /channels/:id/templates': createList([template]),
  });
  await chooseOption('Channel', /Showroom/);
  await chooseOption('Message', /offer/);
  await fillField(/Value for/, '{name}');
  await pressButton('Use this template');

  await submitForm();

  expect(listInputs()[0].template).toEqual({ name: 'offer', language: 'en', values: ['{name}'] });
  expect(listInputs()[0]).not.toHaveProperty('text');
});

test('requires a subject on e-mail', async () => {
  await renderFilledForm();
  await chooseOption('Channel', /Sales mail/);

  await pressButton('Review and send');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('requires no subject after a switch from e-mail to another channel', async () => {
  const { listInputs } = await renderFilledForm();
  await chooseOption('Channel', /Sales mail/);
  await pressButton('Review and send');
  await chooseOption('Channel', /Order bot/);

  await submitForm();

  expect(listInputs()).toHaveLength(1);
});

test('schedules for the chosen day', async () => {
  const expectedDay = addDays(new Date(), 3);
  const { listInputs } = await renderFilledForm();
  await chooseDate(expectedDay);

  await submitForm('Schedule');

  expect(new Date(listInputs()[0].scheduledAt).toDateString()).toBe(expectedDay.toDateString());
});

test('rejects a time in the past', async () => {
  await renderFilledForm();
  await chooseDate(addDays(new Date(), -1));

  await pressButton('Review and send');

  expect(await screen.findByText('Choose a time in the future')).toBeOnTheScreen();
});

test('cannot be confirmed with no recipient', async () => {
  await renderFilledForm({ 'POST /campaigns/preview': { ...preview, reachableCount: 0 } });

  await pressButton('Review and send');

  expect(await screen.findByRole('button', { name: 'Send now', busy: false })).toBeDisabled();
});

test('still asks before discarding after the confirmation is dismissed', async () => {
  await renderFilledForm();
  await submitForm('Keep editing');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('repeats the client ID after a timeout', async () => {
  const { listInputs } = await renderFilledForm({ 'POST /campaigns': TIMEOUT_FAILURE });

  await submitForm();
  await submitForm();

  const [firstInput] = listInputs();
  expect(listInputs()).toEqual([firstInput, firstInput]);
});

test('explains that WhatsApp linked by QR cannot run campaigns', async () => {
  await renderForm({ 'GET /channels': createList([linkedPhone]) });

  expect(await screen.findByText(/bulk sending gets numbers banned/)).toBeOnTheScreen();
});
