import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import {
  AddHeader,
  Card,
  EmptyState,
  Icon,
  NoResultsState,
  QueryContent,
  Screen,
  SearchField,
  Text,
  useRefreshControl,
} from '../../components';
import { matchesSearch } from '../../format';
import { hasRole, useCurrentUser } from '../../hooks/useCurrentUser';
import { useListSavedRepliesQuery } from '../../redux/endpoints/savedReplies';
import { spacing } from '../../theme';
import { AttachmentGrid } from './components/AttachmentGrid';

function SavedReplyCard({ reply: { title, text, attachments }, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <View style={styles.heading}>
        <Text weight="semibold" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        {onPress && <Icon icon={Pencil} size={16} color="textMuted" />}
      </View>
      {text !== '' && (
        <Text variant="label" color="textSecondary" align="content" numberOfLines={3}>
          {text}
        </Text>
      )}
      <AttachmentGrid attachments={attachments} />
    </Card>
  );
}

function SavedReplyList({ replies, onRefresh, onEdit }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const refreshControl = useRefreshControl(onRefresh);
  const [searchText, setSearchText] = useState('');
  const canEdit = ({ createdBy }) => hasRole(user, 'manager') || createdBy === user?.id;

  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t('search.placeholder')}
        style={styles.card}
        onChangeText={setSearchText}
      />
      <FlatList
        data={replies.filter(({ title, text }) => matchesSearch(searchText, [title, text]))}
        renderItem={({ item }) => (
          <SavedReplyCard reply={item} onPress={canEdit(item) ? () => onEdit(item) : undefined} />
        )}
        ListEmptyComponent={NoResultsState}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

export function SavedRepliesScreen({ navigation }) {
  const { t } = useTranslation('settings');
  // The attachments' URLs expire, so a cached list is refreshed.
  const query = useListSavedRepliesQuery(undefined, { refetchOnMountOrArgChange: true });
  const openForm = (reply) => navigation.navigate('SavedReplyForm', { reply });

  return (
    <Screen
      header={
        <AddHeader
          title={t('savedReplies.title')}
          addLabel={t('savedReplies.add')}
          onAdd={openForm}
        />
      }
    >
      <QueryContent query={query}>
        {(replies) =>
          replies.length > 0 ? (
            <SavedReplyList replies={replies} onRefresh={query.refetch} onEdit={openForm} />
          ) : (
            <EmptyState
              icon={MessageSquareText}
              title={t('savedReplies.emptyTitle')}
              message={t('savedReplies.emptyMessage')}
              actionLabel={t('savedReplies.add')}
              onAction={openForm}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
