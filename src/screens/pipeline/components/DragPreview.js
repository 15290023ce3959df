import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, shadows } from '../../../theme';
import { DealCard } from './DealCard';

/** The lifted card, which follows the finger above the columns. */
export function DragPreview({ drag: { deal, start, top }, width, translation }) {
  const dragStyle = useAnimatedStyle(() => {
    const { x, y } = translation.get();
    return { transform: [{ translateX: x }, { translateY: y }, { rotate: '3deg' }] };
  });
  return (
    <Animated.View
      testID="drag-preview"
      aria-hidden
      style={[styles.preview, { start, top, width }, dragStyle]}
    >
      <DealCard deal={deal} style={styles.card} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  preview: { position: 'absolute', pointerEvents: 'none' },
  card: { borderColor: colors.accent, boxShadow: shadows.raised },
});
