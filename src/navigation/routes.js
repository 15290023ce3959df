import { routes as campaignRoutes } from '../screens/campaigns/routes';
import { routes as contactRoutes } from '../screens/contacts/routes';
import { routes as conversationRoutes } from '../screens/conversation/routes';
import { routes as inboxRoutes } from '../screens/inbox/routes';
import { routes as knowledgeRoutes } from '../screens/knowledge/routes';
import { routes as pipelineRoutes } from '../screens/pipeline/routes';
import { routes as reportRoutes } from '../screens/reports/routes';
import { routes as settingsRoutes } from '../screens/settings/routes';

/**
 * @typedef {object} Route
 * @property {string} name A name listed in ./tabs.js makes the screen the root of that tab.
 * @property {Function} component
 * @property {'manager' | 'admin'} [minimumRole]
 * @property {object} [options] Native stack options.
 */

/** @type {Route[]} The screens of a signed-in user. */
export const routes = [
  ...inboxRoutes,
  ...conversationRoutes,
  ...contactRoutes,
  ...pipelineRoutes,
  ...reportRoutes,
  ...campaignRoutes,
  ...knowledgeRoutes,
  ...settingsRoutes,
];
