import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent, Screen, StackHeader } from '../../components';
import { useHasRole } from '../../hooks/useCurrentUser';
import { useListChannelsQuery } from '../../redux/endpoints/shared';
import { CampaignForm } from './components/CampaignForm';

export function CampaignFormScreen({ navigation }) {
  const { t } = useTranslation('campaigns');
  const isAdmin = useHasRole('admin');
  const query = useListChannelsQuery();
  const channels = query.currentData?.filter(({ capabilities }) => capabilities.canRunCampaigns);

  if (channels?.length > 0) {
    return (
      <CampaignForm
        channels={channels}
        onCreated={({ id }) => navigation.replace('CampaignDetail', { campaignId: id })}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={t('form.title')} />}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            icon={Unplug}
            title={t('noChannel.title')}
            message={t('noChannel.message')}
            actionLabel={t('noChannel.action')}
            onAction={isAdmin ? () => navigation.navigate('Channels') : undefined}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
