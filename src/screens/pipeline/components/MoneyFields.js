import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormTextField, OptionSheet, SelectField } from '../../../components';
import { useCurrencies, useOrganization } from '../../../hooks/useSharedData';
import { spacing } from '../../../theme';
import { useDealAmount } from '../hooks/useDealAmount';

const MAX_VALUE_MINOR = 1e15;
const COMMON_CURRENCIES = ['USD', 'IQD', 'TRY', 'GEL', 'EUR'];

function useCurrencyOptions() {
  const codes = useCurrencies().map(({ code }) => code);
  const firstCodes = [useOrganization()?.defaultCurrency, ...COMMON_CURRENCIES];
  const orderedCodes = new Set([...firstCodes.filter((code) => codes.includes(code)), ...codes]);
  return [...orderedCodes].map((code) => ({ value: code, label: code }));
}

/** The form fields `amount` and `currency`; useDealAmount converts them. */
export function MoneyFields({ control, isRequired }) {
  const { t } = useTranslation('pipeline');
  const { toValueMinor } = useDealAmount();
  const currencyOptions = useCurrencyOptions();
  const { value: currency, onChange } = useController({ control, name: 'currency' }).field;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function validateAmount(amount, values) {
    if (isRequired && !amount.trim()) {
      return t('common:validation.required');
    }
    const valueMinor = toValueMinor(values);
    return (valueMinor !== null && valueMinor <= MAX_VALUE_MINOR) || t('form.invalidAmount');
  }

  return (
    <View style={styles.row}>
      <FormTextField
        control={control}
        name="amount"
        rules={{ validate: validateAmount }}
        label={t('fields.value')}
        inputMode="decimal"
        maxLength={24}
        selectTextOnFocus
        style={styles.amount}
      />
      <SelectField
        label={t('fields.currency')}
        value={currency}
        style={styles.currency}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        searchable
        visible={isPickerOpen}
        title={t('fields.currency')}
        options={currencyOptions}
        value={currency}
        onSelect={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  amount: { flex: 1 },
  currency: { width: 116 },
});
