import { screen } from '@testing-library/react-native';

import { createContact, createDeal, createDefaultStages } from '../../../test/crmFactories';
import { createChannel, createId, createList } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { DealFormScreen } from './DealFormScreen';

const stages = createDefaultStages();
const contact = createContact();

function renderForm(params) {
  return renderScreen(DealFormScreen, {
    params,
    routes: {
      'GET /stages': createList(stages),
      'GET /channels': createList([createChannel()]),
      'GET /contacts': createList([contact]),
      'GET /contacts/:id': contact,
      'POST /deals': createDeal(),
    },
  });
}

async function saveDeal(server) {
  await pressButton('Save');
  await screen.findByText('Deal saved');
  return server.getRequests('POST /deals')[0].body;
}

test('creates a deal for the chosen contact and source, in the default currency', async () => {
  const { server } = await renderForm({ stageId: stages[1].id });

  await pressButton('Contact');
  await pressButton(/Daniel Morris/);
  await fillField('Title', 'Oslo sofa');
  await fillField('Value', '1,350.5');
  await pressButton('Source channel');
  await pressButton(/Telegram/);

  expect(await saveDeal(server)).toEqual({
    contactId: contact.id,
    title: 'Oslo sofa',
    valueMinor: 135_050,
    currency: 'USD',
    stageId: stages[1].id,
    sourceChannelType: 'telegram',
  });
});

test('links a deal to the conversation that it was opened from', async () => {
  const params = { contactId: contact.id, conversationId: createId() };
  const { server } = await renderForm(params);

  await fillField('Title', 'Bookshelves');

  expect(await saveDeal(server)).toMatchObject({ ...params, valueMinor: 0, stageId: stages[0].id });
});

test('requires a contact and a title', async () => {
  await renderForm();

  await pressButton('Save');

  expect(await screen.findAllByText('Fill in this field')).toHaveLength(2);
});
