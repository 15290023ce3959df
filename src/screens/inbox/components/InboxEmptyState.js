import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChannelIcon, EmptyState, NoResultsState } from '../../../components';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useChannels } from '../../../hooks/useSharedData';
import { spacing } from '../../../theme';

const CHANNEL_TYPES = ['whatsapp_qr', 'instagram', 'messenger', 'telegram', 'email'];

function NoConversationsState() {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const isConnected = useChannels().some(({ status }) => status === 'connected');
  if (isConnected) {
    return <EmptyState icon={Inbox} title={t('empty.title')} message={t('empty.connected')} />;
  }
  return (
    <EmptyState
      icon={Inbox}
      title={t('empty.title')}
      message={t('empty.message')}
      actionLabel={t('empty.action')}
      onAction={isAdmin ? () => navigation.navigate('Channels') : undefined}
    >
      <View style={styles.channels}>
        {CHANNEL_TYPES.map((type) => (
          <ChannelIcon key={type} type={type} />
        ))}
      </View>
    </EmptyState>
  );
}

export function InboxEmptyState({ listArgs: { filter, channelId, q }, onShowAll }) {
  const { t } = useTranslation('inbox');
  if (q) {
    return <NoResultsState />;
  }
  if (filter === 'all' && !channelId) {
    return <NoConversationsState />;
  }
  return (
    <EmptyState
      icon={channelId ? Inbox : CheckCheck}
      title={t(`emptyFilter.${channelId ? 'channel' : filter}`)}
      actionLabel={t('showAll')}
      onAction={onShowAll}
    />
  );
}

const styles = StyleSheet.create({
  channels: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
});
