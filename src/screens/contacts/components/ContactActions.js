import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useChannels } from '../../../hooks/useSharedData';
import { spacing } from '../../../theme';
import { listReachableChannels } from '../contactFields';
import { StartConversationSheet } from './StartConversationSheet';

const buildMailUrl = (address) => `mailto:${address.split('@').map(encodeURIComponent).join('@')}`;

/** @param {{contact: import('../../../api/schema').components['schemas']['Contact']}} props */
export function ContactActions({ contact, conversationsQuery }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const channels = listReachableChannels(contact, useChannels());
  const [offeredChannels, setOfferedChannels] = useState(null);

  function openChat() {
    const latestConversation = conversationsQuery.currentData?.pages[0].items[0];
    if (latestConversation) {
      navigation.navigate('Conversation', { conversationId: latestConversation.id });
    } else {
      setOfferedChannels(channels);
    }
  }

  // A connected mailbox comes before the phone's mail app, so that the team sees the thread.
  function writeEmail() {
    const mailboxes = channels.filter(({ type }) => type === 'email');
    if (mailboxes.length > 0) {
      setOfferedChannels(mailboxes);
    } else {
      openUrl(buildMailUrl(contact.email));
    }
  }

  const buttonProps = { compact: true, variant: 'tonal', style: styles.action };
  return (
    <View style={styles.actions}>
      <Button
        {...buttonProps}
        icon={MessageSquare}
        label={t('actions.chat')}
        disabled={conversationsQuery.isLoading}
        onPress={openChat}
      />
      <Button
        {...buttonProps}
        icon={Phone}
        label={t('actions.call')}
        disabled={!contact.phone}
        onPress={() => openUrl(`tel:${contact.phone}`)}
      />
      <Button
        {...buttonProps}
        icon={Mail}
        label={t('actions.email')}
        disabled={!contact.email}
        onPress={writeEmail}
      />
      {offeredChannels && (
        <StartConversationSheet
          contact={contact}
          channels={offeredChannels}
          onClose={() => setOfferedChannels(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, minWidth: '30%' },
});
