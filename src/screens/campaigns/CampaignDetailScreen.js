import { useTranslation } from 'react-i18next';

import { QueryContent, Screen, ScrollContent, SectionTitle, StackHeader } from '../../components';
import { useGetCampaignQuery } from '../../redux/endpoints/campaigns';
import { AudienceSummary } from './components/AudienceSummary';
import { CancelButton } from './components/CancelButton';
import { MessageSample } from './components/MessageSample';
import { ProgressCard } from './components/ProgressCard';
import { ResultsCard } from './components/ResultsCard';
import { isUnfinished } from './hooks/useCampaignState';

export function CampaignDetailScreen({ route }) {
  const { t } = useTranslation('campaigns');
  const query = useGetCampaignQuery(route.params.campaignId, { refetchOnMountOrArgChange: true });
  return (
    <Screen header={<StackHeader title={t('detailTitle')} />}>
      <QueryContent query={query}>
        {(campaign) => (
          <ScrollContent onRefresh={query.refetch}>
            <ProgressCard campaign={campaign} />
            {campaign.sentCount > 0 && <ResultsCard campaign={campaign} />}
            <SectionTitle title={t('message.title')} />
            <MessageSample subject={campaign.subject} text={campaign.text} />
            <SectionTitle title={t('audience.title')} />
            <AudienceSummary campaign={campaign} />
            {isUnfinished(campaign) && <CancelButton campaignId={campaign.id} />}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
