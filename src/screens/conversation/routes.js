import { ConversationScreen } from './ConversationScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  {
    name: 'Conversation',
    component: ConversationScreen,
    // On iOS 26 a swipe anywhere goes back by default, which would take the swipe to reply.
    options: { fullScreenGestureEnabled: false },
  },
];
