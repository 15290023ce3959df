import Plug from 'lucide-react-native/icons/plug';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ChannelIcon,
  EmptyState,
  OptionSheet,
  QueryContent,
  Screen,
  ScrollContent,
} from '../../components';
import { useListChannelsQuery } from '../../redux/endpoints/shared';
import { CHANNEL_TYPES } from './channelCredentials';
import { AddHeader } from './components/AddHeader';
import { ChannelCard } from './components/ChannelCard';

export function ChannelsScreen({ navigation }) {
  const { t } = useTranslation('channels');
  // A channel that arrived in an event lacks its webhook address.
  const query = useListChannelsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isChoosingType, setIsChoosingType] = useState(false);
  const chooseType = () => setIsChoosingType(true);
  const typeOptions = CHANNEL_TYPES.map((type) => ({
    value: type,
    label: t(`common:channelTypes.${type}`),
    subtitle: t(`descriptions.${type}`),
    leading: <ChannelIcon type={type} size={40} />,
  }));

  return (
    <Screen header={<AddHeader title={t('title')} addLabel={t('add')} onAdd={chooseType} />}>
      <QueryContent query={query}>
        {(channels) => (
          <ScrollContent onRefresh={query.refetch}>
            {channels.map((channel) => (
              <ChannelCard key={channel.id} channel={channel} />
            ))}
            {channels.length === 0 && (
              <EmptyState
                icon={Plug}
                title={t('emptyTitle')}
                message={t('emptyMessage')}
                actionLabel={t('add')}
                onAction={chooseType}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      <OptionSheet
        visible={isChoosingType}
        title={t('add')}
        options={typeOptions}
        onSelect={(type) => navigation.navigate('ChannelForm', { type })}
        onClose={() => setIsChoosingType(false)}
      />
    </Screen>
  );
}
