import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import {
  useAssignConversationMutation,
  useMarkConversationReadMutation,
} from '../../../redux/endpoints/conversations';

/** The handlers of an inbox row, each taking the conversation. The object is referentially stable. */
export function useRowActions(confirmDelete) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const reportResult = useMutationFeedback();
  const [assignConversation] = useAssignConversationMutation();
  const [markConversationRead] = useMarkConversationReadMutation();

  return useMemo(
    () => ({
      open: ({ id }) => navigation.navigate('Conversation', { conversationId: id }),
      assign: ({ id }) =>
        reportResult(
          assignConversation({ conversationId: id, assigneeId: userId }),
          t('assignedToYou'),
        ),
      markRead: ({ id }) => reportResult(markConversationRead({ conversationId: id })),
      delete: confirmDelete,
    }),
    [assignConversation, confirmDelete, markConversationRead, navigation, reportResult, t, userId],
  );
}
