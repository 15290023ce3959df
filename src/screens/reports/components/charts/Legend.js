import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { spacing } from '../../../../theme';

/** @param {{segments: {label: string, value: number, color: string}[]}} props */
export function Legend({ segments }) {
  const { formatNumber } = useFormat();
  return (
    <View style={styles.legend}>
      {segments.map(({ label, value, color }) => (
        <View key={label} accessible style={styles.item}>
          <Text variant="label" weight="bold" style={{ color }}>
            {formatNumber(value)}
          </Text>
          <Text variant="label">{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
