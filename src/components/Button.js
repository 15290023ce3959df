import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'control', foreground: 'textPrimary' },
  tonal: { background: 'accentSurface', foreground: 'accent' },
  danger: { background: 'danger', foreground: 'onAccent' },
  dangerTonal: { background: 'dangerSurface', foreground: 'danger' },
  link: { background: 'transparent', foreground: 'accent' },
  ghost: { background: 'transparent', foreground: 'textMuted' },
  plain: { background: 'transparent', foreground: 'textPrimary' },
};

/**
 * @param {object} props
 * @param {string} props.label
 * @param {keyof typeof BUTTON_VARIANTS} [props.variant]
 * @param {boolean} [props.compact] 44 points high, for a button inside a card or a header.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  variant = 'primary',
  compact,
  icon,
  mirrored,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        compact && styles.compact,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator color={colors[foreground]} />}
      {!loading && icon && <Icon icon={icon} size={18} color={foreground} mirrored={mirrored} />}
      <Text
        weight="semibold"
        size={compact ? 14 : 15}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.button,
  },
  compact: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
});
