import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../../../../components';
import { spacing, TOUCH_TARGET } from '../../../../theme';
import { sumField } from '../../aggregates';
import { EmptyChart } from '../ReportCard';
import { Bar } from './Bar';

/**
 * @typedef {object} BarChartRow
 * @property {string} id
 * @property {string} label
 * @property {string} valueText
 * @property {string} detail Shown after a tap, and always read by a screen reader.
 * @property {string} [caption] Shown under the label.
 * @property {import('react').ReactNode} [leading]
 * @property {{value: number, color: string}[]} segments
 */

function BarRow({
  row: { label, caption, valueText, detail, leading, segments },
  maxValue,
  isSelected,
  onPress,
}) {
  return (
    <Touchable
      accessibilityLabel={[label, valueText, caption, detail].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.line}>
        {leading}
        <View style={styles.labels}>
          <Text size={14} numberOfLines={2}>
            {label}
          </Text>
          {Boolean(caption) && (
            <Text variant="caption" color="textMuted">
              {caption}
            </Text>
          )}
        </View>
        <Text size={14} weight="bold">
          {valueText}
        </Text>
      </View>
      <Bar segments={segments} maxValue={maxValue} />
      {isSelected && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

/** @param {{rows: BarChartRow[], emptyMessage: string}} props */
export function BarChart({ rows, emptyMessage }) {
  const [selectedId, setSelectedId] = useState(null);
  if (rows.length === 0) {
    return <EmptyChart message={emptyMessage} />;
  }
  const maxValue = Math.max(...rows.map(({ segments }) => sumField(segments, 'value')));
  return (
    <View>
      {rows.map((row) => (
        <BarRow
          key={row.id}
          row={row}
          maxValue={maxValue}
          isSelected={row.id === selectedId}
          onPress={() => setSelectedId(row.id === selectedId ? null : row.id)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: 6, paddingVertical: 5 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  labels: { flex: 1 },
});
