import { useCallback, useEffect, useState } from 'react';

import { compareMessages } from '../../../redux/endpoints/messages';
import { isInbound } from '../messageRules';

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
