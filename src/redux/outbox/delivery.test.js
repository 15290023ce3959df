import { waitFor } from '@testing-library/react-native';
import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { createAttachment, createMessageServer } from '../../../test/conversationFactories';
import { createId } from '../../../test/factories';
import { NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../../test/fakeServer';
import { createTestStore, stopApp } from '../../../test/testStore';
import { networkChanged } from '../connectionSlice';
import { realtimeConnected } from '../listeners';
import { itemRetried, queueMessage, selectOutboxItems } from '.';

const CONVERSATION_IDS = [createId(), createId()];
const PHOTO_ATTACHMENT = { kind: 'image', file: { uri: 'file:///sofa.jpg' } };

const flushPromises = () => new Promise((resolve) => setImmediate(resolve));

/** A phone whose requests stay in flight until a step decides what becomes of each. */
async function createSimulation() {
  const { messages, storeMessage } = createMessageServer();
  const queuedMessages = [];
  let pendingRequests = [];

  const holdRequest = (handler) => (request) =>
    new Promise((respond) =>
      pendingRequests.push({ url: request.url, runHandler: () => handler(request), respond }),
    );
  const routes = {
    'POST /conversations/:id/messages': holdRequest(storeMessage),
    'POST /conversations/:id/notes': holdRequest(storeMessage),
    'POST /files': holdRequest(() => createAttachment()),
  };
  let app = await createTestStore({ routes });

  function queueContent(conversationId, content) {
    const message = { conversationId, text: String(queuedMessages.length) };
    queuedMessages.push(message);
    app.store.dispatch(queueMessage({ ...message, ...content }));
  }

  function settleRequest({ isHandled, failure }) {
    const request = pendingRequests.shift();
    const response = isHandled && request?.runHandler();
    request?.respond(failure ?? response);
  }

  const steps = {
    sendText: () => queueContent(CONVERSATION_IDS[0]),
    sendNote: () => queueContent(CONVERSATION_IDS[0], { kind: 'note' }),
    sendPhoto: () => queueContent(CONVERSATION_IDS[0], { attachments: [PHOTO_ATTACHMENT] }),
    sendElsewhere: () => queueContent(CONVERSATION_IDS[1]),
    respond: () => settleRequest({ isHandled: true }),
    loseRequest: () => settleRequest({ isHandled: false, failure: NETWORK_FAILURE }),
    loseResponse: () => settleRequest({ isHandled: true, failure: NETWORK_FAILURE }),
    // Sends only: a timed-out upload leaves its message failed and unsent, and later ones pass it.
    timeOutResponse: () =>
      pendingRequests[0]?.url !== '/files' &&
      settleRequest({ isHandled: true, failure: TIMEOUT_FAILURE }),
    retryFailed: () =>
      selectOutboxItems(app.store.getState()).forEach((item) =>
        app.store.dispatch(itemRetried(item)),
      ),
    disconnect: () => app.store.dispatch(networkChanged(false)),
    connect: () => app.store.dispatch(realtimeConnected({})),
    async restart() {
      // A request of the ended process can still reach the server, but nobody reads its response.
      pendingRequests = pendingRequests.map((request) => ({ ...request, respond() {} }));
      app = await createTestStore({ ...(await stopApp(app)), routes });
    },
  };

  async function drainOutbox() {
    await waitFor(
      () => {
        [steps.connect, steps.retryFailed, steps.respond].forEach((runStep) => runStep());
        expect([...selectOutboxItems(app.store.getState()), ...pendingRequests]).toHaveLength(0);
      },
      { interval: 1 },
    );
    await stopApp(app);
  }

  return { steps, drainOutbox, queuedMessages, storedMessages: messages };
}

function groupTexts(messages) {
  return CONVERSATION_IDS.map((id) =>
    messages.filter(({ conversationId }) => conversationId === id).map(({ text }) => text),
  );
}

it('delivers each message once and in order, whatever is lost, disconnected or restarted', async () => {
  const stepNames = Object.keys((await createSimulation()).steps);
  const scripts = array(constantFrom(...stepNames), { maxLength: 40, size: 'max' });

  const property = asyncProperty(scripts, async (script) => {
    const { steps, drainOutbox, queuedMessages, storedMessages } = await createSimulation();
    for (const stepName of script) {
      await steps[stepName]();
      await flushPromises();
    }
    await drainOutbox();
    expect(groupTexts(storedMessages)).toEqual(groupTexts(queuedMessages));
  });

  await assert(property, { seed: 20270109, numRuns: 100 });
});
