import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../../../theme';
import { useBubble } from './BubbleContext';

/** A bar in the bubble's own colours. `value` is from 0 to 1. */
export function BubbleProgress({ value, ...viewProps }) {
  const { palette } = useBubble();
  const percent = Math.round(Math.min(value, 1) * 100);
  return (
    <View
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.bar}
      {...viewProps}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor: colors[palette.text] }]}
      />
      <View
        style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[palette.highlight] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: 5,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  track: { opacity: 0.22 },
  fill: { height: '100%', borderRadius: radius.pill },
});
