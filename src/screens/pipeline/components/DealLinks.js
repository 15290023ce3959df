import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';

import { Avatar, ChannelIcon, ListCard, ListRow } from '../../../components';
import { isOpenableUrl } from '../../../format';
import { useOpenUrl } from '../../../hooks/useOpenUrl';

/**
 * Where a deal came from: its contact, its channel or conversation, and its ad.
 *
 * @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props
 */
export function DealLinks({
  deal: { contactId, contactName, conversationId, sourceChannelType, ad },
}) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  const openUrl = useOpenUrl();
  const openConversation = () => navigation.navigate('Conversation', { conversationId });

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
          onPress={isOpenableUrl(ad.url) ? () => openUrl(ad.url) : undefined}
        />
      )}
    </ListCard>
  );
}
