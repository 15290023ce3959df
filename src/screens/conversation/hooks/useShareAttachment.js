import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';

/** `shareAttachment(attachment)` downloads the file and opens the system's share sheet. */
export function useShareAttachment() {
  const { t } = useTranslation('conversation');
  const { files } = useServices();
  const { showToast } = useToast();
  const [isSharing, setIsSharing] = useState(false);

  async function shareAttachment({ kind, mime, name, url }) {
    setIsSharing(true);
    await files
      .shareUrl({ url, mime, name: name || `${kind}.${mime.split('/')[1]}` })
      .catch(() => showToast(t('bubble.downloadFailed'), 'error'));
    setIsSharing(false);
  }
  return { shareAttachment, isSharing };
}
