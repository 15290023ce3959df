import { matchesSearch } from '../format';
import { compareTimestamps } from './cacheUpdates';

// The same filters and orders as GET /conversations, so that an event needs no refetch.
const FILTER_PREDICATES = {
  all: () => true,
  mine: (conversation, userId) => conversation.assigneeId === userId,
  unassigned: (conversation) => conversation.assigneeId === null,
  awaiting_approval: (conversation) => conversation.pendingDraftId !== null,
  needs_reply: (conversation) => conversation.needsReplySince !== null,
};

/**
 * Whether `conversation` belongs in a list, apart from the list's search text.
 *
 * @param {import('../api/schema').components['schemas']['Conversation']} conversation
 */
export function matchesFilter(conversation, { filter = 'all', channelId, contactId }, userId) {
  return (
    !conversation.deleted &&
    FILTER_PREDICATES[filter](conversation, userId) &&
    (!channelId || conversation.channelId === channelId) &&
    (!contactId || conversation.contactId === contactId)
  );
}

/** @param {import('../api/schema').components['schemas']['Conversation']} conversation */
export function matchesSearchText({ contactName, subject, lastSnippet }, searchText) {
  return matchesSearch(searchText, [contactName, subject, lastSnippet]);
}

function compareBy(field, first, second) {
  return (
    compareTimestamps(first[field], second[field]) ||
    Number(first.id > second.id) - Number(first.id < second.id)
  );
}

export function getConversationComparator(filter) {
  return filter === 'needs_reply'
    ? (first, second) => compareBy('needsReplySince', first, second)
    : (first, second) => compareBy('lastMessageAt', second, first);
}
