import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { AddHeader, EmptyState, PagedList, Screen, SkeletonCards } from '../../components';
import { useListCampaignsInfiniteQuery } from '../../redux/endpoints/campaigns';
import { CampaignCard } from './components/CampaignCard';

export function CampaignsScreen({ navigation }) {
  const { t } = useTranslation('campaigns');
  // A won deal changes a campaign's results without an event.
  const query = useListCampaignsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const openForm = () => navigation.navigate('CampaignForm');

  return (
    <Screen header={<AddHeader title={t('title')} addLabel={t('form.title')} onAdd={openForm} />}>
      <PagedList
        query={query}
        skeleton={<SkeletonCards height={128} />}
        empty={
          <EmptyState
            icon={Megaphone}
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={openForm}
          />
        }
        renderItem={({ item }) => (
          <CampaignCard
            campaign={item}
            onPress={() => navigation.navigate('CampaignDetail', { campaignId: item.id })}
          />
        )}
      />
    </Screen>
  );
}
