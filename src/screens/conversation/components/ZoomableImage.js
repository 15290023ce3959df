import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AttachmentImage } from './AttachmentImage';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

/**
 * Pinch or double-tap to zoom. While not zoomed, a swipe calls `onSwipe` with 1 (right) or -1.
 *
 * @param {{attachment: import('../../../api/schema').components['schemas']['Attachment']}} props
 */
export function ZoomableImage({ attachment, onSwipe }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(x, y) {
    'worklet';
    const overflow = (scale.get() - 1) / 2;
    return {
      x: clamp(x, -width * overflow, width * overflow),
      y: clamp(y, -height * overflow, height * overflow),
    };
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) =>
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SWIPE_DISTANCE / 2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
    Gesture.Pan()
      .onChange(({ changeX, changeY }) =>
        offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY)),
      )
      .onEnd(({ translationX }) => {
        if (scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE) {
          scheduleOnRN(onSwipe, Math.sign(translationX));
        }
      }),
  );
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y } = clampOffset(offset.get().x, offset.get().y);
    return { transform: [{ translateX: x }, { translateY: y }, { scale: scale.get() }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <AttachmentImage
            attachment={attachment}
            accessible
            accessibilityLabel={t('contentTypes.image')}
            contentFit="contain"
            allowDownscaling={false}
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
