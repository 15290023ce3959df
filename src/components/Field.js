import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** The label above any form control, and its error or hint below. */
export function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="label" weight="semibold" color="textMuted" style={styles.caption}>
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <Text variant="caption" color="textMuted" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

export function FieldError({ message }) {
  if (!message) {
    return null;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={15} color="danger" />
      <Text variant="label" color="danger" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

export const frameStyles = StyleSheet.create({
  frame: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  caption: { paddingHorizontal: spacing.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  errorText: { flexShrink: 1 },
});
