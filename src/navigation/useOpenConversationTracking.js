import { useNavigationState } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { openConversationChanged } from '../redux/notificationsSlice';

function getOpenConversationId({ routes, index }) {
  const { name, params } = routes[index];
  return name === 'Conversation' ? params.conversationId : null;
}

/** Tells the store which conversation is on screen, so that it gets no notification banner. */
export function useOpenConversationTracking() {
  const dispatch = useDispatch();
  const conversationId = useNavigationState(getOpenConversationId);
  useEffect(() => {
    dispatch(openConversationChanged(conversationId));
  }, [conversationId, dispatch]);
}
