import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ErrorState, QueryContent, Screen, StackHeader } from '../../components';
import { useChannel } from '../../hooks/useSharedData';
import { useGetConversationQuery } from '../../redux/endpoints/conversations';
import { isErased } from '../../redux/erasedConversations';
import { Composer } from './components/composer/Composer';
import { ConversationHeader } from './components/header/ConversationHeader';
import { Overlay } from './components/Overlay';
import { Timeline } from './components/timeline/Timeline';
import { TimelineSkeleton } from './components/timeline/TimelineSkeleton';
import { useMarkRead } from './hooks/useMarkRead';
import { ThreadContext } from './ThreadContext';

function Thread({ conversation }) {
  const { id: conversationId, channelId, contactName, pendingDraftId } = conversation;
  const hasTemplates = useChannel(channelId)?.capabilities.hasTemplates ?? false;
  const [overlay, setOverlay] = useState(null);
  const thread = useMemo(
    () => ({
      conversationId,
      contactName,
      hasTemplates,
      openOverlay: (name, props) => setOverlay({ name, props }),
    }),
    [contactName, conversationId, hasTemplates],
  );
  useMarkRead(conversation);

  // The keyboard overlap is measured from the parent, so the view is a direct child of the screen.
  return (
    <ThreadContext value={thread}>
      <Screen header={<ConversationHeader conversation={conversation} />}>
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <Timeline pendingDraftId={pendingDraftId} />
          <Composer conversation={conversation} />
        </KeyboardAvoidingView>
        {overlay && (
          <Overlay {...overlay} conversation={conversation} onClose={() => setOverlay(null)} />
        )}
      </Screen>
    </ThreadContext>
  );
}

export function ConversationScreen({ route }) {
  const query = useGetConversationQuery(route.params.conversationId);
  const conversation = query.currentData;
  const wasErased = isErased(conversation, query.error);
  if (conversation && !wasErased) {
    return <Thread key={conversation.id} conversation={conversation} />;
  }
  return (
    <Screen header={<StackHeader />}>
      {wasErased ? (
        <ErrorState error={{ code: 'not_found' }} />
      ) : (
        <QueryContent query={query} skeleton={<TimelineSkeleton />} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
