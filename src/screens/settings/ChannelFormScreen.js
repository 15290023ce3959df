import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChannelIcon, Field, FormScreen, ListCard, SwitchRow } from '../../components';
import { useToast } from '../../hooks/useToast';
import {
  useCreateChannelMutation,
  useReconnectChannelMutation,
} from '../../redux/endpoints/channels';
import { spacing } from '../../theme';
import { buildCredentials, INITIAL_CREDENTIALS } from './channelCredentials';
import { CredentialField } from './components/CredentialField';
import { MailboxFields } from './components/MailboxFields';
import { NameField } from './components/NameField';
import { StepsCard } from './components/StepsCard';
import { WarningNotice } from './components/WarningNotice';

function NewChannelFields({ control }) {
  const { t } = useTranslation('channels');
  const { value, onChange } = useController({ control, name: 'autoSend' }).field;

  return (
    <>
      <NameField
        control={control}
        name="label"
        label={t('optionalLabel')}
        hint={t('labelHint')}
        isOptional
      />
      <Field hint={t('autoSendHint')}>
        <ListCard>
          <SwitchRow title={t('autoSend')} value={value} onValueChange={onChange} />
        </ListCard>
      </Field>
    </>
  );
}

/** Connects a channel of the route's `type`, or gives the route's `channelId` new credentials. */
export function ChannelFormScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { type, channelId } = route.params;
  const { showToast } = useToast();
  const [createChannel] = useCreateChannelMutation();
  const [reconnectChannel] = useReconnectChannelMutation();
  const form = useForm({
    defaultValues: { label: '', autoSend: true, credentials: INITIAL_CREDENTIALS[type] },
  });
  const needsPairing = type === 'whatsapp_qr';

  function connectChannel(values) {
    const credentials = buildCredentials(type, values.credentials);
    const request = channelId
      ? reconnectChannel({ channelId, credentials })
      : createChannel({ ...values, type, credentials });
    return request.unwrap();
  }

  function openNextStep(channel) {
    if (needsPairing) {
      navigation.replace('ChannelPairing', { channelId: channel.id });
    } else if (channel.webhookUrl && !channelId) {
      navigation.replace('ChannelWebhook', { channelId: channel.id });
    } else {
      showToast(t('connected'));
      navigation.goBack();
    }
  }

  return (
    <FormScreen
      title={t(`common:channelTypes.${type}`)}
      actions={
        <View style={styles.logo}>
          <ChannelIcon type={type} size={28} />
        </View>
      }
      form={form}
      submitLabel={needsPairing ? t('pairing.title') : t('connect')}
      onSubmit={connectChannel}
      onSuccess={openNextStep}
    >
      <StepsCard steps={t(`steps.${type}`)} />
      {needsPairing && <WarningNotice message={t('pairing.warning')} />}
      {type === 'email' ? (
        <MailboxFields form={form} />
      ) : (
        Object.keys(INITIAL_CREDENTIALS[type]).map((name) => (
          <CredentialField key={name} control={form.control} name={name} />
        ))
      )}
      {!channelId && <NewChannelFields control={form.control} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ logo: { padding: spacing.sm } });
