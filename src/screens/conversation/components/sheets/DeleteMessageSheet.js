import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ConfirmSheet } from '../../../../components';
import { useToast } from '../../../../hooks/useToast';
import { useDeleteMessageMutation } from '../../../../redux/endpoints/messages';
import { itemRemoved } from '../../../../redux/outbox';
import { allowsAction } from '../../messageRules';

/**
 * Deletes a sent message on its platform, or removes an unsent one.
 *
 * @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props
 */
export function DeleteMessageSheet({ message, onClose }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const [deleteMessage, { isLoading }] = useDeleteMessageMutation();
  const action = allowsAction(message, 'remove') ? 'remove' : 'delete';

  async function handleConfirm() {
    if (message.isUnsent) {
      dispatch(itemRemoved({ clientId: message.clientId }));
    } else {
      await deleteMessage(message.id).unwrap().catch(showError);
    }
    onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={t(`confirmTitles.${action}`)}
      message={t(`confirmMessages.${action}`)}
      confirmLabel={t(`actions.${action}`)}
      destructive
      loading={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
