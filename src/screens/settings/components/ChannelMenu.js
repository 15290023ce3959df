import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Unplug from 'lucide-react-native/icons/unplug';
import Webhook from 'lucide-react-native/icons/webhook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, OptionSheet } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useDisconnectChannelMutation } from '../../../redux/endpoints/channels';

const DISCONNECT = 'disconnect';

/** @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props */
export function ChannelMenu({
  channel: { id: channelId, type, status, webhookUrl },
  ...sheetProps
}) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const reportResult = useMutationFeedback();
  const [disconnectChannel, { isLoading }] = useDisconnectChannelMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasCredentials = status !== 'disconnected';
  // Each value but DISCONNECT is the name of a route.
  const options = [
    { value: 'ChannelRename', label: t('rename'), icon: Pencil },
    webhookUrl && { value: 'ChannelWebhook', label: t('webhook.title'), icon: Webhook },
    hasCredentials &&
      type !== 'whatsapp_qr' && {
        value: 'ChannelForm',
        label: t('replaceCredentials'),
        icon: KeyRound,
      },
    hasCredentials && {
      value: DISCONNECT,
      label: t('disconnect.action'),
      icon: Unplug,
      destructive: true,
    },
  ].filter(Boolean);

  const selectOption = (value) =>
    value === DISCONNECT ? setIsConfirming(true) : navigation.navigate(value, { channelId, type });

  async function confirmDisconnection() {
    if (await reportResult(disconnectChannel(channelId), t('disconnect.done'))) {
      setIsConfirming(false);
    }
  }

  return (
    <>
      <OptionSheet {...sheetProps} options={options} onSelect={selectOption} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('disconnect.title')}
        message={t('disconnect.message')}
        confirmLabel={t('disconnect.action')}
        destructive
        loading={isLoading}
        onConfirm={confirmDisconnection}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
