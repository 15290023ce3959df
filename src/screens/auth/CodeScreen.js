import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, StackHeader, Text } from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useNow } from '../../hooks/useNow';
import { getErrorMessage } from '../../i18n/errorMessage';
import { useRequestCodeMutation, useVerifyCodeMutation } from '../../redux/endpoints/auth';
import { spacing } from '../../theme';
import { AuthLayout } from './components/AuthLayout';
import { CODE_LENGTH, CodeInput } from './components/CodeInput';

const RESEND_DELAY_SECONDS = 30;

function ResendButton({ email }) {
  const { t } = useTranslation('auth');
  const { locale, formatTimer } = useFormat();
  const reportResult = useMutationFeedback();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.round((now - sentAt) / 1000);

  async function resendCode() {
    if (await reportResult(requestCode({ email, locale }), t('code.resent'))) {
      setSentAt(now);
    }
  }

  if (remainingSeconds > 0) {
    return (
      <Text color="textMuted" align="center" style={styles.countdown}>
        {t('code.resendIn', { time: formatTimer(remainingSeconds) })}
      </Text>
    );
  }
  return (
    <Button variant="link" label={t('code.resend')} loading={isLoading} onPress={resendCode} />
  );
}

export function CodeScreen({ route }) {
  const { email } = route.params;
  const { t } = useTranslation('auth');
  const [code, setCode] = useState('');
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();

  async function submitCode(submittedCode) {
    const result = await verifyCode({ email, code: submittedCode });
    // After a connection failure the code is kept, since it may well be right.
    if (result.error?.code === 'code_invalid') {
      setCode('');
    }
  }

  function handleChangeText(nextCode) {
    if (isLoading || nextCode === code) {
      return;
    }
    reset();
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <AuthLayout header={<StackHeader />}>
      <View style={styles.introduction}>
        <Text role="heading" variant="title" align="center">
          {t('code.title')}
        </Text>
        <Text color="textMuted" align="center">
          {t('code.sentTo')}
        </Text>
        <Text weight="semibold" align="center" direction="ltr">
          {email}
        </Text>
      </View>
      <Field label={t('code.label')} hint={t('code.hint')} error={error && getErrorMessage(error)}>
        <CodeInput
          label={t('code.label')}
          value={code}
          isInvalid={Boolean(error)}
          onChangeText={handleChangeText}
        />
      </Field>
      <Button
        label={t('code.submit')}
        loading={isLoading}
        disabled={code.length < CODE_LENGTH}
        onPress={() => submitCode(code)}
      />
      <ResendButton email={email} />
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: spacing.lg },
  introduction: { gap: spacing.sm, marginBottom: spacing.lg },
});
