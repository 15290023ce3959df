const CONVERSATION_LINK_PATTERN = /^karwan:\/\/conversations\/([0-9a-f-]{36})\/?(?:[?#]|$)/i;

function getConversationTarget(conversationId) {
  return conversationId ? { name: 'Conversation', params: { conversationId } } : { name: 'Inbox' };
}

/** The screen that a deep link opens. A link that names no conversation opens the inbox. */
export function getLinkTarget(url) {
  return getConversationTarget(CONVERSATION_LINK_PATTERN.exec(url)?.[1]);
}

export function getNotificationTarget({ kind, conversationId }) {
  return kind === 'channel_error' ? { name: 'Channels' } : getConversationTarget(conversationId);
}
