import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useDeleteConversationMutation } from '../../../redux/endpoints/conversations';

/**
 * Visible while `conversation` is set.
 *
 * @param {{conversation: import('../../../api/schema').components['schemas']['Conversation']}} props
 */
export function DeleteConversationSheet({ conversation, onClose, onDeleted }) {
  const { t } = useTranslation('inbox');
  const reportResult = useMutationFeedback();
  const [deleteConversation, { isLoading }] = useDeleteConversationMutation();

  async function handleConfirm() {
    const request = deleteConversation({ conversationId: conversation.id });
    const isDeleted = await reportResult(request, t('delete.done'));
    onClose();
    if (isDeleted) {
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
