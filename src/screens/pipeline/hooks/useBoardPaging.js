import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 12;
const VELOCITY_PROJECTION_SECONDS = 0.25;

/**
 * Pages the board by swiping, and slides it to `pageIndex`. It is a transform and not a ScrollView,
 * whose offsets differ between iOS and Android in a right-to-left layout: a drop needs exact ones.
 */
export function useBoardPaging({ layout, pageIndex, onPageChange }) {
  const { directionSign, columnStride, clampIndex, getScrollOffset } = layout;
  const pageOffset = getScrollOffset(pageIndex);
  const maxOffset = getScrollOffset(Infinity);
  const scrollOffset = useSharedValue(pageOffset);

  useEffect(() => scrollOffset.set(withTiming(pageOffset)), [pageOffset, scrollOffset]);

  function finishSwipe(distance) {
    const step = Math.abs(distance) > columnStride / 3 ? Math.sign(distance) : 0;
    const nextIndex = clampIndex(pageIndex + step);
    scrollOffset.set(withTiming(getScrollOffset(nextIndex)));
    onPageChange(nextIndex);
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      scrollOffset.set(clamp(scrollOffset.get() - directionSign * changeX, 0, maxOffset));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      scheduleOnRN(finishSwipe, -directionSign * projectedX);
    });
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -directionSign * scrollOffset.get() }],
  }));
  return { gesture, scrollStyle };
}
