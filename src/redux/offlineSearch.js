import { matchesSearch } from '../format';
import { conversationCache } from './conversationCache';
import { getConversationComparator, matchesFilter, matchesSearchText } from './conversationFilters';
import { getPageItems } from './paging';
import { selectCurrentUser } from './sessionSlice';

async function findConversationIdsByMessage(offlineStorage, searchText) {
  const threads = await offlineStorage.readGroup('listMessages');
  const messages = threads
    .flatMap(getPageItems)
    .filter(({ text }) => matchesSearch(searchText, [text]));
  return new Set(messages.map(({ conversationId }) => conversationId));
}

/**
 * Answers the arguments of `listConversations` from the cached conversations and threads. Resolves
 * with undefined when nothing is cached, since an empty result would then be misleading.
 */
export function searchOffline(listArgs) {
  return async (_dispatch, getState, { offlineStorage }) => {
    const { filter, q: searchText } = listArgs;
    const matchingIds =
      searchText && (await findConversationIdsByMessage(offlineStorage, searchText));
    const userId = selectCurrentUser(getState())?.id;
    const conversations = conversationCache.selectItems(getState());
    if (conversations.length === 0) {
      return undefined;
    }
    return conversations
      .filter((item) => matchesFilter(item, listArgs, userId))
      .filter(
        (item) => !searchText || matchingIds.has(item.id) || matchesSearchText(item, searchText),
      )
      .sort(getConversationComparator(filter));
  };
}
