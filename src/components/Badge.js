import { StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { colors, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'control', foreground: 'textMuted' },
  accent: { background: 'accentSurface', foreground: 'accent' },
  ai: { background: 'aiSurface', foreground: 'ai' },
  success: { background: 'successSurface', foreground: 'success' },
  warning: { background: 'warningSurface', foreground: 'warning' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
};

/** @param {{label: string, tone?: keyof typeof TONES, icon?: Function}} props */
export function Badge({ label, tone = 'neutral', icon, style }) {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text
        variant="micro"
        weight="semibold"
        color={foreground}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

/** The cyan circle of an unread count. */
export function CountBadge({ count, style }) {
  const { formatCount } = useFormat();
  return (
    <View style={[styles.count, style]}>
      <Text variant="micro" weight="bold" color="onAccent" numberOfLines={1}>
        {formatCount(count)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: 20,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  count: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
