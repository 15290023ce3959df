import Phone from 'lucide-react-native/icons/phone';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Card, FieldError, FormTextField, Text } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { spacing } from '../../../theme';
import { CopyButton } from './CopyButton';

/** Asks for the phone number, then shows the code to type into WhatsApp. */
export function PairingCodeForm({ pairingCode, error, onRequestCode }) {
  const { t } = useTranslation('channels');
  const { required } = useValidationRules();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { phone: '' } });
  const requestCode = handleSubmit(({ phone }) => onRequestCode(phone));
  const wasRequested = formState.isSubmitting || formState.isSubmitSuccessful;

  if (pairingCode && !error) {
    return (
      <Card style={styles.code}>
        <Text selectable variant="title" direction="ltr">
          {pairingCode}
        </Text>
        <CopyButton name={t('pairing.typedCode')} text={pairingCode} />
      </Card>
    );
  }
  return (
    <>
      <FormTextField
        control={control}
        name="phone"
        rules={required}
        label={t('pairing.phone')}
        icon={Phone}
        inputMode="tel"
        autoComplete="tel"
        onSubmitEditing={requestCode}
      />
      {wasRequested && error && <FieldError message={getErrorMessage(error)} />}
      <Button label={t('pairing.getCode')} loading={wasRequested && !error} onPress={requestCode} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
