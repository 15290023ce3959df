import { useNavigation } from '@react-navigation/native';
import BookPlus from 'lucide-react-native/icons/book-plus';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Reply from 'lucide-react-native/icons/reply';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SpellCheck from 'lucide-react-native/icons/spell-check';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useHasRole } from '../../../hooks/useCurrentUser';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useToast } from '../../../hooks/useToast';
import { replyStarted, revisionStarted } from '../../../redux/composerSlice';
import { useMatchKnowledgeMutation } from '../../../redux/endpoints/knowledge';
import { useMarkReplyWrongMutation } from '../../../redux/endpoints/messages';
import { useServices } from '../../../services/ServicesContext';
import { buildInitialValues } from '../../shared/entryValues';
import { allowsAction, toQuote } from '../messageRules';
import { useThread } from '../ThreadContext';
import { findQuestion } from '../timelineItems';
import { useRetry } from './useRetry';

function useSaveAsKnowledge(message, items) {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const [matchKnowledge] = useMatchKnowledgeMutation();

  return async () => {
    // Only the server detects languages, and the reply need not be in the app's.
    const { data: match } = await matchKnowledge(message.text);
    const question = findQuestion(items, message);
    const initialValues = {
      ...buildInitialValues([question]),
      answers: { [match?.language ?? i18n.language]: message.text },
    };
    navigation.navigate('KnowledgeEntry', { initialValues });
  };
}

/**
 * The rows of a message's action sheet: `{type, onPress}` and the props of a ListRow.
 *
 * @param {import('../../../api/schema').components['schemas']['Message']} message
 */
export function useMessageActions(message, items, now) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { clipboard } = useServices();
  const { conversationId, openOverlay } = useThread();
  const { showToast } = useToast();
  const reportResult = useMutationFeedback();
  const isOffline = !useIsOnline();
  const isManager = useHasRole('manager');
  const retryMessage = useRetry(message);
  const saveAsKnowledge = useSaveAsKnowledge(message, items);
  const [markReplyWrong] = useMarkReplyWrongMutation();
  const { text, direction, isUnsent } = message;
  const quote = toQuote(message);

  const startReply = () => dispatch(replyStarted({ conversationId, replyTo: quote }));
  const startRevision = (type) =>
    dispatch(revisionStarted({ conversationId, revision: { type, source: quote, text } }));
  const copyText = () => clipboard.copyText(text).then(() => showToast(t('common:copied')));
  const markWrong = () => reportResult(markReplyWrong(message.id), t('bubble.markedWrong'));
  const disabled = isOffline && !isUnsent;
  const deletion = {
    icon: Trash,
    destructive: true,
    disabled,
    onPress: () => openOverlay('deleteMessage', { message }),
  };

  const localRules = {
    copy: text !== '',
    save_as_knowledge: isManager && text !== '' && direction === 'out' && !isUnsent,
  };
  return [
    { type: 'retry', icon: RotateCw, disabled, onPress: retryMessage },
    { type: 'reply', icon: Reply, mirrored: true, onPress: startReply },
    { type: 'copy', icon: Copy, onPress: copyText },
    { type: 'edit', icon: Pencil, disabled, onPress: () => startRevision('edit') },
    { type: 'correct', icon: SpellCheck, onPress: () => startRevision('correct') },
    { type: 'save_as_knowledge', icon: BookPlus, disabled, onPress: saveAsKnowledge },
    { type: 'mark_wrong', icon: ThumbsDown, disabled, onPress: markWrong },
    { type: 'delete', ...deletion },
    { type: 'remove', ...deletion },
  ].filter(({ type }) => localRules[type] ?? allowsAction(message, type, now));
}
