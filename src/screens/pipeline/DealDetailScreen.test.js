import { screen, waitFor } from '@testing-library/react-native';

import { createDeal, createDefaultStages } from '../../../test/crmFactories';
import { createId, createList, TIMESTAMP } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { DealDetailScreen } from './DealDetailScreen';
import { DealFormScreen } from './DealFormScreen';

const stages = createDefaultStages();

async function renderDeal(overrides, routes) {
  const deal = createDeal({ stageId: stages[0].id, ...overrides });
  const context = await renderScreen(DealDetailScreen, {
    params: { dealId: deal.id },
    screens: { DealForm: DealFormScreen },
    routes: {
      'GET /stages': createList(stages),
      'GET /deals/:id': deal,
      'GET /deals/:id/history': createList(),
      'PATCH /deals/:id': ({ body }) => ({ ...deal, ...body, suggestedStageId: null }),
      ...routes,
    },
  });
  const expectPatches = (...expectedBodies) =>
    waitFor(() =>
      expect(context.server.getRequests('PATCH /deals/:id').map(({ body }) => body)).toEqual(
        expectedBodies,
      ),
    );
  return { ...context, expectPatches };
}

test('Won sends the confirmed value and currency', async () => {
  const { expectPatches } = await renderDeal();

  await pressButton('Won');
  await fillField('Value', '٧٥٠٠٠٠');
  await pressButton('Currency');
  await pressButton('IQD');
  await pressButton('Mark as won');

  await expectPatches({ outcome: 'won', valueMinor: 750_000_000, currency: 'IQD' });
  expect(await screen.findByRole('button', { name: 'Reopen deal' })).toBeOnTheScreen();
});

test.each([
  ['', 'Fill in this field'],
  ['12.3456', 'Enter a valid amount'],
  ['-5', 'Enter a valid amount'],
])('Won refuses the value %p', async (amount, expectedMessage) => {
  const { expectPatches } = await renderDeal();

  await pressButton('Won');
  await fillField('Value', amount);
  await pressButton('Mark as won');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  await expectPatches();
});

test.each([
  ['Lost', {}, { outcome: 'lost' }],
  ['Reopen deal', { outcome: 'lost' }, { outcome: 'open' }],
  ['Move', { suggestedStageId: stages[2].id }, { stageId: stages[2].id }],
  ['Dismiss', { suggestedStageId: stages[2].id }, { dismissSuggestion: true }],
])('%s sends its change and nothing else', async (label, overrides, expectedBody) => {
  const { expectPatches } = await renderDeal(overrides);

  await pressButton(label);

  await expectPatches(expectedBody);
});

test('says why a deal cannot be reopened', async () => {
  await renderDeal(
    { outcome: 'won' },
    { 'PATCH /deals/:id': createErrorResponse(409, 'deal_already_open') },
  );

  await pressButton('Reopen deal');

  expect(await screen.findByText('This chat already has an open deal.')).toBeOnTheScreen();
});

test('an edit of the title leaves the value and the stage to the AI', async () => {
  const { expectPatches } = await renderDeal();
  await screen.findByText('$4,800.00');

  await pressButton('Edit');
  await fillField('Title', '60 dining chairs');
  await pressButton('Save');

  await expectPatches({ title: '60 dining chairs' });
  expect(await screen.findByText('60 dining chairs')).toBeOnTheScreen();
});

test('Undo removes a deal that was opened from chat', async () => {
  const fromChatChangeId = createId();
  const { navigation } = await renderDeal(
    { fromChatChangeId },
    { [`POST /crm-changes/${fromChatChangeId}/undo`]: undefined },
  );

  await pressButton('Undo');
  await pressButton('Remove');

  expect(await screen.findByText('Deal removed')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('the history marks a move by the AI', async () => {
  const event = {
    id: createId(),
    kind: 'moved',
    toStage: stages[1],
    by: 'ai',
    userId: null,
    at: TIMESTAMP,
  };
  await renderDeal({}, { 'GET /deals/:id/history': createList([event]) });

  expect(await screen.findByText('Moved to Qualified')).toBeOnTheScreen();
  expect(screen.getByText('from chat')).toBeOnTheScreen();
});

test.each([
  ['https://ads.example/1', 1],
  ['tel:+9647500000000', 0],
])('an ad with the URL %s has %d links', async (url, expectedCount) => {
  await renderDeal({ ad: { id: createId(), headline: 'Winter sale', url } });

  await screen.findByText('Winter sale');

  expect(screen.queryAllByRole('button', { name: /Winter sale/ })).toHaveLength(expectedCount);
});
