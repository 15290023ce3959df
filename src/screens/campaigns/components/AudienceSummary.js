import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '../../../components';
import { useChannel } from '../../../hooks/useSharedData';
import { useAudienceLabels } from '../hooks/useAudienceLabels';

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function AudienceSummary({ campaign }) {
  const { t } = useTranslation('campaigns');
  const channel = useChannel(campaign.channelId);
  const getLabels = useAudienceLabels();
  const filters = Object.entries(getLabels(campaign.audience)).filter(([, label]) => label);
  return (
    <ListCard>
      <ListRow
        icon={Users}
        title={t('recipientCount', { count: campaign.recipientCount })}
        value={channel?.label}
      />
      {filters.map(([filter, label]) => (
        <ListRow key={filter} title={t(`audience.filters.${filter}`)} subtitle={label} />
      ))}
    </ListCard>
  );
}
