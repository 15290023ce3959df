import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmSheet } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import {
  restoreRequested,
  useDeleteConversationMutation,
} from '../../../redux/endpoints/conversations';
import { showToast } from '../../../redux/toastSlice';

/**
 * Visible while `conversation` is set.
 *
 * @param {{conversation: import('../../../api/schema').components['schemas']['Conversation']}} props
 */
export function DeleteConversationSheet({ conversation, onClose, onDeleted }) {
  const { t } = useTranslation('inbox');
  const dispatch = useDispatch();
  const reportResult = useMutationFeedback();
  const [deleteConversation, { isLoading }] = useDeleteConversationMutation();

  async function handleConfirm() {
    const isDeleted = await reportResult(deleteConversation({ conversationId: conversation.id }));
    onClose();
    if (isDeleted) {
      dispatch(showToast(t('delete.done'), 'success', restoreRequested(conversation.id)));
      onDeleted?.();
    }
  }

  return (
    <ConfirmSheet
      visible={Boolean(conversation)}
      title={t('delete.title')}
      message={t('delete.message', { name: conversation?.contactName })}
      confirmLabel={t('delete.confirm')}
      destructive
      loading={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
