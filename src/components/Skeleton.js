import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { colors, radius, spacing } from '../theme';

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
  animationDuration: 800,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};

/** One pulsing block. */
export function Skeleton({ width = '100%', height = 12, borderRadius = radius.pill, style }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      style={[
        styles.block,
        { width, height, borderRadius },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}

function SkeletonGroup({ count, style, renderItem }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('loading')}
      style={[styles.group, style]}
    >
      {Array.from({ length: count }, (_, index) => renderItem(index))}
    </View>
  );
}

/** Rows of an avatar and two lines, inside the gutter. */
export function SkeletonRows({ count = 8, style }) {
  const renderRow = (index) => (
    <View key={index} style={styles.row}>
      <Skeleton width={48} height={48} />
      <View style={styles.lines}>
        <Skeleton width={index % 2 ? '55%' : '40%'} height={14} />
        <Skeleton width={index % 3 ? '85%' : '70%'} />
      </View>
    </View>
  );
  return <SkeletonGroup count={count} style={style} renderItem={renderRow} />;
}

/** Cards, inside the gutter. */
export function SkeletonCards({ count = 4, height = 104, style }) {
  const renderCard = (index) => <Skeleton key={index} height={height} borderRadius={radius.card} />;
  return <SkeletonGroup count={count} style={style} renderItem={renderCard} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.input },
  group: {
    flexShrink: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    overflow: 'hidden',
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.md },
});
