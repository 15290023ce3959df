import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DateTimeField, Divider, FieldError, ListRow, Sheet } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useNow } from '../../../../hooks/useNow';
import { useToast } from '../../../../hooks/useToast';
import { useSetReminderMutation } from '../../../../redux/endpoints/conversations';
import { spacing } from '../../../../theme';

const MORNING_HOUR = 9;

const setTimeOfDay = (day, hours, minutes) =>
  set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
const combineDayAndTime = (day, time) => setTimeOfDay(day, time.getHours(), time.getMinutes());

function CustomTimeForm({ initialTime, now, onSubmit }) {
  const { t } = useTranslation('conversation');
  const [time, setTime] = useState(initialTime);
  const isPast = time.getTime() <= now;
  return (
    <>
      <View style={styles.fields}>
        <DateTimeField
          label={t('reminder.date')}
          value={time}
          minimumDate={new Date(now)}
          style={styles.field}
          onChange={(day) => setTime(combineDayAndTime(day, time))}
        />
        <DateTimeField
          mode="time"
          label={t('reminder.time')}
          value={time}
          style={styles.field}
          onChange={(timeOfDay) => setTime(combineDayAndTime(time, timeOfDay))}
        />
      </View>
      {isPast && <FieldError message={t('reminder.past')} />}
      <Button label={t('reminder.set')} disabled={isPast} onPress={() => onSubmit(time)} />
    </>
  );
}

export function ReminderSheet({ conversation, onClose }) {
  const { t } = useTranslation('conversation');
  const { formatDateTime, formatTime } = useFormat();
  const { showError, showToast } = useToast();
  const [setReminder] = useSetReminderMutation();
  const [isCustom, setIsCustom] = useState(false);
  const now = useNow();
  const inOneHour = addHours(now, 1);
  const tomorrow = setTimeOfDay(addDays(now, 1), MORNING_HOUR, 0);

  function saveReminder(time) {
    const confirmation = time
      ? t('reminder.saved', { time: formatDateTime(time) })
      : t('reminder.cancelled');
    onClose();
    setReminder({ conversationId: conversation.id, remindAt: time?.toISOString() ?? null })
      .unwrap()
      .then(() => showToast(confirmation), showError);
  }

  const renderPreset = (icon, title, time) => (
    <>
      <ListRow
        icon={icon}
        title={title}
        value={formatTime(time)}
        chevron={false}
        onPress={() => saveReminder(time)}
      />
      <Divider />
    </>
  );

  return (
    <Sheet visible title={t('menu.remind')} onClose={onClose}>
      {isCustom ? (
        <CustomTimeForm initialTime={tomorrow} now={now} onSubmit={saveReminder} />
      ) : (
        <View>
          {renderPreset(Clock, t('reminder.inOneHour'), inOneHour)}
          {renderPreset(Sunrise, t('reminder.tomorrow'), tomorrow)}
          <ListRow
            icon={CalendarClock}
            title={t('reminder.custom')}
            onPress={() => setIsCustom(true)}
          />
        </View>
      )}
      {conversation.remindAt && (
        <Button
          label={t('reminder.cancel')}
          icon={AlarmClockOff}
          variant="dangerTonal"
          onPress={() => saveReminder(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.sm },
  field: { flex: 1 },
});
