import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { useListMessagesInfiniteQuery } from '../../../redux/endpoints/messages';
import { selectOutboxItems } from '../../../redux/outbox';
import { getPageItems } from '../../../redux/paging';
import { mergeTimeline } from '../timelineItems';

/** The conversation's stored and unsent `items`, newest first, and the `query` of the stored ones. */
export function useTimelineItems(conversationId) {
  // After a reconnect the endpoint catches up with `since`, which is cheaper than a refetch.
  const query = useListMessagesInfiniteQuery(conversationId, { refetchOnReconnect: false });
  const { currentData } = query;
  const outboxItems = useSelector(
    (state) => selectOutboxItems(state).filter((item) => item.conversationId === conversationId),
    shallowEqual,
  );
  const items = useMemo(
    () => mergeTimeline(currentData ? getPageItems(currentData) : [], outboxItems),
    [currentData, outboxItems],
  );
  return { items, query };
}
