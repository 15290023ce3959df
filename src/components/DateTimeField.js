import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../hooks/useFormat';
import { useServices } from '../services/ServicesContext';
import { Button } from './Button';
import { SelectField } from './SelectField';
import { Sheet } from './Sheet';

/** @param {{mode?: 'date' | 'time', value: Date, onChange: (value: Date) => void}} props */
export function DateTimeField({
  mode = 'date',
  value,
  minimumDate,
  maximumDate,
  onChange,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { locale, formatDate, formatTime } = useFormat();
  const { Picker, isInline } = useServices().dateTimePicker;
  const [pendingValue, setPendingValue] = useState(null);
  const pickerProps = { mode, locale, minimumDate, maximumDate, value: pendingValue };
  const closePicker = () => setPendingValue(null);

  function confirmValue(date) {
    closePicker();
    onChange(date);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={mode === 'date' ? formatDate(value) : formatTime(value)}
        onPress={() => setPendingValue(value)}
      />
      {pendingValue && isInline && (
        <Sheet visible title={fieldProps.label} onClose={closePicker}>
          <Picker {...pickerProps} onChange={setPendingValue} />
          <Button label={t('actions.done')} onPress={() => confirmValue(pendingValue)} />
        </Sheet>
      )}
      {pendingValue && !isInline && (
        <Picker {...pickerProps} onChange={confirmValue} onDismiss={closePicker} />
      )}
    </>
  );
}
