import { getConversationComparator, matchesFilter, matchesSearchText } from './conversationFilters';
import { createEntityCache } from './entityCache';
import { findPageItem, removePageItem, replacePageItem, upsertPageItem } from './paging';
import { selectCurrentUser } from './sessionSlice';

/** @param {import('../api/schema').components['schemas']['Conversation']} conversation */
function updateList(data, conversation, listArgs, state) {
  if (!matchesFilter(conversation, listArgs, selectCurrentUser(state)?.id)) {
    removePageItem(data, conversation.id);
  } else if (!listArgs.q) {
    upsertPageItem(data, conversation, getConversationComparator(listArgs.filter));
  } else if (findPageItem(data, conversation.id)) {
    // Search results keep the server's order, in which name matches come first.
    replacePageItem(data, conversation);
  } else if (matchesSearchText(conversation, listArgs.q)) {
    data.pages[0].items.unshift(conversation);
  }
}

export const conversationCache = createEntityCache({
  listEndpoint: 'listConversations',
  itemEndpoint: 'getConversation',
  updateList,
});
