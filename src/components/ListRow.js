import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row for a ListCard or a Sheet; it has no horizontal padding of its own. `leading` and
 * `trailing` are elements, and `value` is muted text at the end.
 */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  mirrored,
  leading,
  trailing,
  destructive,
  iconColor = destructive ? 'danger' : 'accent',
  onPress,
  chevron = Boolean(onPress),
  style,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...containerProps}>
      {icon && <Icon icon={icon} color={iconColor} mirrored={mirrored} />}
      {leading}
      <View style={styles.texts}>
        <Text color={destructive ? 'danger' : 'textPrimary'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="label" color="textMuted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text variant="label" color="textMuted" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {chevron && <Icon icon={ChevronRight} size={18} color="textMuted" mirrored />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, paddingVertical: 10 },
  value: { maxWidth: '45%' },
});
