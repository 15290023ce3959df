import { useTranslation } from 'react-i18next';

import { TabHeader } from '../../../components';
import { useConversationCounts } from '../../../hooks/useConversationCounts';
import { useFormat } from '../../../hooks/useFormat';
import { useOrganization } from '../../../hooks/useSharedData';

export function InboxHeader() {
  const { t } = useTranslation('inbox');
  const { formatCount, joinParts } = useFormat();
  const organization = useOrganization();
  const { unread, awaitingApproval } = useConversationCounts();
  const summary = joinParts([
    unread > 0 && t('summary.unread', { total: formatCount(unread) }),
    awaitingApproval > 0 && t('summary.awaitingApproval', { total: formatCount(awaitingApproval) }),
  ]);
  return <TabHeader title={t('title')} subtitle={summary || organization?.name} />;
}
