import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChannelIcon, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useChannels } from '../../../hooks/useSharedData';
import { listReachableChannels } from '../contactFields';
import { LinkedSection } from './LinkedSection';
import { StartConversationSheet } from './StartConversationSheet';

function ConversationLink({ conversation }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormat();
  const { id, channelType, subject, lastAuthor, lastSnippet, lastContentType } = conversation;
  const fallbackTitle = lastAuthor ? t(`common:contentTypes.${lastContentType}`) : t('start.title');
  return (
    <ListRow
      leading={<ChannelIcon type={channelType} size={28} />}
      title={subject || lastSnippet || fallbackTitle}
      value={formatRelativeTime(conversation.lastMessageAt)}
      chevron={false}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
    />
  );
}

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function LinkedConversations({ contact, query }) {
  const { t } = useTranslation('contacts');
  const channels = listReachableChannels(contact, useChannels());
  const [isStarting, setIsStarting] = useState(false);
  return (
    <>
      <LinkedSection
        title={t('detail.conversations')}
        addLabel={t('start.title')}
        query={query}
        emptyText={t('detail.noConversations')}
        renderItem={(item) => <ConversationLink key={item.id} conversation={item} />}
        onAdd={() => setIsStarting(true)}
      />
      {isStarting && (
        <StartConversationSheet
          contact={contact}
          channels={channels}
          onClose={() => setIsStarting(false)}
        />
      )}
    </>
  );
}
