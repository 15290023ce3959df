import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../api/apiError';
import { getErrorMessage } from '../i18n/errorMessage';
import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionError(error) ? CloudOff : TriangleAlert}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      actionLabel={t('actions.retry')}
      onAction={onRetry}
    />
  );
}
