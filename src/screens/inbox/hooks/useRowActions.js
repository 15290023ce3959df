import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useToast } from '../../../hooks/useToast';
import {
  useAssignConversationMutation,
  useMarkConversationReadMutation,
} from '../../../redux/endpoints/conversations';

/** The handlers of an inbox row, each taking the conversation. The object is referentially stable. */
export function useRowActions(confirmDelete) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const { showToast, showError } = useToast();
  const [assignConversation] = useAssignConversationMutation();
  const [markConversationRead] = useMarkConversationReadMutation();

  return useMemo(
    () => ({
      open: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
      assign: ({ id }) =>
        assignConversation({ conversationId: id, assigneeId: userId })
          .unwrap()
          .then(() => showToast(t('assignedToYou')), showError),
      markRead: ({ id }) => markConversationRead({ conversationId: id }).unwrap().catch(showError),
      delete: confirmDelete,
    }),
    [
      assignConversation,
      confirmDelete,
      markConversationRead,
      navigation,
      showError,
      showToast,
      t,
      userId,
    ],
  );
}
