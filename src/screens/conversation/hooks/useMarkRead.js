import { useEffect, useEffectEvent } from 'react';

import { useMarkConversationReadMutation } from '../../../redux/endpoints/conversations';
import { useIsViewing } from './useIsViewing';

/** @param {import('../../../api/schema').components['schemas']['Conversation']} conversation */
export function useMarkRead({ id: conversationId, unreadCount, updatedAt }) {
  const isViewing = useIsViewing();
  const [markConversationRead] = useMarkConversationReadMutation();
  // `unreadCount` is no dependency: a failed request restores it, which would start a request loop.
  const markUnreadAsRead = useEffectEvent(() => {
    if (unreadCount > 0) {
      markConversationRead({ conversationId });
    }
  });
  useEffect(() => {
    if (isViewing) {
      markUnreadAsRead();
    }
  }, [isViewing, updatedAt]);
}
