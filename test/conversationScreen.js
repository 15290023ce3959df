import { fireEvent, screen, within } from '@testing-library/react-native';
import { View } from 'react-native';

import { ConversationScreen } from '../src/screens/conversation/ConversationScreen';
import { CONVERSATION_ID, createMessage, createMessageServer } from './conversationFactories';
import { createChannel, createConversation, createList } from './factories';
import { createFakeAudio } from './fakeAudio';
import { renderScreen } from './render';
import { pressButton } from './userActions';

export const SEND_ROUTE = 'POST /conversations/:id/messages';

export function createWhatsAppChannel() {
  const { capabilities } = createChannel();
  return createChannel({
    type: 'whatsapp_cloud',
    capabilities: { ...capabilities, hasTemplates: true },
  });
}

/** Renders a conversation of `messages`, oldest first. See renderScreen for the other options. */
export async function renderConversation({
  channel = createChannel(),
  conversation: overrides,
  messages = [createMessage()],
  routes,
  services,
  ...options
} = {}) {
  const conversation = createConversation({
    id: CONVERSATION_ID,
    channelId: channel.id,
    channelType: channel.type,
    ...overrides,
  });
  const messageServer = createMessageServer(messages);
  const context = await renderScreen(ConversationScreen, {
    name: 'Conversation',
    params: { conversationId: CONVERSATION_ID },
    routes: {
      'GET /channels': createList([channel]),
      'GET /conversations/:id': conversation,
      'POST /conversations/:id/presence': undefined,
      'GET /deals': createList(),
      ...messageServer.routes,
      ...routes,
    },
    services: {
      audio: createFakeAudio(),
      video: { Player: (props) => <View testID="video-player" {...props} /> },
      ...services,
    },
    ...options,
  });
  await screen.findByTestId('timeline');
  const getBodies = (route) => context.server.getRequests(route).map(({ body }) => body);
  return { ...context, conversation, messageServer, getBodies };
}

export function getInput() {
  return screen.getByTestId('composer-input', { includeHiddenElements: true });
}

export async function sendText(text) {
  fireEvent.changeText(getInput(), text);
  await pressButton('Send');
}

/** Long-presses the message with `text` and returns the rows of its action sheet. */
export function openActions(text) {
  fireEvent(screen.getByText(text), 'longPress');
  return within(screen.getByTestId('message-actions'));
}
