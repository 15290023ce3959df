import { fireEvent, screen } from '@testing-library/react-native';

import { createConversation, createId, createList, TIMESTAMP } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { createAiCounts, createAiEvent } from '../../../test/reportFactories';
import { AiActivityScreen } from './AiActivityScreen';
import { AiConversationsScreen } from './AiConversationsScreen';

const EVENTS_ROUTE = 'GET /conversations/:id/ai-events';
const conversation = createConversation();

function renderActivity(events) {
  return renderScreen(AiActivityScreen, {
    params: { conversationId: conversation.id },
    routes: { 'GET /conversations/:id': conversation, [EVENTS_ROUTE]: createList(events) },
  });
}

test('a conversation with AI activity shows its counts and opens its timeline', async () => {
  const counts = createAiCounts({ autoSentCount: 2, discardedCount: 1 });
  const item = {
    conversationId: conversation.id,
    contactName: 'Elif',
    channelType: 'telegram',
    counts,
    lastEventAt: TIMESTAMP,
  };
  const { navigations } = await renderScreen(AiConversationsScreen, {
    role: 'manager',
    params: { from: '2027-01-01', to: '2027-01-09' },
    routes: { 'GET /reports/ai-conversations': createList([item]) },
  });

  fireEvent.press(await screen.findByText('2 sent · 1 discarded'));

  expect(navigations).toEqual([
    { name: 'AiActivity', params: { conversationId: conversation.id } },
  ]);
});

test('the timeline shows a reply with its confidence', async () => {
  await renderActivity([createAiEvent({ text: 'Delivery is free.', confidence: 0.9 })]);

  expect(await screen.findByText('Delivery is free.')).toBeOnTheScreen();
  expect(screen.getByText('90% confident')).toBeOnTheScreen();
});

test('the timeline describes a CRM change and says that it was undone', async () => {
  const crmChange = {
    id: createId(),
    type: 'contact_filled',
    field: 'company',
    value: 'Citadel Hotel',
    undone: true,
  };
  await renderActivity([createAiEvent({ kind: 'crm_update', crmChange })]);

  expect(await screen.findByText(/Citadel Hotel/)).toBeOnTheScreen();
  expect(screen.getByText('Undone')).toBeOnTheScreen();
});

test('an empty timeline fills when its conversation changes', async () => {
  const { server, emit } = await renderActivity([]);
  await screen.findByText('No AI activity');
  server.setRoutes({ [EVENTS_ROUTE]: createList([createAiEvent({ kind: 'drafted' })]) });

  await emit({ type: 'conversation.updated', conversation });

  expect(await screen.findByText('Held for approval')).toBeOnTheScreen();
});
