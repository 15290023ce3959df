import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormTextField, IconButton } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';

const SECRET_NAMES = ['accessToken', 'appSecret', 'botToken', 'password'];
const INPUT_MODES = {
  address: 'email',
  businessAccountId: 'numeric',
  imapHost: 'url',
  imapPort: 'numeric',
  pageId: 'numeric',
  phoneNumberId: 'numeric',
  smtpHost: 'url',
  smtpPort: 'numeric',
};

/** The required field `credentials.<name>`. A secret is masked until the user reveals it. */
export function CredentialField({ name, ...fieldProps }) {
  const { t } = useTranslation('channels');
  const { required } = useValidationRules();
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = SECRET_NAMES.includes(name);
  const revealButton = (
    <IconButton
      icon={isRevealed ? EyeOff : Eye}
      size={18}
      variant="ghost"
      label={isRevealed ? t('hide') : t('reveal')}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );

  return (
    <FormTextField
      name={`credentials.${name}`}
      label={t(`fields.${name}`)}
      rules={required}
      inputMode={INPUT_MODES[name]}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      secureTextEntry={isSecret && !isRevealed}
      trailing={isSecret && revealButton}
      {...fieldProps}
    />
  );
}
