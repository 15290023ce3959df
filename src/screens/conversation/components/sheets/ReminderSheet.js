import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Clock from 'lucide-react-native/icons/clock';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  DayAndTimeFields,
  Divider,
  FieldError,
  ListRow,
  Sheet,
} from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useMutationFeedback } from '../../../../hooks/useMutationFeedback';
import { useNow } from '../../../../hooks/useNow';
import { useSetReminderMutation } from '../../../../redux/endpoints/conversations';

const MORNING_TIME = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

function CustomTimeForm({ initialTime, now, onSubmit }) {
  const { t } = useTranslation('conversation');
  const [time, setTime] = useState(initialTime);
  const isPast = time.getTime() <= now;
  return (
    <>
      <DayAndTimeFields
        dateLabel={t('reminder.date')}
        timeLabel={t('reminder.time')}
        value={time}
        minimumDate={new Date(now)}
        onChange={setTime}
      />
      {isPast && <FieldError message={t('reminder.past')} />}
      <Button label={t('reminder.set')} disabled={isPast} onPress={() => onSubmit(time)} />
    </>
  );
}

/** @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props */
export function ReminderSheet({ conversation, onClose }) {
  const { t } = useTranslation('conversation');
  const { formatDateTime, formatTime } = useFormat();
  const reportResult = useMutationFeedback();
  const [setReminder] = useSetReminderMutation();
  const [isCustom, setIsCustom] = useState(false);
  const now = useNow();
  const inOneHour = addHours(now, 1);
  const tomorrow = set(addDays(now, 1), MORNING_TIME);

  function saveReminder(time) {
    const confirmation = time
      ? t('reminder.saved', { time: formatDateTime(time) })
      : t('reminder.cancelled');
    onClose();
    const remindAt = time?.toISOString() ?? null;
    reportResult(setReminder({ conversationId: conversation.id, remindAt }), confirmation);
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
