import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Text } from './Text';

/** Names work that runs while the screen stays usable, such as an import. */
export function BusyBanner({ label }) {
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <ActivityIndicator color={colors.accent} />
      <Text variant="label" weight="semibold" color="accent" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.accentSurface,
  },
  label: { flex: 1 },
});
