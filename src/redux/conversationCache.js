import { shallowEqual } from 'react-redux';

import { compareTimestamps, selectCachedQueries, updateCachedQueries } from './cacheUpdates';
import { getConversationComparator, matchesFilter, matchesSearchText } from './conversationFilters';
import {
  findPageItem,
  getListItems,
  removePageItem,
  replacePageItem,
  upsertPageItem,
} from './paging';
import { selectCurrentUser } from './sessionSlice';

/** @typedef {import('../api/schema').components['schemas']['Conversation']} Conversation */

function isOutdated(conversation, otherCopy) {
  return Boolean(otherCopy) && compareTimestamps(conversation.updatedAt, otherCopy.updatedAt) < 0;
}

// Storing an equal copy would re-render its row for nothing.
function isUpdate(conversation, cachedCopy) {
  return !isOutdated(conversation, cachedCopy) && !shallowEqual(conversation, cachedCopy);
}

/** @returns {Map<string, Conversation>} The newest of the `copies` of each conversation, by ID. */
export function indexNewestCopies(copies) {
  const conversationsById = new Map();
  copies.forEach((copy) => {
    if (!isOutdated(copy, conversationsById.get(copy.id))) {
      conversationsById.set(copy.id, copy);
    }
  });
  return conversationsById;
}

export function selectConversationCopies(state) {
  return [
    ...selectCachedQueries(state, 'listConversations').flatMap(({ data }) =>
      data ? data.pages.flatMap(getListItems) : [],
    ),
    ...selectCachedQueries(state, 'getConversation').flatMap(({ data }) => data ?? []),
  ];
}

/** @returns {Conversation | undefined} The newest copy in any list or single result. */
export function selectCachedConversation(state, conversationId) {
  const copies = selectConversationCopies(state).filter(({ id }) => id === conversationId);
  return indexNewestCopies(copies).get(conversationId);
}

function updateList(data, listArgs, conversation, userId) {
  const listedCopy = findPageItem(data, conversation.id);
  if (!isUpdate(conversation, listedCopy)) {
    return;
  }
  if (!matchesFilter(conversation, listArgs, userId)) {
    removePageItem(data, conversation.id);
  } else if (!listArgs.q) {
    upsertPageItem(data, conversation, getConversationComparator(listArgs.filter));
  } else if (listedCopy) {
    // Search results keep the server's order, in which name matches come first.
    replacePageItem(data, conversation);
  } else if (matchesSearchText(conversation, listArgs.q)) {
    data.pages[0].items.unshift(conversation);
  }
}

/** Writes `conversation` into every cached list and single result, unless a newer copy is there. */
export function cacheConversation(conversation) {
  return (dispatch, getState) => {
    const user = selectCurrentUser(getState());
    if (!user || isOutdated(conversation, selectCachedConversation(getState(), conversation.id))) {
      return;
    }
    dispatch(
      updateCachedQueries('listConversations', (data, listArgs) =>
        updateList(data, listArgs, conversation, user.id),
      ),
    );
    dispatch(
      updateCachedQueries('getConversation', (copy) =>
        copy.id === conversation.id && isUpdate(conversation, copy) ? conversation : undefined,
      ),
    );
  };
}
