import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isFuture } from 'date-fns/isFuture';
import { startOfHour } from 'date-fns/startOfHour';
import { startOfToday } from 'date-fns/startOfToday';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, DayAndTimeFields, Field } from '../../../components';

const MAX_DAYS_AHEAD = 364;

const getDefaultTime = () => startOfHour(addHours(new Date(), 2));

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
        <DayAndTimeFields
          dateLabel={t('schedule.date')}
          timeLabel={t('schedule.time')}
          value={value}
          minimumDate={startOfToday()}
          maximumDate={addDays(startOfToday(), MAX_DAYS_AHEAD)}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
