import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../api/apiError';
import { useToast } from '../../../hooks/useToast';
import { useReconnectChannelMutation } from '../../../redux/endpoints/channels';

const CREDENTIAL_ERROR_CODES = [
  'credentials_expired',
  'credentials_invalid',
  'logged_out',
  'permission_missing',
];

/**
 * `startReconnect()` tries stored credentials that may be valid, and else asks for new ones.
 *
 * @param {import('../../../api/schema').components['schemas']['Channel']} channel
 */
export function useReconnect({ id: channelId, type, status, lastError }) {
  const { t } = useTranslation('channels');
  const navigation = useNavigation();
  const { showError, showToast } = useToast();
  const [reconnectChannel, { isLoading }] = useReconnectChannelMutation();

  const openCredentialsForm = () =>
    navigation.navigate(type === 'whatsapp_qr' ? 'ChannelPairing' : 'ChannelForm', {
      channelId,
      type,
    });

  async function tryStoredCredentials() {
    const { data, error } = await reconnectChannel({ channelId });
    if (data?.status === 'connected') {
      showToast(t('connected'));
    } else if (error && isConnectionError(error)) {
      showError(error);
    } else {
      openCredentialsForm();
    }
  }

  const canReuseCredentials = status === 'error' && !CREDENTIAL_ERROR_CODES.includes(lastError);
  return {
    startReconnect: canReuseCredentials ? tryStoredCredentials : openCredentialsForm,
    isReconnecting: isLoading,
  };
}
