import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { spacing } from '../../../theme';

/** A row of Metric elements, which wraps when a long amount does not fit. */
export function MetricRow({ children }) {
  return <View style={styles.row}>{children}</View>;
}

export function Metric({ label, value, color, size }) {
  return (
    <View accessible accessibilityLabel={`${label}: ${value}`} style={styles.metric}>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Text variant="heading" color={color} size={size}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  metric: { minWidth: '27%', maxWidth: '100%' },
});
