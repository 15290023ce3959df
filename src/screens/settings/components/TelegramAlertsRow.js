import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, ListRow, Text } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useToast } from '../../../hooks/useToast';
import {
  useCreateTelegramLinkMutation,
  useDeleteTelegramLinkMutation,
} from '../../../redux/endpoints/telegramLink';
import { useServices } from '../../../services/ServicesContext';

export function TelegramAlertsRow({ isLinked }) {
  const { t } = useTranslation('settings');
  const { linking } = useServices();
  const { showError } = useToast();
  const reportResult = useMutationFeedback();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [createLink, creation] = useCreateTelegramLinkMutation();
  const [deleteLink, deletion] = useDeleteTelegramLinkMutation();

  async function openTelegram() {
    try {
      const { url } = await createLink().unwrap();
      await linking.openUrl(url);
    } catch (error) {
      showError(error);
    }
  }

  const stopAlerts = () => reportResult(deleteLink(), t('telegram.stopped'));

  return (
    <>
      <ListRow
        icon={Send}
        mirrored
        title={t('telegram.title')}
        value={isLinked ? t('on') : t('off')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        visible={isSheetVisible}
        title={t('telegram.title')}
        message={t('telegram.description')}
        confirmLabel={isLinked ? t('telegram.stop') : t('telegram.open')}
        destructive={isLinked}
        loading={creation.isLoading || deletion.isLoading}
        onConfirm={isLinked ? stopAlerts : openTelegram}
        onClose={() => setIsSheetVisible(false)}
      >
        {!isLinked && <Text color="textSecondary">{t('telegram.instruction')}</Text>}
      </ConfirmSheet>
    </>
  );
}
