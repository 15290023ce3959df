import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { Avatar, ChannelIcon, ListCard, ListRow } from '../../../components';
import { useToast } from '../../../hooks/useToast';
import { useServices } from '../../../services/ServicesContext';

// An ad's URL comes from a webhook, so it may open a web page and nothing else.
const WEB_URL_PATTERN = /^https?:\/\//i;

/** Where a deal came from: its contact, its channel or conversation, and its ad. */
export function DealLinks({
  deal: { contactId, contactName, conversationId, sourceChannelType, ad },
}) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const { linking } = useServices();
  const { showError } = useToast();
  const openConversation = () => navigation.navigate('Conversation', { conversationId });
  const openAd = () => linking.openUrl(ad.url).catch(showError);
  return (
    <ListCard>
      <ListRow
        leading={<Avatar name={contactName} size={32} />}
        title={contactName}
        subtitle={t('contacts:detail.title')}
        onPress={() => navigation.navigate('ContactDetail', { contactId })}
      />
      {sourceChannelType && (
        <ListRow
          leading={<ChannelIcon type={sourceChannelType} />}
          title={t(`common:channelTypes.${sourceChannelType}`)}
          subtitle={conversationId ? t('detail.openConversation') : t('fields.source')}
          onPress={conversationId ? openConversation : undefined}
        />
      )}
      {ad && (
        <ListRow
          icon={Megaphone}
          title={ad.headline || ad.url}
          subtitle={t('detail.ad')}
          onPress={WEB_URL_PATTERN.test(ad.url) ? openAd : undefined}
        />
      )}
    </ListCard>
  );
}
