import { useEffect, useMemo, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useServices } from '../../../services/ServicesContext';

const AUTO_SCROLL_DELAY_MS = 700;

/**
 * The state of dragging a deal across the board. `drag` is null or `{deal, start, top, windowX}`,
 * where `start` and `top` are the card's position when it was lifted. `controls` goes to each
 * DraggableDeal. Holding the card at an edge turns the page, and releasing it calls
 * `onDrop(deal, columnIndex)`.
 */
export function useDealDrag({ layout, pageIndex, onPageChange, onDrop }) {
  const { haptics } = useServices();
  const translation = useSharedValue({ x: 0, y: 0 });
  const [drag, setDrag] = useState(null);
  const targetIndex = drag && layout.getColumnIndexAt(drag.windowX, pageIndex);
  const nextPageIndex = layout.clampIndex(
    pageIndex + (drag ? layout.getAutoScrollStep(drag.windowX) : 0),
  );

  useEffect(() => {
    if (nextPageIndex === pageIndex) {
      return undefined;
    }
    const timer = setTimeout(() => onPageChange(nextPageIndex), AUTO_SCROLL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [nextPageIndex, onPageChange, pageIndex]);

  useEffect(() => {
    if (targetIndex !== null) {
      haptics.playSelection();
    }
  }, [haptics, targetIndex]);

  const controls = useMemo(
    () => ({
      translation,
      startDrag(deal, { absoluteX, absoluteY, x, y }) {
        haptics.playImpact();
        const cardEdges = [absoluteX - x, absoluteX - x + layout.cardWidth];
        const start = Math.min(...cardEdges.map(layout.toStartOffset));
        setDrag({ deal, start, top: absoluteY - y, windowX: absoluteX });
      },
      moveDrag: (windowX) => setDrag((current) => current && { ...current, windowX }),
      dropDeal: (deal, windowX) => onDrop(deal, layout.getColumnIndexAt(windowX, pageIndex)),
      endDrag: (deal) => setDrag((current) => (current?.deal.id === deal.id ? null : current)),
    }),
    [haptics, layout, onDrop, pageIndex, translation],
  );

  return { drag, targetIndex, controls };
}
