import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AddHeader,
  ChannelIcon,
  ListCard,
  ListRow,
  OptionSheet,
  QueryContent,
  Screen,
  ScrollContent,
  Text,
} from '../../components';
import { useListChannelsQuery } from '../../redux/endpoints/shared';
import { CHANNEL_TYPES } from './channelCredentials';
import { ChannelCard } from './components/ChannelCard';

function FirstChannelChoice({ options, onSelect }) {
  const { t } = useTranslation('channels');
  return (
    <>
      <Text role="heading" variant="heading">
        {t('add')}
      </Text>
      <Text color="textMuted">{t('emptyMessage')}</Text>
      <ListCard>
        {options.map(({ value, label, ...rowProps }) => (
          <ListRow key={value} {...rowProps} title={label} onPress={() => onSelect(value)} />
        ))}
      </ListCard>
    </>
  );
}

export function ChannelsScreen({ navigation }) {
  const { t } = useTranslation('channels');
  // A channel that arrived in an event lacks its webhook address.
  const query = useListChannelsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [isChoosingType, setIsChoosingType] = useState(false);
  const chooseType = () => setIsChoosingType(true);
  const openForm = (type) => navigation.navigate('ChannelForm', { type });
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
              <FirstChannelChoice options={typeOptions} onSelect={openForm} />
            )}
          </ScrollContent>
        )}
      </QueryContent>
      <OptionSheet
        visible={isChoosingType}
        title={t('add')}
        options={typeOptions}
        onSelect={openForm}
        onClose={() => setIsChoosingType(false)}
      />
    </Screen>
  );
}
