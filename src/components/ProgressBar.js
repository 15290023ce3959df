import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../theme';

/** `value` is from 0 to 1; `color` is a colour value; `label` is the accessibility label. */
export function ProgressBar({ value, label, color = colors.accent, height = 6, style }) {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radius.pill },
});
