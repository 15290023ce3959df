import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

/** Returns `openUrl(url)`, which tells the user when no app on the phone takes the URL. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useServices();
  const { showToast } = useToast();
  return (url) => linking.openUrl(url).catch(() => showToast(t('openFailed'), 'error'));
}
