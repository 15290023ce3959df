import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useCurrentUser } from '../../../hooks/useCurrentUser';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useNow } from '../../../hooks/useNow';
import { useRealtimeEvent } from '../../../hooks/useRealtimeEvent';
import { getInputText, selectComposition } from '../../../redux/composerSlice';
import { useReportPresenceMutation } from '../../../redux/endpoints/messages';
import { useIsViewing } from './useIsViewing';

const REPORT_INTERVAL_MS = 20_000;
const PRESENCE_TIMEOUT_MS = 30_000;
const TYPING_TIMEOUT_MS = 5000;
const EXPIRY_CHECK_INTERVAL_MS = 5000;

/** Reports the user's presence at intervals, and returns a function that reports it at once. */
function useOwnPresence(conversationId) {
  const isViewing = useIsViewing();
  const [reportPresence] = useReportPresenceMutation();
  const text = useSelector((state) => getInputText(selectComposition(state, conversationId)));
  const debouncedText = useDebouncedValue(text, TYPING_TIMEOUT_MS);
  const state = text !== '' && text !== debouncedText ? 'typing' : 'viewing';

  useEffect(() => {
    if (isViewing) {
      const reportState = () => reportPresence({ conversationId, state });
      reportState();
      const timer = setInterval(reportState, REPORT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [conversationId, isViewing, reportPresence, state]);

  useEffect(() => {
    if (isViewing) {
      return () => void reportPresence({ conversationId, state: 'left' });
    }
  }, [conversationId, isViewing, reportPresence]);

  return () => isViewing && reportPresence({ conversationId, state });
}

/** @returns {{userId: string, state: 'viewing' | 'typing'}[]} The teammates in the conversation. */
export function usePresence(conversationId) {
  const ownId = useCurrentUser()?.id;
  const reportOwnPresence = useOwnPresence(conversationId);
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  const [presences, setPresences] = useState({});
  const teammates = Object.values(presences).filter(
    ({ state, receivedAt }) => state !== 'left' && now - receivedAt < PRESENCE_TIMEOUT_MS,
  );

  useRealtimeEvent('presence.updated', ({ presence }) => {
    if (presence.conversationId !== conversationId || presence.userId === ownId) {
      return;
    }
    // The server stores no presence, so a teammate who has just arrived does not know of this user.
    if (presence.state !== 'left' && !teammates.some(({ userId }) => userId === presence.userId)) {
      reportOwnPresence();
    }
    const entry = { ...presence, receivedAt: Date.now() };
    setPresences((previous) => ({ ...previous, [presence.userId]: entry }));
  });

  return teammates;
}
