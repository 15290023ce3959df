import Megaphone from 'lucide-react-native/icons/megaphone';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  IconButton,
  PagedList,
  Screen,
  SkeletonCards,
  StackHeader,
} from '../../components';
import { useListCampaignsInfiniteQuery } from '../../redux/endpoints/campaigns';
import { CampaignCard } from './components/CampaignCard';

export function CampaignsScreen({ navigation }) {
  const { t } = useTranslation('campaigns');
  // A won deal changes a campaign's results without an event.
  const query = useListCampaignsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });
  const openForm = () => navigation.navigate('CampaignForm');
  const addButton = (
    <IconButton icon={Plus} color="accent" label={t('form.title')} onPress={openForm} />
  );
  return (
    <Screen header={<StackHeader title={t('title')} actions={addButton} />}>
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
