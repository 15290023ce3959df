import { isSameDay } from 'date-fns/isSameDay';

import { isInbound } from './messageRules';

/** @typedef {import('../../api/schema').components['schemas']['Message']} Message */

// An unchanged outbox item maps to the same object, so that its bubble does not re-render.
const unsentMessages = new WeakMap();

function listUnsentActions({ attachments, failureCode }) {
  if (failureCode) {
    return [{ type: 'retry' }, { type: 'remove' }];
  }
  // Only a message that still lacks an upload has certainly not reached the server.
  return attachments.some(({ fileId }) => !fileId) ? [{ type: 'remove' }] : [];
}

/** @param {import('../../redux/outbox/outboxSlice').OutboxItem} item */
function createUnsentMessage(item) {
  return {
    ...item,
    id: item.clientId,
    isUnsent: true,
    direction: 'out',
    author: 'user',
    origin: 'live',
    status: item.failureCode ? 'failed' : 'queued',
    contentType: item.template ? 'template' : (item.attachments[0]?.kind ?? 'text'),
    replyToId: item.replyTo?.id ?? null,
    reactions: {},
    actions: listUnsentActions(item),
  };
}

function getUnsentMessage(item) {
  if (!unsentMessages.has(item)) {
    unsentMessages.set(item, createUnsentMessage(item));
  }
  return unsentMessages.get(item);
}

/** @returns {(Message & {isUnsent?: boolean})[]} Newest first, the outbox's items before the server's. */
export function mergeTimeline(messages, outboxItems) {
  const confirmedIds = new Set(messages.map(({ clientId }) => clientId));
  const unsentItems = outboxItems.filter(({ clientId }) => !confirmedIds.has(clientId));
  return [...unsentItems.map(getUnsentMessage).reverse(), ...messages];
}

/** The key survives the server's confirmation, so the bubble is not mounted again. */
export function getItemKey({ clientId, id }) {
  return clientId ?? id;
}

export function isFirstOfDay(item, olderItem) {
  return !olderItem || !isSameDay(item.createdAt, olderItem.createdAt);
}

/** The customer's text that `reply` answers: the one it quotes, or else the last one before it. */
export function findQuestion(items, reply) {
  if (reply.replyTo?.author === 'customer') {
    return reply.replyTo.text;
  }
  const olderItems = items.slice(items.findIndex(({ id }) => id === reply.id));
  return olderItems.find((item) => isInbound(item) && item.text)?.text ?? '';
}
