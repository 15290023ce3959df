import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useToast } from '../../../hooks/useToast';
import { useDeleteConversationMutation } from '../../../redux/endpoints/conversations';

/** Visible while `conversation` is set. */
export function DeleteConversationSheet({ conversation, onClose, onDeleted }) {
  const { t } = useTranslation('inbox');
  const { showToast, showError } = useToast();
  const [deleteConversation, { isLoading }] = useDeleteConversationMutation();

  async function handleConfirm() {
    const { error } = await deleteConversation({ conversationId: conversation.id });
    onClose();
    if (error) {
      showError(error);
    } else {
      showToast(t('delete.done'));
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
