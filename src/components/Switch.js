import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useIsRightToLeft } from '../hooks/useIsRightToLeft';
import { useServices } from '../services/ServicesContext';
import { colors, radius, TOUCH_TARGET } from '../theme';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

/** `label` is the accessibility label. */
export function Switch({ label, value, onValueChange, disabled }) {
  const { haptics } = useServices();
  const travel = useIsRightToLeft() ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: 150 }) }],
  }));

  function toggleValue() {
    haptics.playSelection();
    onValueChange(!value);
  }

  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      aria-checked={value}
      disabled={disabled}
      style={styles.target}
      onPress={toggleValue}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: 48,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.inboundBubble,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.white },
});
