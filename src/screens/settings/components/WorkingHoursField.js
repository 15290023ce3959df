import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, ListCard, SwitchRow } from '../../../components';
import { isolateLeftToRight } from '../../../format';
import { createRange, listWeekdays, replaceDayRanges } from '../workingHours';
import { WorkingDayRow } from './WorkingDayRow';

/** Edits the form's `workingHours`, where an empty list means always open. */
export function WorkingHoursField({ control, timeZone }) {
  const { t, i18n } = useTranslation('settings');
  const { value: ranges, onChange } = useController({ control, name: 'workingHours' }).field;
  const weekdays = listWeekdays(i18n.language);
  const getDayRanges = (weekday) => ranges.filter((range) => range.weekday === weekday);
  const openWeekdays = weekdays.filter((weekday) => getDayRanges(weekday).length > 0);
  const isAlwaysOpen = ranges.length === 0;

  const renderDay = (weekday) => (
    <WorkingDayRow
      key={weekday}
      weekday={weekday}
      ranges={getDayRanges(weekday)}
      onChange={(dayRanges) => onChange(replaceDayRanges(ranges, [weekday], dayRanges))}
      onCopy={() => onChange(replaceDayRanges(ranges, openWeekdays, getDayRanges(weekday)))}
    />
  );

  return (
    <Field hint={t('hours.timeZoneHint', { timeZone: isolateLeftToRight(timeZone) })}>
      <ListCard>
        <SwitchRow
          title={t('hours.alwaysOpen')}
          value={isAlwaysOpen}
          onValueChange={() =>
            onChange(isAlwaysOpen ? weekdays.map((weekday) => createRange(weekday)) : [])
          }
        />
        {!isAlwaysOpen && weekdays.map(renderDay)}
      </ListCard>
    </Field>
  );
}
