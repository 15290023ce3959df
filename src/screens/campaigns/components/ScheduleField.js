import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { set } from 'date-fns/set';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfToday } from 'date-fns/startOfToday';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, DateTimeField, Field } from '../../../components';
import { spacing } from '../../../theme';
import { ChipGroup } from './ChipGroup';

const MAX_DAYS_AHEAD = 364;

const getDefaultTime = () => startOfHour(addHours(new Date(), 2));

function combineDayAndTime(day, time) {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** The form field `scheduledAt`, in the phone's time zone. */
export function ScheduleField({ control }) {
  const { t } = useTranslation('campaigns');
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'scheduledAt',
    rules: { validate: (time) => !time || isFuture(time) || t('schedule.invalid') },
  });
  return (
    <Field label={t('schedule.title')} error={error?.message}>
      <ChipGroup>
        <Chip label={t('schedule.now')} selected={!value} onPress={() => onChange(null)} />
        <Chip
          label={t('schedule.later')}
          selected={Boolean(value)}
          onPress={() => onChange(value ?? getDefaultTime())}
        />
      </ChipGroup>
      {value && (
        <View style={styles.pickers}>
          <DateTimeField
            label={t('schedule.date')}
            value={value}
            minimumDate={startOfToday()}
            maximumDate={addDays(startOfToday(), MAX_DAYS_AHEAD)}
            style={styles.date}
            onChange={(day) => onChange(combineDayAndTime(day, value))}
          />
          <DateTimeField
            mode="time"
            label={t('schedule.time')}
            value={value}
            style={styles.time}
            onChange={(time) => onChange(combineDayAndTime(value, time))}
          />
        </View>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', gap: spacing.md },
  date: { flex: 3 },
  time: { flex: 2 },
});
