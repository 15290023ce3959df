import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  EmptyState,
  ListCard,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
} from '../../components';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { useGetConversationQuery } from '../../redux/endpoints/conversations';
import { useListAiEventsInfiniteQuery } from '../../redux/endpoints/reports';
import { spacing } from '../../theme';
import { AiEventRow } from './components/AiEventRow';

const renderEvent = ({ item }) => <AiEventRow event={item} />;

function ConversationLink({ conversation: { contactName, channelType, deleted }, onPress }) {
  const { t } = useTranslation('reports');
  return (
    <ListCard style={styles.link}>
      <ListRow
        leading={<Avatar name={contactName} channelType={channelType} size={40} />}
        title={contactName || t(`common:channelTypes.${channelType}`)}
        subtitle={deleted ? t('activity.deleted') : t('activity.open')}
        onPress={deleted ? undefined : onPress}
      />
    </ListCard>
  );
}

export function AiActivityScreen({ navigation, route }) {
  const { conversationId } = route.params;
  const { t } = useTranslation('reports');
  const { currentData: conversation } = useGetConversationQuery(conversationId);
  const query = useListAiEventsInfiniteQuery(conversationId, { refetchOnMountOrArgChange: true });
  const openConversation = () =>
    navigation.navigate('Conversation', { conversationId }, { pop: true });

  useRealtimeEvent('conversation.updated', (event) => {
    if (event.conversation.id === conversationId) {
      query.refetch();
    }
  });

  return (
    <Screen header={<StackHeader title={t('activity.title')} />}>
      <PagedList
        query={query}
        renderItem={renderEvent}
        header={
          conversation && (
            <ConversationLink conversation={conversation} onPress={openConversation} />
          )
        }
        empty={
          <EmptyState
            icon={Sparkles}
            title={t('activity.emptyTitle')}
            message={t('activity.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  link: { marginHorizontal: spacing.gutter, marginTop: spacing.xs, marginBottom: spacing.xl },
});
