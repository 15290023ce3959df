import { useEffect, useEffectEvent, useState } from 'react';

const HIGHLIGHT_DURATION_MS = 1500;
const MEASURE_DELAY_MS = 100;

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
