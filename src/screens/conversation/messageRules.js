/** @typedef {import('../../api/schema').components['schemas']['Message']} Message */

const MAX_QUOTE_LENGTH = 200;

/** @param {Message} message */
export function allowsAction(message, actionType, now = Date.now()) {
  return message.actions.some(
    ({ type, expiresAt }) => type === actionType && (!expiresAt || Date.parse(expiresAt) > now),
  );
}

/** @param {Message} message */
export function isInbound(message) {
  return message.direction === 'in';
}

/** @param {Message} message Reduced to a QuotedMessage with its `id`. */
export function toQuote({ id, author, userId, text, contentType }) {
  return { id, author, userId, contentType, text: [...text].slice(0, MAX_QUOTE_LENGTH).join('') };
}

/** @param {import('../../api/schema').components['schemas']['Conversation']} conversation */
export function isReplyWindowClosed({ replyWindowEndsAt }, now) {
  return replyWindowEndsAt !== null && Date.parse(replyWindowEndsAt) <= now;
}
