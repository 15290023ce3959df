import Globe from 'lucide-react-native/icons/globe';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button, Chip, FormTextField, LanguageSheet, Text } from '../../components';
import { useValidationRules } from '../../hooks/useValidationRules';
import { getErrorMessage } from '../../i18n/errorMessage';
import { getLanguage } from '../../i18n/languages';
import { useRequestCodeMutation } from '../../redux/endpoints/auth';
import { selectWasSignOutForced } from '../../redux/sessionSlice';
import { shadows, spacing } from '../../theme';
import { AuthLayout } from './components/AuthLayout';
import { Logo } from './components/Logo';

function LanguageChip() {
  const { i18n } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Chip
        icon={Globe}
        label={getLanguage(i18n.language).name}
        style={styles.language}
        onPress={() => setIsSheetVisible(true)}
      />
      <LanguageSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}

export function SignInScreen({ navigation }) {
  const { t, i18n } = useTranslation('auth');
  const rules = useValidationRules();
  const wasSignOutForced = useSelector(selectWasSignOutForced);
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { email: '' } });

  const submitForm = handleSubmit(async (values) => {
    const email = values.email.trim();
    const { error } = await requestCode({ email, locale: i18n.language });
    if (error) {
      setError('email', { message: getErrorMessage(error) });
    } else {
      navigation.navigate('Code', { email });
    }
  });

  return (
    <AuthLayout header={<LanguageChip />}>
      <View style={styles.brand}>
        <Logo />
        <Text role="heading" variant="title">
          {t('appName')}
        </Text>
        <Text color="textMuted" align="center">
          {t('tagline')}
        </Text>
      </View>
      {wasSignOutForced && (
        <Text variant="label" color="warning" align="center">
          {t('sessionEnded')}
        </Text>
      )}
      <FormTextField
        control={control}
        name="email"
        rules={{ ...rules.required, ...rules.email }}
        label={t('emailLabel')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={320}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <Button
        label={t('sendCode')}
        loading={isLoading}
        style={styles.submit}
        onPress={submitForm}
      />
      <Text variant="label" color="textMuted" align="center" style={styles.footer}>
        {t('accountsHint')}
      </Text>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  language: { alignSelf: 'flex-end', marginTop: spacing.sm, marginEnd: spacing.gutter },
  brand: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.xl },
  submit: { boxShadow: shadows.glow },
  footer: { marginTop: 'auto', paddingVertical: spacing.lg },
});
