import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsRightToLeft } from '../../../../hooks/useIsRightToLeft';
import { spacing } from '../../../../theme';
import { findNearestPoint, getMiddleValue, layOutPoints } from './geometry';
import { TrendPlot } from './TrendPlot';

const PLOT_SIZE = { height: 96, inset: 6 };
// Three Sorani dates can be wider than the plot.
const AXIS_CHARACTER_WIDTH = 7;
const STEPS_BY_ACTION = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

function DateAxis({ days, width }) {
  const { formatDate } = useFormat();
  const labelledDays = new Set([days[0], days[Math.floor((days.length - 1) / 2)], days.at(-1)]);
  const labels = [...labelledDays].map(({ date }) => formatDate(date));
  const fitsOneLine = labels.join('').length * AXIS_CHARACTER_WIDTH <= width;
  return (
    <View aria-hidden style={styles.labels}>
      {(fitsOneLine ? labels : [labels[0], labels.at(-1)]).map((label) => (
        <Text key={label} variant="caption" color="textMuted" style={styles.label}>
          {label}
        </Text>
      ))}
    </View>
  );
}

/**
 * A line over days. A tap, a drag or a screen reader's adjustment selects a day and shows its value.
 *
 * @param {object} props
 * @param {{date: string, value: number | null}[]} props.days At least one has a value.
 * @param {(value: number) => string} props.formatValue
 */
export function TrendChart({ days, formatValue }) {
  const { t } = useTranslation('reports');
  const { formatDate } = useFormat();
  const isRightToLeft = useIsRightToLeft();
  const [width, setWidth] = useState(0);
  const [selectedDate, setSelectedDate] = useState(null);

  const values = days.flatMap(({ value }) => value ?? []);
  const frame = { ...PLOT_SIZE, width, isRightToLeft, maxValue: Math.max(...values) };
  const points = layOutPoints(days, frame);
  const selectedPoint = points.find(({ date }) => date === selectedDate) ?? points.at(-1);
  const selectedText = `${formatDate(selectedPoint.date)}: ${formatValue(selectedPoint.value)}`;
  const highest = formatValue(frame.maxValue);

  const selectTouchedDay = ({ nativeEvent }) =>
    setSelectedDate(findNearestPoint(points, nativeEvent.locationX).date);

  function selectAdjacentDay({ nativeEvent }) {
    const index = points.indexOf(selectedPoint) + STEPS_BY_ACTION[nativeEvent.actionName];
    setSelectedDate((points[index] ?? selectedPoint).date);
  }

  return (
    <View>
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" color="textMuted" style={styles.label}>
          {highest}
        </Text>
        <Text variant="caption" weight="semibold" color="accent" style={styles.label}>
          {selectedText}
        </Text>
      </View>
      <View style={styles.body}>
        <View aria-hidden style={styles.valueAxis}>
          <Text variant="caption" color="textMuted">
            {formatValue(getMiddleValue(frame.maxValue))}
          </Text>
        </View>
        <View style={styles.plotColumn}>
          <View
            accessible
            role="slider"
            accessibilityLabel={t('trendSummary', {
              lowest: formatValue(Math.min(...values)),
              highest,
            })}
            aria-valuetext={selectedText}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            style={styles.plot}
            onAccessibilityAction={selectAdjacentDay}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderMove={selectTouchedDay}
            onResponderRelease={selectTouchedDay}
          >
            <TrendPlot points={points} markedPoint={selectedPoint} frame={frame} />
          </View>
          <DateAxis days={days} width={width} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, a touch's locationX is relative to this view and never to a shape inside it.
  plot: { height: PLOT_SIZE.height, pointerEvents: 'box-only' },
  labels: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  label: { flexShrink: 1 },
  body: { flexDirection: 'row', gap: spacing.xs },
  valueAxis: { height: PLOT_SIZE.height, maxWidth: '20%', justifyContent: 'center' },
  plotColumn: { flex: 1 },
});
