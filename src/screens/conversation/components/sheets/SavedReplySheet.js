import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import {
  Badge,
  Divider,
  EmptyState,
  ListRow,
  NoResultsState,
  QueryContent,
  SearchSheet,
} from '../../../../components';
import { matchesSearch } from '../../../../format';
import { useFormat } from '../../../../hooks/useFormat';
import { useToast } from '../../../../hooks/useToast';
import { attachmentsAdded, selectComposition, textChanged } from '../../../../redux/composerSlice';
import { MAX_FILE_COUNT } from '../../../../redux/endpoints/files';
import { useListSavedRepliesQuery } from '../../../../redux/endpoints/savedReplies';
import { fillContactName } from '../../messageText';

function SavedReplyList({ replies, onSelect }) {
  const { formatNumber } = useFormat();
  const renderReply = ({ item: reply }) => (
    <ListRow
      title={reply.title}
      subtitle={reply.text}
      chevron={false}
      trailing={
        reply.attachments.length > 0 && (
          <Badge icon={Paperclip} label={formatNumber(reply.attachments.length)} />
        )
      }
      onPress={() => onSelect(reply)}
    />
  );
  return (
    <FlatList
      data={replies}
      renderItem={renderReply}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoResultsState}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/**
 * Adds a saved reply's text and files to the composer, where the user can still change them.
 *
 * @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props
 */
export function SavedReplySheet({ conversation: { id: conversationId, contactName }, onClose }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const query = useListSavedRepliesQuery();
  const composition = useSelector((state) => selectComposition(state, conversationId));

  function insertReply(reply) {
    const attachedIds = composition.attachments.map(({ fileId }) => fileId);
    const attachments = reply.attachments.filter(({ fileId }) => !attachedIds.includes(fileId));
    if (attachedIds.length + attachments.length > MAX_FILE_COUNT) {
      showToast(t('attach.tooMany', { limit: MAX_FILE_COUNT }), 'error');
      return;
    }
    const text = [composition.text, reply.text].filter(Boolean).join('\n');
    dispatch(textChanged({ conversationId, text }));
    dispatch(attachmentsAdded({ conversationId, attachments }));
    onClose();
  }

  function openReplyForm() {
    onClose();
    navigation.navigate('SavedReplyForm');
  }

  function renderReplies(replies, searchText) {
    if (replies.length === 0) {
      return (
        <EmptyState
          icon={Zap}
          title={t('savedReplies.empty')}
          actionLabel={t('savedReplies.add')}
          onAction={openReplyForm}
        />
      );
    }
    const matches = replies
      .map((reply) => ({ ...reply, text: fillContactName(reply.text, contactName) }))
      .filter(({ title, text }) => matchesSearch(searchText, [title, text]));
    return <SavedReplyList replies={matches} onSelect={insertReply} />;
  }

  return (
    <SearchSheet visible title={t('savedReplies.title')} onClose={onClose}>
      {(searchText) => (
        <QueryContent query={query}>{(replies) => renderReplies(replies, searchText)}</QueryContent>
      )}
    </SearchSheet>
  );
}
