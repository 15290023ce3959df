import { waitFor } from '@testing-library/react-native';

import {
  CONVERSATION_ID,
  createAttachment,
  createMessage,
  createMessageServer,
} from '../../../test/conversationFactories';
import { createId, createList, createUser } from '../../../test/factories';
import { createErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../../test/fakeServer';
import { createTestStore, stopApp } from '../../../test/testStore';
import { networkChanged } from '../connectionSlice';
import { messagesApi } from '../endpoints/messages';
import { realtimeConnected, realtimeEventReceived } from '../listeners';
import { selectCurrentUser, signedIn, signedOut } from '../sessionSlice';
import { selectToast } from '../toastSlice';
import {
  itemRetried,
  persistAttachment,
  queueMessage,
  selectHasFailedMessage,
  selectOutboxItems,
} from '.';

const SEND_ROUTE = 'POST /conversations/:id/messages';
const PHOTO = { uri: 'file:///sofa.jpg', name: 'sofa.jpg', mime: 'image/jpeg', size: 2048 };

async function startApp({ messageServer = createMessageServer(), routes, ...options } = {}) {
  const context = await createTestStore({
    ...options,
    routes: { ...messageServer.routes, ...routes },
  });
  const { server, store } = context;
  const getItems = () => selectOutboxItems(store.getState());
  return {
    ...context,
    messageServer,
    getItems,
    getDeliveredTexts: () => messageServer.messages.map(({ text }) => text),
    queueText: (text, content) =>
      store.dispatch(queueMessage({ conversationId: CONVERSATION_ID, text, ...content })),
    waitUntilEmpty: () => waitFor(() => expect(getItems()).toEqual([])),
    connect() {
      server.isReachable = true;
      store.dispatch(networkChanged(true));
    },
    /** The next send gets `failure`, after the server has stored it if `isStored`. */
    failNextSend(failure, { isStored } = {}) {
      const respond = jest.fn(messageServer.storeMessage).mockImplementationOnce((request) => {
        if (isStored) {
          messageServer.storeMessage(request);
        }
        return failure;
      });
      server.setRoutes({ [SEND_ROUTE]: respond });
    },
  };
}

it('sends what was queued offline in order after a restart', async () => {
  const offlineApp = await startApp({ isOnline: false });
  const attachment = await offlineApp.store.dispatch(persistAttachment(PHOTO));
  offlineApp.queueText('photo', { attachments: [attachment] });
  offlineApp.queueText('note', { kind: 'note' });
  offlineApp.queueText('text');

  const app = await startApp(await stopApp(offlineApp));
  app.store.dispatch(realtimeConnected({}));

  await app.waitUntilEmpty();
  expect(app.getDeliveredTexts()).toEqual(['photo', 'note', 'text']);
});

it('repeats a send whose response was lost with the same client ID', async () => {
  const app = await startApp();
  app.failNextSend(NETWORK_FAILURE, { isStored: true });

  app.queueText('25,000 IQD');

  await app.waitUntilEmpty();
  expect(app.server.getRequests(SEND_ROUTE)).toHaveLength(2);
  expect(app.getDeliveredTexts()).toEqual(['25,000 IQD']);
});

it.each([
  ['internal', createErrorResponse(500, 'internal')],
  ['timeout', TIMEOUT_FAILURE],
  ['window_closed', createErrorResponse(422, 'window_closed')],
])('keeps a message that failed with %s and sends the next one', async (failureCode, failure) => {
  const app = await startApp();
  app.failNextSend(failure);

  app.queueText('first');
  app.queueText('second');

  await waitFor(() => expect(app.getItems()).toMatchObject([{ text: 'first', failureCode }]));
  expect(app.getDeliveredTexts()).toEqual(['second']);
});

it('drops a timed-out message once an event shows that the server stored it', async () => {
  const app = await startApp();
  app.failNextSend(TIMEOUT_FAILURE, { isStored: true });
  app.queueText('slow');
  await waitFor(() => expect(app.getItems()).toMatchObject([{ failureCode: 'timeout' }]));

  app.store.dispatch(
    realtimeEventReceived({ type: 'message.new', message: app.messageServer.messages[0] }),
  );

  expect(app.getItems()).toEqual([]);
});

it('does not upload a file again when its message is retried', async () => {
  const uploaded = createAttachment();
  const app = await startApp({ routes: { 'POST /files': uploaded } });
  app.failNextSend(createErrorResponse(503, 'unavailable'));
  app.queueText('', { attachments: [await app.store.dispatch(persistAttachment(PHOTO))] });
  await waitFor(() => expect(app.getItems()).toMatchObject([{ failureCode: 'unavailable' }]));

  app.store.dispatch(itemRetried(app.getItems()[0]));

  await app.waitUntilEmpty();
  expect(app.server.getRequests('POST /files')).toHaveLength(1);
  expect(app.server.getRequests(SEND_ROUTE)[1].body.fileIds).toEqual([uploaded.fileId]);
});

it('deletes the local copy of a file only after its message is stored', async () => {
  const app = await startApp({ isOnline: false });
  app.queueText('', { attachments: [await app.store.dispatch(persistAttachment(PHOTO))] });
  expect(app.services.files.removeFile).not.toHaveBeenCalled();

  app.connect();

  await app.waitUntilEmpty();
  expect(app.services.files.removeFile.mock.calls).toEqual([[PHOTO]]);
});

it('sends to other conversations while an upload is running', async () => {
  const app = await startApp({ routes: { 'POST /files': () => new Promise(() => {}) } });
  app.queueText('photo', { attachments: [await app.store.dispatch(persistAttachment(PHOTO))] });
  app.queueText('after the photo');

  app.queueText('elsewhere', { conversationId: createId() });

  await waitFor(() => expect(app.getItems()).toHaveLength(2));
  expect(app.getDeliveredTexts()).toEqual(['elsewhere']);
});

it('waits for the same user after a forced sign-out', async () => {
  const app = await startApp({ isOnline: false });
  app.queueText('kept');
  app.store.dispatch(signedOut({ isForced: true }));
  app.connect();

  app.store.dispatch(signedIn(app.user));

  await waitFor(() => expect(app.getDeliveredTexts()).toEqual(['kept']));
});

it.each([
  ['the user signs out', [signedOut({ isForced: false })]],
  ['another user signs in', [signedOut({ isForced: true }), signedIn(createUser())]],
])('is emptied when %s', async (_event, actions) => {
  const app = await startApp({ isOnline: false });
  app.queueText('private');

  actions.forEach((action) => app.store.dispatch(action));

  expect(app.getItems()).toEqual([]);
});

it('keeps the session and the queue across a restart with 3 MB of cached mail', async () => {
  const mail = Array.from({ length: 25 }, () => createMessage({ text: 'x'.repeat(20_000) }));
  const firstApp = await startApp({
    routes: { 'GET /conversations/:id/messages': createList(mail) },
  });
  const loadThread = () =>
    firstApp.store.dispatch(messagesApi.endpoints.listMessages.initiate(createId()));
  await Promise.all(Array.from({ length: 6 }, loadThread));
  firstApp.store.dispatch(networkChanged(false));
  firstApp.queueText('reply');

  const { services } = await stopApp(firstApp);
  const app = await startApp({ services, user: null, isOnline: false });

  expect(selectCurrentUser(app.store.getState())).toEqual(firstApp.user);
  expect(app.getItems()).toMatchObject([{ text: 'reply' }]);
});

it('refuses a message before the queue grows too large to read back', async () => {
  const firstApp = await startApp({ isOnline: false });
  const results = Array.from({ length: 40 }, () => firstApp.queueText('"'.repeat(20_000)));

  const app = await startApp({ ...(await stopApp(firstApp)), isOnline: false });

  expect(results.at(-1)).toBe(false);
  expect(app.getItems()).toHaveLength(results.filter(Boolean).length);
});

it('reports a failure in a conversation that is not open', async () => {
  const app = await startApp();
  app.failNextSend(createErrorResponse(502, 'unavailable'));

  app.queueText('first');

  await waitFor(() =>
    expect(selectHasFailedMessage(app.store.getState(), CONVERSATION_ID)).toBe(true),
  );
  expect(selectToast(app.store.getState())).toMatchObject({ tone: 'error' });
});

it('drops the messages of a conversation that was erased meanwhile', async () => {
  const notFound = createErrorResponse(404, 'not_found');
  const app = await startApp({
    routes: { [SEND_ROUTE]: notFound, 'GET /conversations/:id': notFound },
  });

  app.queueText('too late');

  await waitFor(() => expect(app.getItems()).toEqual([]));
});
