import { waitFor } from '@testing-library/react-native';

import {
  createId,
  createList,
  createNotification,
  createUser,
  TIMESTAMP,
} from '../../test/factories';
import { createTestStore } from '../../test/testStore';
import { foregroundChanged } from './connectionSlice';
import { realtimeConnected, realtimeEventReceived } from './listeners';
import { registerForPush, renewPushRegistration } from './notifications';
import { openConversationChanged } from './notificationsSlice';
import { selectToast } from './toastSlice';

async function createNotifiedStore(options) {
  const { store, server, services } = await createTestStore(options);
  const getAcknowledgements = () =>
    server.getRequests('POST /notifications/acknowledge').map(({ body }) => body.ids);

  async function dispatchUntilAcknowledged(action) {
    const expectedCount = getAcknowledgements().length + 1;
    store.dispatch(action);
    await waitFor(() => expect(getAcknowledgements()).toHaveLength(expectedCount));
  }

  return {
    store,
    server,
    push: services.push,
    getAcknowledgements,
    receiveLive: (notification) =>
      dispatchUntilAcknowledged(realtimeEventReceived({ type: 'notification.new', notification })),
    receivePending(notifications) {
      server.setRoutes({ 'GET /notifications': createList(notifications) });
      return dispatchUntilAcknowledged(realtimeConnected({ since: TIMESTAMP }));
    },
  };
}

test('displays and acknowledges a notification', async () => {
  const { push, receiveLive, getAcknowledgements } = await createNotifiedStore();
  const notification = createNotification();

  await receiveLive(notification);

  expect(push.displayed).toEqual([notification]);
  expect(getAcknowledgements()).toEqual([[notification.id]]);
});

test('does not display a notification again when its acknowledgement was lost', async () => {
  const { push, receiveLive, receivePending } = await createNotifiedStore();
  const notification = createNotification();

  await receiveLive(notification);
  await receivePending([notification]);

  expect(push.displayed).toHaveLength(1);
});

test.each([
  [true, 0],
  [false, 1],
])('the open chat, with isForeground %s, gets %i banners', async (isForeground, expectedCount) => {
  const { store, push, receiveLive } = await createNotifiedStore();
  const conversationId = createId();
  store.dispatch(openConversationChanged(conversationId));
  store.dispatch(foregroundChanged(isForeground));

  await receiveLive(createNotification({ conversationId }));

  expect(push.displayed).toHaveLength(expectedCount);
});

test('opening a chat dismisses its notifications', async () => {
  const { store, push, receiveLive } = await createNotifiedStore();
  const notification = createNotification();
  await receiveLive(notification);

  store.dispatch(openConversationChanged(notification.conversationId));

  expect(push.displayed).toEqual([]);
});

test('notifications that waited for a reconnect show as one summary', async () => {
  const { push, receivePending } = await createNotifiedStore();

  await receivePending(['Elif', 'Omar', 'Elif'].map((title) => createNotification({ title })));

  expect(push.displayed).toMatchObject([
    { title: '3 new notifications', body: 'Elif · Omar', conversationId: null },
  ]);
});

test('an assignment shows the toast, also with notifications off', async () => {
  const { store, receiveLive } = await createNotifiedStore({
    user: createUser({ pushEnabled: false }),
  });

  await receiveLive(createNotification({ kind: 'assignment' }));

  expect(selectToast(store.getState()).message).toBe('Assigned to you');
});

test('what nobody can see stays unacknowledged, for the e-mail digest', async () => {
  const { store, push, receiveLive, getAcknowledgements } = await createNotifiedStore();
  const seen = createNotification();
  store.dispatch(foregroundChanged(false));
  push.permission = 'denied';

  store.dispatch(
    realtimeEventReceived({ type: 'notification.new', notification: createNotification() }),
  );
  push.permission = 'granted';
  await receiveLive(seen);

  expect(getAcknowledgements()).toEqual([[seen.id]]);
});

test.each([
  ['granted', [{ token: 'fake-installation-token' }]],
  ['denied', []],
])('with permission %s the registered devices are %j', async (permission, expected) => {
  const { store, server, push } = await createNotifiedStore();
  push.permission = permission;

  await store.dispatch(registerForPush());

  expect(server.getRequests('POST /devices').map(({ body }) => body)).toEqual(expected);
});

test('a dismissed permission prompt is not shown again automatically', async () => {
  const { store, push } = await createNotifiedStore();
  push.permission = 'undetermined';
  push.register = jest.fn(async () => null);

  await store.dispatch(renewPushRegistration());
  await store.dispatch(renewPushRegistration());

  expect(push.register).toHaveBeenCalledTimes(1);
});
