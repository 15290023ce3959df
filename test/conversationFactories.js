import { createId, createList, TIMESTAMP } from './factories';

export const CONVERSATION_ID = createId();
export const LATER_TIMESTAMP = '2027-01-09T09:05:00Z';

let lastSequence = 0;

/** The MessageActions of `types`, none of which expires. */
export function createActions(...types) {
  return types.map((type) => ({ type }));
}

/** A customer's message. Each one sorts after those created before it. */
export function createMessage(overrides) {
  lastSequence += 1;
  return {
    id: createId(),
    conversationId: CONVERSATION_ID,
    kind: 'message',
    sequence: lastSequence,
    clientId: null,
    direction: 'in',
    author: 'customer',
    status: 'delivered',
    origin: 'live',
    userId: null,
    contentType: 'text',
    text: 'Do you deliver to Erbil?',
    attachments: [],
    replyToId: null,
    isCorrection: false,
    externalId: String(lastSequence),
    reactions: {},
    actions: [],
    hasFullText: false,
    markedWrong: false,
    editedAt: null,
    deletedAt: null,
    removed: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createReply(overrides) {
  return createMessage({
    direction: 'out',
    author: 'user',
    status: 'sent',
    text: 'Yes, for free.',
    ...overrides,
  });
}

export function createAttachment(overrides) {
  const fileId = createId();
  return {
    fileId,
    kind: 'image',
    state: 'ready',
    url: `https://karwan.test/files/${fileId}`,
    mime: 'image/jpeg',
    name: 'sofa.jpg',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function createDraft(overrides) {
  return {
    id: createId(),
    conversationId: CONVERSATION_ID,
    inReplyToId: createId(),
    text: 'Orders of 20 chairs get 10% off.',
    confidence: 0.6,
    state: 'pending',
    entryId: createId(),
    entryTitle: 'Bulk discounts',
    holdReason: 'low_confidence',
    decidedBy: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

/** The server's side of timelines: `messages`, oldest first, and `routes` that store a client ID once. */
export function createMessageServer(initialMessages = []) {
  const messages = [...initialMessages];

  function storeMessage({ body: { clientId, text = '' }, pathParams }, overrides) {
    if (!messages.some((message) => message.clientId === clientId)) {
      messages.push(createReply({ conversationId: pathParams.id, clientId, text, ...overrides }));
    }
    return messages.find((message) => message.clientId === clientId);
  }

  function listMessages({ params: { since } }) {
    const isListed = ({ removed, updatedAt }) =>
      since ? Date.parse(updatedAt) >= Date.parse(since) : !removed;
    return createList(messages.filter(isListed).reverse());
  }

  const noteFields = { kind: 'note', direction: undefined, author: undefined, status: undefined };
  const routes = {
    'GET /conversations/:id/messages': listMessages,
    'POST /conversations/:id/messages': storeMessage,
    'POST /conversations/:id/notes': (request) => storeMessage(request, noteFields),
    'POST /files': () => createAttachment(),
  };
  return { messages, routes, storeMessage };
}
