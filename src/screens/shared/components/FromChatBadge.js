import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components';

/** Marks what the AI took from a conversation. */
export function FromChatBadge() {
  const { t } = useTranslation('contacts');
  return <Badge tone="ai" icon={Sparkles} label={t('fromChat')} />;
}
