import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useUpdateCurrentUserMutation } from '../../redux/endpoints/me';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const user = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const form = useForm({ defaultValues: { displayName: user?.displayName } });

  return (
    <SettingsForm
      title={t('profile.title')}
      form={form}
      onSubmit={(values) => updateCurrentUser(values).unwrap()}
    >
      <NameField
        control={form.control}
        name="displayName"
        label={t('profile.name')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
      />
    </SettingsForm>
  );
}
