import Mail from 'lucide-react-native/icons/mail';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSelectField, FormTextField } from '../../components';
import { useValidationRules } from '../../hooks/useValidationRules';
import { LANGUAGES } from '../../i18n/languages';
import { useInviteUserMutation } from '../../redux/endpoints/users';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';
import { useRoleOptions } from './hooks/useRoleOptions';

export function InviteUserScreen() {
  const { t, i18n } = useTranslation('settings');
  const { required, email } = useValidationRules();
  const roleOptions = useRoleOptions();
  const [inviteUser] = useInviteUserMutation();
  const form = useForm({
    defaultValues: { email: '', displayName: '', role: 'agent', locale: i18n.language },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  return (
    <SettingsForm
      title={t('users.invite')}
      form={form}
      submitLabel={t('users.sendInvitation')}
      successMessage={t('users.invited')}
      onSubmit={(values) => inviteUser(values).unwrap()}
    >
      <FormTextField
        control={control}
        name="email"
        rules={{ ...required, ...email }}
        label={t('users.email')}
        hint={t('users.emailHint')}
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <NameField
        control={control}
        name="displayName"
        label={t('users.name')}
        autoCapitalize="words"
        isOptional
      />
      <FormSelectField
        control={control}
        name="role"
        label={t('users.role')}
        hint={t(`users.roleDescriptions.${role}`)}
        options={roleOptions}
      />
      <FormSelectField
        control={control}
        name="locale"
        label={t('users.language')}
        options={LANGUAGES.map(({ locale, name }) => ({ value: locale, label: name }))}
      />
    </SettingsForm>
  );
}
