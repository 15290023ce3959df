import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { useBubble } from './BubbleContext';
import { BubbleTouchable } from './BubbleTouchable';

/** A tinted block in a bubble. Without an `icon` it has the bar of a quote. */
export function InsetCard({ icon, title, subtitle, isLoading, onPress }) {
  const { palette } = useBubble();
  const Container = onPress ? BubbleTouchable : View;
  const highlightStyle = { backgroundColor: colors[palette.highlight] };
  return (
    <Container style={styles.card} onPress={onPress}>
      <View
        style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: colors[palette.text] }]}
      />
      {icon ? (
        <View style={[styles.iconFrame, highlightStyle]}>
          {isLoading ? (
            <ActivityIndicator color={colors[palette.onHighlight]} />
          ) : (
            <Icon icon={icon} size={18} color={palette.onHighlight} />
          )}
        </View>
      ) : (
        <View style={[styles.bar, highlightStyle]} />
      )}
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color={palette.text} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color={palette.text} numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    marginVertical: 2,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: 10,
    overflow: 'hidden',
  },
  tint: { opacity: 0.1 },
  bar: { position: 'absolute', start: 0, top: 0, bottom: 0, width: 3 },
  iconFrame: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
  },
  texts: { flexShrink: 1 },
});
