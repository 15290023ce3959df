import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  EmptyState,
  ListRow,
  PagedList,
  Screen,
  StackHeader,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useListAiConversationsInfiniteQuery } from '../../redux/endpoints/reports';
import { colors, spacing } from '../../theme';
import { getReplySegments } from './aiCounts';
import { useRangeLabel } from './hooks/useRangeLabel';

function AiConversationRow({
  conversation: { contactName, channelType, counts, lastEventAt },
  onPress,
}) {
  const { t } = useTranslation('reports');
  const { formatNumber, formatRelativeTime, joinParts } = useFormat();
  const parts = [
    ...getReplySegments(counts, t),
    { label: t('ai.drafted'), value: counts.draftedCount },
    { label: t('ai.savedToCrm'), value: counts.crmUpdateCount },
  ].map(({ label, value }) => value > 0 && `${formatNumber(value)}\u00A0${label}`);
  return (
    <ListRow
      leading={<Avatar name={contactName} channelType={channelType} />}
      title={contactName || t(`common:channelTypes.${channelType}`)}
      subtitle={joinParts(parts)}
      value={formatRelativeTime(lastEventAt)}
      chevron={false}
      style={styles.row}
      onPress={onPress}
    />
  );
}

/** The route's params are a range: `{from, to}`. */
export function AiConversationsScreen({ navigation, route: { params: range } }) {
  const { t } = useTranslation('reports');
  const query = useListAiConversationsInfiniteQuery(range, { refetchOnMountOrArgChange: true });
  const renderRow = ({ item }) => (
    <AiConversationRow
      conversation={item}
      onPress={() => navigation.navigate('AiActivity', { conversationId: item.conversationId })}
    />
  );
  return (
    <Screen header={<StackHeader title={t('ai.conversations')} />}>
      <Text variant="label" color="textMuted" align="center" style={styles.range}>
        {useRangeLabel(range)}
      </Text>
      <PagedList
        query={query}
        renderItem={renderRow}
        empty={
          <EmptyState icon={Sparkles} title={t('activity.emptyTitle')} message={t('ai.empty')} />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  range: { paddingBottom: spacing.sm },
  row: {
    minHeight: 72,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
});
