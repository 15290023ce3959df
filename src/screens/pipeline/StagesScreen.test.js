import { screen, waitFor } from '@testing-library/react-native';

import { createDefaultStages } from '../../../test/crmFactories';
import { createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { fillField, pressButton } from '../../../test/userActions';
import { StagesScreen } from './StagesScreen';

const stages = createDefaultStages();
const [newId, qualifiedId, proposalId, negotiationId] = stages.map(({ id }) => id);

function renderStages(routes) {
  return renderScreen(StagesScreen, {
    role: 'admin',
    routes: { 'GET /stages': createList(stages), 'GET /pipeline': createList(), ...routes },
  });
}

async function saveStageName(buttonName, stageName) {
  await pressButton(buttonName);
  await fillField('Stage name', stageName);
  await pressButton('Save');
}

test('lists an added stage', async () => {
  const storedStages = [...stages];
  await renderStages({
    'GET /stages': () => createList(storedStages),
    'POST /stages': ({ body }) => {
      storedStages.push({ id: 'added', ...body });
      return storedStages.at(-1);
    },
  });

  await saveStageName('Add stage', 'Delivery');

  expect(await screen.findByText('Delivery')).toBeOnTheScreen();
});

test('shows a refused name beside the field', async () => {
  await renderStages({
    [`PATCH /stages/${newId}`]: createErrorResponse(409, 'duplicate', { field: 'name' }),
  });

  await saveStageName('New', 'Proposal');

  expect(await screen.findByRole('alert')).toHaveTextContent('This already exists.');
});

test('an unchanged name keeps a default stage translated', async () => {
  const { server } = await renderStages();

  await saveStageName('New', 'New ');

  await screen.findByRole('button', { name: 'Add stage' });
  expect(server.getRequests('PATCH /stages/:id')).toEqual([]);
});

test('moves a stage up', async () => {
  const { server } = await renderStages({ 'PUT /stages/order': createList(stages) });

  await pressButton('Move up: Proposal');

  await waitFor(() =>
    expect(server.getRequests('PUT /stages/order')).toMatchObject([
      { body: { ids: [newId, proposalId, qualifiedId, negotiationId] } },
    ]),
  );
});

test('removes a stage and moves its deals to the chosen one', async () => {
  const route = `DELETE /stages/${qualifiedId}`;
  const { server } = await renderStages({ [route]: undefined });

  for (const label of ['Qualified', 'Remove stage', 'Move its deals to', 'Negotiation', 'Remove']) {
    await pressButton(label);
  }

  await screen.findByText('Stage removed');
  expect(server.getRequests(route)[0].params).toEqual({ moveToStageId: negotiationId });
});

test('does not offer to remove the only stage', async () => {
  await renderStages({ 'GET /stages': createList([stages[0]]) });

  await pressButton('New');

  expect(screen.getByText('Edit stage')).toBeOnTheScreen();
  expect(screen.queryByText('Remove stage')).toBeNull();
});
