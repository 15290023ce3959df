import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';

/** Returns `openUrl(url)`, which tells the user when no app on the phone takes the URL. */
export function useOpenUrl() {
  const { t } = useTranslation('conversation');
  const { linking } = useServices();
  const { showToast } = useToast();
  return (url) => linking.openUrl(url).catch(() => showToast(t('bubble.openFailed'), 'error'));
}
