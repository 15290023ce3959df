import Reply from 'lucide-react-native/icons/reply';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../../../components';
import { useIsRightToLeft } from '../../../../hooks/useIsRightToLeft';

const ACTIVATION_DISTANCE = 16;
const REPLY_DISTANCE = 56;
const MAX_VERTICAL_DISTANCE = 12;
// The strip at the screen's edge belongs to the system's back gesture.
const BACK_GESTURE_WIDTH = 24;

/** Calls `onReply` when `children` are dragged along the reading direction. */
export function SwipeToReply({ enabled, onReply, children }) {
  const isRightToLeft = useIsRightToLeft();
  const sign = isRightToLeft ? -1 : 1;
  const distance = useSharedValue(0);
  const gesture = Gesture.Pan()
    .enabled(enabled)
    .hitSlop({ [isRightToLeft ? 'right' : 'left']: -BACK_GESTURE_WIDTH })
    .activeOffsetX(sign * ACTIVATION_DISTANCE)
    .failOffsetY([-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE])
    .onUpdate(({ translationX }) =>
      distance.set(Math.min(Math.max(sign * translationX, 0), REPLY_DISTANCE)),
    )
    .onEnd((_event, isCompleted) => {
      if (isCompleted && distance.get() === REPLY_DISTANCE) {
        scheduleOnRN(onReply);
      }
      distance.set(withTiming(0));
    });
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: sign * distance.get() }],
  }));
  const iconStyle = useAnimatedStyle(() => ({ opacity: distance.get() / REPLY_DISTANCE }));

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={styles.container}>
        <Animated.View style={[styles.icon, iconStyle]}>
          <Icon icon={Reply} color="accent" mirrored />
        </Animated.View>
        <Animated.View style={contentStyle}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  icon: { position: 'absolute', start: 8 },
});
