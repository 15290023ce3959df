import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useChannel } from '../../hooks/useSharedData';
import { useUpdateChannelMutation } from '../../redux/endpoints/channels';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';

export function ChannelRenameScreen({ route }) {
  const { t } = useTranslation('channels');
  const { channelId } = route.params;
  const channel = useChannel(channelId);
  const [updateChannel] = useUpdateChannelMutation();
  const form = useForm({ defaultValues: { label: channel?.label ?? '' } });

  return (
    <SettingsForm
      title={t('rename')}
      form={form}
      onSubmit={({ label }) => updateChannel({ channelId, label }).unwrap()}
    >
      <NameField
        control={form.control}
        name="label"
        label={t('label')}
        hint={t('labelHint')}
        autoFocus
      />
    </SettingsForm>
  );
}
