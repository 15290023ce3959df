import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../../components';
import { useServices } from '../../../../services/ServicesContext';

export function MicrophoneSheet({ onClose }) {
  const { t } = useTranslation('conversation');
  const { linking } = useServices();

  function openSettings() {
    onClose();
    linking.openSettings();
  }

  return (
    <ConfirmSheet
      visible
      title={t('voice.deniedTitle')}
      message={t('voice.deniedMessage')}
      confirmLabel={t('voice.openSettings')}
      onConfirm={openSettings}
      onClose={onClose}
    />
  );
}
