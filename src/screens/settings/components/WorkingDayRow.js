import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, DateTimeField, Icon, IconButton, ListRow, Switch } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import {
  createRange,
  endsOnNextDay,
  MAX_RANGES_PER_DAY,
  parseTimeOfDay,
  serializeTimeOfDay,
} from '../workingHours';

function RangeFields({ range, onChange, onRemove }) {
  const { t } = useTranslation('settings');

  const renderTimeField = (name, label, hint) => (
    <DateTimeField
      mode="time"
      label={label}
      hint={hint}
      value={parseTimeOfDay(range[name])}
      style={styles.flexible}
      onChange={(date) => onChange({ ...range, [name]: serializeTimeOfDay(date) })}
    />
  );

  return (
    <View style={styles.range}>
      {renderTimeField('opensAt', t('hours.opens'))}
      {renderTimeField('closesAt', t('hours.closes'), endsOnNextDay(range) && t('hours.nextDay'))}
      <IconButton
        icon={X}
        size={18}
        variant="ghost"
        label={t('common:actions.remove')}
        style={styles.remove}
        onPress={onRemove}
      />
    </View>
  );
}

function DayEditor({ weekday, ranges, onChange, onCopy }) {
  const { t } = useTranslation('settings');

  return (
    <View style={styles.editor}>
      {ranges.map((range, index) => (
        <RangeFields
          key={index}
          range={range}
          onChange={(changed) => onChange(ranges.map((item) => (item === range ? changed : item)))}
          onRemove={() => onChange(ranges.filter((item) => item !== range))}
        />
      ))}
      {ranges.length < MAX_RANGES_PER_DAY && (
        <Button
          compact
          variant="tonal"
          icon={Plus}
          label={t('hours.addRange')}
          onPress={() => onChange([...ranges, createRange(weekday, ranges.at(-1))])}
        />
      )}
      <Button compact variant="link" label={t('hours.copyToOpenDays')} onPress={onCopy} />
    </View>
  );
}

/** One weekday's hours. `onChange` takes that day's new ranges. */
export function WorkingDayRow({ weekday, ranges, onChange, onCopy }) {
  const { t } = useTranslation('settings');
  const { formatWeekday, joinParts, localizeDigits } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const dayName = formatWeekday(weekday);
  const isOpen = ranges.length > 0;
  const isEditing = isOpen && isExpanded;
  const formatRange = ({ opensAt, closesAt }) =>
    t('hours.range', { from: localizeDigits(opensAt), to: localizeDigits(closesAt) });

  return (
    <View>
      <View style={styles.summary}>
        <ListRow
          title={dayName}
          subtitle={isOpen ? joinParts(ranges.map(formatRange)) : t('hours.closed')}
          aria-expanded={isEditing}
          chevron={false}
          trailing={
            isOpen && (
              <Icon icon={isEditing ? ChevronUp : ChevronDown} size={18} color="textMuted" />
            )
          }
          style={styles.flexible}
          onPress={isOpen ? () => setIsExpanded(!isExpanded) : undefined}
        />
        <Switch
          label={dayName}
          value={isOpen}
          onValueChange={() => onChange(isOpen ? [] : [createRange(weekday)])}
        />
      </View>
      {isEditing && (
        <DayEditor weekday={weekday} ranges={ranges} onChange={onChange} onCopy={onCopy} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  flexible: { flex: 1 },
  editor: { gap: spacing.sm, paddingBottom: spacing.xs },
  range: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  remove: { marginTop: 30 },
});
