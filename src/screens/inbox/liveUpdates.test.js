import { screen, waitFor } from '@testing-library/react-native';

import { createConversation, createList, TIMESTAMP } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { ConversationRow } from './components/ConversationRow';
import { InboxScreen } from './InboxScreen';

jest.mock('./components/ConversationRow', () => ({
  ConversationRow: jest.fn(jest.requireActual('./components/ConversationRow').ConversationRow),
}));

const LATER = '2027-01-09T10:00:00Z';

const conversations = Array.from({ length: 1000 }, (_, index) =>
  createConversation({
    contactName: `Customer ${index}`,
    lastMessageAt: new Date(Date.parse(TIMESTAMP) - index * 1000).toISOString(),
  }),
);

test.each([
  ['changes in place', {}],
  ['moves to the top', { lastMessageAt: LATER }],
])(
  'of 1,000 rows, only the one that %s renders again, and no list is refetched',
  async (_name, changes) => {
    const { server, emit } = await renderScreen(InboxScreen, {
      routes: { 'GET /conversations': createList(conversations) },
    });
    await screen.findByText('Customer 9');
    server.setRoutes({ 'GET /conversations/counts': { unread: 1 } });
    const mountedIds = ConversationRow.mock.calls.map(([props]) => props.conversation.id);
    ConversationRow.mockClear();
    const conversation = {
      ...conversations[3],
      ...changes,
      lastSnippet: 'Is it in stock?',
      updatedAt: LATER,
    };

    await emit({ type: 'conversation.updated', conversation });
    await screen.findByText('Is it in stock?');
    await waitFor(() => expect(screen.getByText('1 unread')).toBeOnTheScreen());

    const renderedIds = ConversationRow.mock.calls.map(([props]) => props.conversation.id);
    expect(new Set(renderedIds.filter((id) => mountedIds.includes(id)))).toEqual(
      new Set([conversation.id]),
    );
    expect(server.getRequests('GET /conversations')).toHaveLength(1);
  },
);
