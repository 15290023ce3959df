import { useEffect } from 'react';

import { useServices } from '../services/ServicesContext';
import { getLinkTarget, getNotificationTarget } from './targets';
import { openTab } from './tabs';

function openTarget(navigation, { name, params }) {
  const { routes, routeNames } = navigation.getState();
  const topRoute = routes.at(-1);
  if (!routeNames.includes(name)) {
    openTab(navigation, 'Inbox');
  } else if (topRoute.name !== name || topRoute.params?.conversationId !== params?.conversationId) {
    // Pushing keeps whatever the user was typing on the screen below.
    navigation.push(name, params);
  }
}

/** Opens the screen of a tapped notification or a deep link, also after a cold start. */
export function useExternalNavigation(navigation) {
  const { linking, push } = useServices();
  useEffect(
    () =>
      push.onOpen((notification) => openTarget(navigation, getNotificationTarget(notification))),
    [navigation, push],
  );
  useEffect(
    () => linking.subscribe((url) => openTarget(navigation, getLinkTarget(url))),
    [linking, navigation],
  );
}
