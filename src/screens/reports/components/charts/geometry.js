import { getRatio } from '../../aggregates';

const SEGMENT_GAP_PERCENT = 0.6;
const MIN_SEGMENT_PERCENT = 2;

/** The position of each segment that has a value. A small one stays wide enough to see. */
export function layOutSegments(segments, maxValue) {
  const visibleSegments = segments.filter(({ value }) => value > 0);
  const reservedPercent =
    visibleSegments.length * (MIN_SEGMENT_PERCENT + SEGMENT_GAP_PERCENT) - SEGMENT_GAP_PERCENT;
  let nextOffsetPercent = 0;
  return visibleSegments.map(({ value, color }) => {
    const offsetPercent = nextOffsetPercent;
    const widthPercent = MIN_SEGMENT_PERCENT + getRatio(value, maxValue) * (100 - reservedPercent);
    nextOffsetPercent += widthPercent + SEGMENT_GAP_PERCENT;
    return { color, offsetPercent, widthPercent };
  });
}

/**
 * Adds `x` and `y` to each point whose `value` is not null. The vertical axis starts at zero and is
 * logarithmic, since on a linear one a single day of hours flattens all the days of seconds.
 */
export function layOutPoints(points, { width, height, inset, maxValue, isRightToLeft }) {
  return points.flatMap((point, index) => {
    const offset = inset + getRatio(index, points.length - 1) * (width - 2 * inset);
    const heightRatio = getRatio(Math.log1p(point.value), Math.log1p(maxValue));
    const y = height - inset - heightRatio * (height - 2 * inset);
    return point.value === null ? [] : { ...point, x: isRightToLeft ? width - offset : offset, y };
  });
}

/** The value halfway up the vertical axis of layOutPoints. */
export function getMiddleValue(maxValue) {
  return Math.expm1(Math.log1p(maxValue) / 2);
}

export function findNearestPoint(points, x) {
  const getDistance = (point) => Math.abs(point.x - x);
  return points.reduce((nearest, point) =>
    getDistance(point) < getDistance(nearest) ? point : nearest,
  );
}
