import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';

import { PagedList } from '../../../components';
import { useListConversationsInfiniteQuery } from '../../../redux/endpoints/conversations';
import { DeleteConversationSheet } from '../../shared/components/DeleteConversationSheet';
import { useOfflineResults } from '../hooks/useOfflineResults';
import { useRowActions } from '../hooks/useRowActions';
import { InboxEmptyState } from './InboxEmptyState';
import { SetupChecklist } from './SetupChecklist';
import { SwipeableRow } from './SwipeableRow';

/** Returns `setOpenRow(row)`, which closes the row that was open before. */
function useSingleOpenRow() {
  const openRowRef = useRef(null);
  return useCallback((row) => {
    if (openRowRef.current !== row) {
      openRowRef.current?.closeRow();
      openRowRef.current = row;
    }
  }, []);
}

export function ConversationList({ filter, channelId, searchText, onShowAll }) {
  const listArgs = useMemo(
    () => ({ filter, channelId, q: searchText || undefined }),
    [channelId, filter, searchText],
  );
  // After a reconnect the lists catch up from /conversations/changes.
  const query = useListConversationsInfiniteQuery(listArgs, { refetchOnReconnect: false });
  const offlineResults = useOfflineResults(listArgs, query);
  const [conversationToDelete, setConversationToDelete] = useState(null);
  const actions = useRowActions(setConversationToDelete);
  const setOpenRow = useSingleOpenRow();
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const renderItem = useCallback(
    ({ item }) => (
      // The key keeps FlashList from recycling an open row for another conversation.
      <SwipeableRow
        key={item.id}
        conversation={item}
        showsWait={filter === 'needs_reply'}
        actions={actions}
        onSwipeStart={setOpenRow}
        setScrollEnabled={setIsScrollEnabled}
      />
    ),
    [actions, filter, setOpenRow],
  );
  const isUnfiltered = filter === 'all' && !channelId && !searchText;

  return (
    <>
      <PagedList
        key={JSON.stringify(listArgs)}
        ref={listRef}
        testID="conversation-list"
        query={query}
        items={offlineResults}
        header={isUnfiltered ? <SetupChecklist /> : null}
        empty={<InboxEmptyState listArgs={listArgs} onShowAll={onShowAll} />}
        renderItem={renderItem}
        scrollEnabled={isScrollEnabled}
        onScrollBeginDrag={() => setOpenRow(null)}
      />
      <DeleteConversationSheet
        conversation={conversationToDelete}
        onClose={() => setConversationToDelete(null)}
      />
    </>
  );
}
