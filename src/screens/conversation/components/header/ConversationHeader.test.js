import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CONVERSATION_ID, LATER_TIMESTAMP } from '../../../../../test/conversationFactories';
import { getInput, renderConversation } from '../../../../../test/conversationScreen';
import { createId, createList, createUser, TIMESTAMP } from '../../../../../test/factories';
import { pressButton } from '../../../../../test/userActions';

const teammate = createUser({ displayName: 'Aram Kareem' });

/** Renders a conversation whose `route` answers with the request's body and `changes` applied. */
async function renderWithMutation(route, { changes, ...options } = {}) {
  const context = await renderConversation({
    routes: { 'GET /users': createList([teammate]) },
    ...options,
  });
  context.server.setRoutes({
    [route]: ({ body }) => ({
      ...context.conversation,
      ...body,
      ...changes,
      updatedAt: LATER_TIMESTAMP,
    }),
  });
  return context;
}

it('shows the company and the open deal, and links to the contact', async () => {
  const stage = { id: createId(), name: 'Proposal', order: 1 };
  const { conversation, navigations } = await renderConversation({
    routes: {
      'GET /contacts/:id': { company: 'Citadel Hotel' },
      'GET /stages': createList([stage]),
      'GET /deals': createList([
        { id: createId(), stageId: stage.id, valueMinor: 480_000, currency: 'USD' },
      ]),
    },
  });

  await pressButton(/Citadel Hotel · Proposal · \$4,800\.00/);

  expect(navigations).toEqual([
    { name: 'ContactDetail', params: { contactId: conversation.contactId } },
  ]);
});

it('takes the conversation over from the AI', async () => {
  const user = createUser();
  await renderWithMutation('POST /conversations/:id/take-over', {
    user,
    changes: { mode: 'human', assigneeId: user.id },
  });

  await pressButton('Take over');

  expect(await screen.findByLabelText('Assignee: You')).toBeOnTheScreen();
  expect(screen.getByText('Return to AI')).toBeOnTheScreen();
});

it('lets a manager assign a teammate', async () => {
  await renderWithMutation('POST /conversations/:id/assign', { role: 'manager' });

  await pressButton('Assignee: Unassigned');
  await pressButton(/Aram Kareem/);

  expect(await screen.findByText('Assigned to Aram Kareem')).toBeOnTheScreen();
});

it('offers an agent only themselves as the assignee', async () => {
  await renderWithMutation('POST /conversations/:id/assign');
  await pressButton('Assignee: Unassigned');
  expect(screen.queryByText('Aram Kareem')).not.toBeOnTheScreen();

  await pressButton(/Sara Amin/);

  expect(await screen.findByText('Assigned to you')).toBeOnTheScreen();
});

it('disables assignment while offline', async () => {
  const { setOnline } = await renderConversation();

  await setOnline(false);

  expect(screen.getByLabelText('Assignee: Unassigned')).toBeDisabled();
});

it('records that a waiting customer needs no reply', async () => {
  await renderWithMutation('POST /conversations/:id/dismiss', {
    conversation: { needsReplySince: TIMESTAMP },
  });

  await pressButton('More options');
  await pressButton('No reply needed');

  expect(await screen.findByText('Marked as needing no reply')).toBeOnTheScreen();
});

it('sets a reminder for tomorrow morning', async () => {
  const route = 'PUT /conversations/:id/reminder';
  const { getBodies } = await renderWithMutation(route);
  await pressButton('More options');
  await pressButton('Remind me');

  await pressButton(/Tomorrow/);

  await screen.findByText(/Reminder set/);
  const remindAt = new Date(getBodies(route)[0].remindAt);
  expect(remindAt.getHours()).toBe(9);
  expect(remindAt.getTime()).toBeGreaterThan(Date.now());
});

it('shows a typing teammate until they leave', async () => {
  const { emit } = await renderConversation({ routes: { 'GET /users': createList([teammate]) } });
  const emitPresence = (state) =>
    emit({
      type: 'presence.updated',
      presence: { conversationId: CONVERSATION_ID, userId: teammate.id, state },
    });

  await emitPresence('typing');
  expect(await screen.findByText('Aram is typing…')).toBeOnTheScreen();

  await emitPresence('left');
  expect(screen.queryByText(/Aram/)).not.toBeOnTheScreen();
});

it('tells teammates that the user is typing, once for many keystrokes', async () => {
  const { getBodies } = await renderConversation();

  ['H', 'Hi', 'Hi!'].forEach((text) => fireEvent.changeText(getInput(), text));

  await waitFor(() =>
    expect(getBodies('POST /conversations/:id/presence')).toEqual([
      { state: 'viewing' },
      { state: 'typing' },
    ]),
  );
});
