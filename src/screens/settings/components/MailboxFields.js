import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormSelectField } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { spacing } from '../../../theme';
import { getStandardPort, parsePort, suggestMailHost } from '../channelCredentials';
import { CredentialField } from './CredentialField';

const PROTOCOLS = ['imap', 'smtp'];
const SECURITY_OPTIONS = [
  { value: 'tls', label: 'SSL/TLS' },
  { value: 'starttls', label: 'STARTTLS' },
];

function MailServerFields({ form: { control, setValue }, protocol }) {
  const { t } = useTranslation('channels');
  const portRules = { validate: (text) => parsePort(text) !== null || t('invalidPort') };

  return (
    <>
      <CredentialField
        control={control}
        name={`${protocol}Host`}
        placeholder={`${protocol}.example.com`}
      />
      <View style={styles.columns}>
        <View style={styles.column}>
          <FormSelectField
            control={control}
            name={`credentials.${protocol}Security`}
            label={t('fields.security')}
            options={SECURITY_OPTIONS}
            onSelect={(security) =>
              setValue(`credentials.${protocol}Port`, getStandardPort(protocol, security))
            }
          />
        </View>
        <CredentialField
          control={control}
          name={`${protocol}Port`}
          rules={portRules}
          style={styles.column}
        />
      </View>
    </>
  );
}

export function MailboxFields({ form }) {
  const { t } = useTranslation('channels');
  const { required, email } = useValidationRules();
  const { control, getValues, setValue } = form;

  function fillEmptyHosts() {
    for (const protocol of PROTOCOLS) {
      const name = `credentials.${protocol}Host`;
      setValue(
        name,
        getValues(name) || suggestMailHost(protocol, getValues('credentials.address')),
      );
    }
  }

  return (
    <>
      <CredentialField
        control={control}
        name="address"
        rules={{ ...required, ...email, onBlur: fillEmptyHosts }}
      />
      <CredentialField control={control} name="password" />
      {PROTOCOLS.map((protocol) => (
        <MailServerFields key={protocol} form={form} protocol={protocol} />
      ))}
      <CredentialField control={control} name="username" rules={{}} hint={t('usernameHint')} />
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
});
