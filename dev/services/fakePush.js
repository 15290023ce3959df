import { createEmitter } from './emitter';

/**
 * A scripted PushService for the browser preview and for tests. `emitOpen` acts as a tap, and
 * `launchNotification` as the tap that started the app.
 */
export function createFakePush({
  token = 'fake-installation-token',
  permission = 'granted',
  launchNotification,
  bannerDurationMs,
} = {}) {
  const received = createEmitter();
  const opened = createEmitter();
  const bannerChanged = createEmitter();
  let banner = null;
  let bannerTimer;

  function setBanner(notification) {
    clearTimeout(bannerTimer);
    banner = notification;
    bannerChanged.emit();
    if (notification && bannerDurationMs) {
      bannerTimer = setTimeout(() => setBanner(null), bannerDurationMs);
    }
  }

  const push = {
    permission,
    displayed: [],
    badgeCount: 0,
    getPermission: async () => push.permission,
    register: async () => (push.permission === 'denied' ? null : token),
    onReceive: received.subscribe,
    onOpen(listener) {
      if (launchNotification) {
        listener(launchNotification);
      }
      return opened.subscribe(listener);
    },
    async display(notification) {
      push.displayed.push(notification);
      setBanner(notification);
      received.emit(notification);
    },
    async dismissConversation(conversationId) {
      push.displayed = push.displayed.filter((item) => item.conversationId !== conversationId);
    },
    async dismissAll() {
      push.displayed = [];
    },
    async setBadgeCount(count) {
      push.badgeCount = count;
    },
    emitOpen(notification) {
      setBanner(null);
      opened.emit(notification);
    },
    getBanner: () => banner,
    subscribeToBanner: bannerChanged.subscribe,
  };
  return push;
}
