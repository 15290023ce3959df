import { InboxScreen } from './InboxScreen';

/** @type {import('../../navigation/routes').Route[]} */
export const routes = [{ name: 'Inbox', component: InboxScreen }];
