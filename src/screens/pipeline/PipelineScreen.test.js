import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDeal, createDefaultStages } from '../../../test/crmFactories';
import { createList } from '../../../test/factories';
import { createErrorResponse } from '../../../test/fakeServer';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { PipelineScreen } from './PipelineScreen';

const stages = createDefaultStages();
const deal = createDeal({ stageId: stages[0].id });
const wonDeal = createDeal({ title: 'Office fit-out', outcome: 'won' });
const totals = [
  { currency: 'USD', valueMinor: 965_000 },
  { currency: 'IQD', valueMinor: 750_000_000 },
];

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 1, fontScale: 1 } }));

async function renderPipeline({
  locale,
  patchResponse = ({ body }) => ({ ...deal, ...body }),
} = {}) {
  const context = await renderScreen(PipelineScreen, {
    locale,
    routes: {
      'GET /stages': createList(stages),
      'GET /pipeline': createList([{ stageId: stages[0].id, dealCount: 3, totals }]),
      'GET /deals': ({ params: { outcome, stageId = wonDeal.stageId } }) =>
        createList(
          [deal, wonDeal].filter((item) => item.outcome === outcome && item.stageId === stageId),
        ),
      'PATCH /deals/:id': patchResponse,
    },
  });
  await screen.findByText(deal.title);
  return context;
}

function waitForDealInColumn(expectedIndex) {
  const options = { includeHiddenElements: true };
  const hasDeal = (index) =>
    within(screen.getByTestId(`board-column-${index}`, options)).queryByText(deal.title, options);
  return waitFor(() => expect([...stages.keys()].filter(hasDeal)).toEqual([expectedIndex]));
}

function dragDeal(translationX, finalState = State.END) {
  const start = { absoluteX: 195, x: 100, translationX: 0 };
  const end = { absoluteX: start.absoluteX + translationX, translationX };
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${deal.id}`), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      end,
      { ...end, state: finalState },
    ]),
  );
}

test('shows the count and a total for each currency', async () => {
  await renderPipeline();

  expect(await screen.findByText('3 open deals')).toBeOnTheScreen();
  expect(screen.getByText('$9,650.00')).toBeOnTheScreen();
  expect(screen.getByText('IQD 750,000')).toBeOnTheScreen();
});

test('the Won chip shows the won deals', async () => {
  await renderPipeline();

  await pressButton('Won');

  expect(await screen.findByText(wonDeal.title)).toBeOnTheScreen();
});

test.each([
  ['en', 135],
  ['ar', -135],
])('in %s, a drag by %d points moves the deal to the next stage', async (locale, translationX) => {
  const { server, services } = await renderPipeline({ locale });

  await dragDeal(translationX);

  await screen.findByTestId('toast');
  await waitForDealInColumn(1);
  expect(server.getRequests('PATCH /deals/:id')[0].body).toEqual({ stageId: stages[1].id });
  expect(services.haptics.playImpact).toHaveBeenCalled();
});

test.each([
  ['dropped in its own column', 40, State.END],
  ['cancelled by the system', 135, State.CANCELLED],
])('a drag that is %s changes nothing', async (_name, translationX, finalState) => {
  const { server } = await renderPipeline();

  await dragDeal(translationX, finalState);

  expect(server.getRequests('PATCH /deals/:id')).toEqual([]);
});

test('a move shows before the server answers', async () => {
  await renderPipeline({ patchResponse: () => new Promise(() => {}) });

  await dragDeal(135);

  await waitForDealInColumn(1);
});

test('a refused move is rolled back with the reason', async () => {
  await renderPipeline({ patchResponse: createErrorResponse(403, 'deal_assigned_to_other') });

  await dragDeal(135);

  expect(await screen.findByTestId('toast')).toHaveTextContent(/assigned to a teammate/);
  await waitForDealInColumn(0);
});

test('the accessibility action moves the deal through the stage picker', async () => {
  await renderPipeline();

  fireEvent(screen.getByTestId('deal-card'), 'accessibilityAction', {
    nativeEvent: { actionName: 'move' },
  });
  await pressButton('Proposal');

  await waitForDealInColumn(2);
});

test('shows a move by a teammate', async () => {
  const { emit } = await renderPipeline();

  await emit({ type: 'deal.updated', deal: { ...deal, stageId: stages[3].id } });

  await waitForDealInColumn(3);
});

test('removes a deal that a teammate undoes', async () => {
  const { emit } = await renderPipeline();

  await emit({ type: 'deal.removed', removedId: deal.id });

  expect(await screen.findByText(/No deals in this stage/)).toBeOnTheScreen();
});
