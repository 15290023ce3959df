import { AiActivityScreen } from './AiActivityScreen';
import { AiConversationsScreen } from './AiConversationsScreen';
import { ReportsScreen } from './ReportsScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [
  { name: 'Reports', component: ReportsScreen, minimumRole: 'manager' },
  { name: 'AiConversations', component: AiConversationsScreen, minimumRole: 'manager' },
  { name: 'AiActivity', component: AiActivityScreen },
];
