import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, DateTimeField, Sheet } from '../../../components';
import { spacing } from '../../../theme';
import { createRange, getRangeErrorKey } from '../ranges';

export function RangeSheet({ range, today, onSelect, onClose }) {
  const { t } = useTranslation('reports');
  const [firstDay, setFirstDay] = useState(parseISO(range.from));
  const [lastDay, setLastDay] = useState(parseISO(range.to));
  const errorKey = getRangeErrorKey(firstDay, lastDay);
  const maximumDate = endOfDay(today);

  function applyRange() {
    onSelect(createRange(firstDay, lastDay));
    onClose();
  }

  return (
    <Sheet visible title={t('range.title')} contentStyle={styles.content} onClose={onClose}>
      <DateTimeField
        label={t('range.from')}
        value={firstDay}
        maximumDate={maximumDate}
        onChange={setFirstDay}
      />
      <DateTimeField
        label={t('range.to')}
        value={lastDay}
        maximumDate={maximumDate}
        error={errorKey && t(errorKey)}
        onChange={setLastDay}
      />
      <Button label={t('range.apply')} disabled={Boolean(errorKey)} onPress={applyRange} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
