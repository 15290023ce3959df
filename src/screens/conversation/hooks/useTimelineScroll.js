import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { compareMessages } from '../../../redux/endpoints/messages';
import { isInbound } from '../messageRules';

const HIGHLIGHT_DURATION_MS = 1500;
const MEASURE_DELAY_MS = 100;

/** Tracks whether the list is over a screen from its end, and what customers wrote since then. */
export function useLatestPosition(listRef, items) {
  const [lastSeenItem, setLastSeenItem] = useState(null);
  const newestUnsentId = items[0]?.isUnsent ? items[0].id : null;
  const scrollToLatest = useCallback(
    () => listRef.current?.scrollToOffset({ offset: 0 }),
    [listRef],
  );

  useEffect(() => {
    if (newestUnsentId) {
      scrollToLatest();
    }
  }, [newestUnsentId, scrollToLatest]);

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    const isAway = contentOffset.y > layoutMeasurement.height;
    setLastSeenItem(
      isAway ? (lastSeenItem ?? items.find((item) => !item.isUnsent) ?? items[0]) : null,
    );
  }

  const isNew = (item) => isInbound(item) && compareMessages(item, lastSeenItem) < 0;
  return {
    isAwayFromLatest: Boolean(lastSeenItem),
    newCount: lastSeenItem ? items.filter(isNew).length : 0,
    handleScroll,
    scrollToLatest,
  };
}

/**
 * `showMessage(id)` scrolls to a message and highlights it, loading older pages of `query` until it
 * is there. It is referentially stable.
 */
export function useMessageHighlight(listRef, items, query) {
  const [highlightedId, setHighlightedId] = useState(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const index = highlightedId ? items.findIndex(({ id }) => id === highlightedId) : -1;
  const isSearching = highlightedId !== null && index === -1 && query.hasNextPage && !query.isError;

  const loadNextPage = useEffectEvent(() => query.fetchNextPage());
  useEffect(() => {
    if (isSearching && !query.isFetching) {
      loadNextPage();
    }
  }, [isSearching, items.length, query.isFetching]);

  useEffect(() => {
    if (highlightedId && !isSearching) {
      if (index !== -1) {
        listRef.current?.scrollToIndex({ index, viewPosition: 0.5 });
      }
      const timer = setTimeout(() => setHighlightedId(null), HIGHLIGHT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [attemptCount, highlightedId, index, isSearching, listRef]);

  // The list cannot scroll to a row that it has not measured, so it first renders the rows near it.
  function handleScrollToIndexFailed({ averageItemLength }) {
    listRef.current.scrollToOffset({ offset: averageItemLength * index, animated: false });
    setTimeout(() => setAttemptCount((count) => count + 1), MEASURE_DELAY_MS);
  }

  return { highlightedId, showMessage: setHighlightedId, handleScrollToIndexFailed };
}
