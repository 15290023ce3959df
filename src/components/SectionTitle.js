import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** `action` is an element at the end of the line. */
export function SectionTitle({ title, action, style }) {
  return (
    <View style={[styles.row, style]}>
      <Text role="heading" variant="label" weight="semibold" color="textMuted" style={styles.title}>
        {title}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.xs },
  title: { flex: 1, paddingHorizontal: spacing.xs },
});
