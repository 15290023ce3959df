import { set } from 'date-fns/set';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { DateTimeField } from './DateTimeField';

function combineDayAndTime(day, time) {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** A date field beside a time field, which edit the one Date `value`. */
export function DayAndTimeFields({
  dateLabel,
  timeLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
}) {
  return (
    <View style={styles.row}>
      <DateTimeField
        label={dateLabel}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        style={styles.date}
        onChange={(day) => onChange(combineDayAndTime(day, value))}
      />
      <DateTimeField
        mode="time"
        label={timeLabel}
        value={value}
        style={styles.time}
        onChange={(time) => onChange(combineDayAndTime(value, time))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  date: { flex: 3 },
  time: { flex: 2 },
});
