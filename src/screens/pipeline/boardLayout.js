import { spacing } from '../../theme';

export const COLUMN_GAP = spacing.md;
export const COLUMN_PADDING = spacing.md;

const NEXT_COLUMN_VISIBLE_WIDTH = 76;
const MAX_COLUMN_WIDTH = 320;
const AUTO_SCROLL_EDGE_WIDTH = 40;

const clampValue = (value, maximum) => Math.max(Math.min(value, maximum), 0);

/**
 * The geometry of a board as wide as the window. An offset runs from the start edge, in the reading
 * direction; `windowX` runs from the left, as in a touch event.
 */
export function createBoardLayout({ windowWidth, columnCount, isRightToLeft }) {
  const columnWidth = Math.min(
    windowWidth - spacing.gutter - COLUMN_GAP - NEXT_COLUMN_VISIBLE_WIDTH,
    MAX_COLUMN_WIDTH,
  );
  const columnStride = columnWidth + COLUMN_GAP;
  const contentWidth = columnCount * columnStride - COLUMN_GAP + 2 * spacing.gutter;
  const clampIndex = (index) => clampValue(index, columnCount - 1);
  const toStartOffset = (windowX) => (isRightToLeft ? windowWidth - windowX : windowX);
  const getScrollOffset = (pageIndex) =>
    clampValue(pageIndex * columnStride, contentWidth - windowWidth);

  /** The space before a column counts as part of it, so the result is always a visible column. */
  function getColumnIndexAt(windowX, pageIndex) {
    const offset = getScrollOffset(pageIndex) + toStartOffset(windowX);
    return clampIndex(Math.floor(offset / columnStride));
  }

  /** -1 at the start edge, 1 at the end edge, and 0 between them. */
  function getAutoScrollStep(windowX) {
    const offset = toStartOffset(windowX);
    if (offset < AUTO_SCROLL_EDGE_WIDTH) {
      return -1;
    }
    return offset > windowWidth - AUTO_SCROLL_EDGE_WIDTH ? 1 : 0;
  }

  return {
    columnWidth,
    columnStride,
    contentWidth,
    cardWidth: columnWidth - 2 * COLUMN_PADDING,
    directionSign: isRightToLeft ? -1 : 1,
    clampIndex,
    toStartOffset,
    getScrollOffset,
    getColumnIndexAt,
    getAutoScrollStep,
  };
}
