import { ScrollView, StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { colors, radius, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill. `count` follows the label unless it is zero; `leading` is any element. */
export function Chip({
  label,
  count,
  selected = false,
  icon,
  leading,
  trailingIcon,
  style,
  ...touchableProps
}) {
  const { formatNumber } = useFormat();
  const color = selected ? 'onAccent' : 'textMuted';
  const text = count ? `${label} ${formatNumber(count)}` : label;
  return (
    <Touchable
      accessibilityLabel={text}
      aria-selected={selected}
      style={[styles.target, style]}
      {...touchableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} size={15} color={color} />}
        <Text
          variant="label"
          weight="semibold"
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {text}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={15} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll horizontally from one screen edge to the other. */
export function ChipRow({ children, style, ...scrollViewProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
