import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, IconButton, StackHeader, Text, Touchable } from '../../../../components';
import { useMoney } from '../../../../hooks/useMoney';
import { useStages } from '../../../../hooks/useSharedData';
import { useStageName } from '../../../../hooks/useStageName';
import { useGetContactQuery } from '../../../../redux/endpoints/contacts';
import { colors, spacing, TOUCH_TARGET } from '../../../../theme';
import { useOpenDeal } from '../../hooks/useOpenDeal';
import { useThread } from '../../ThreadContext';
import { TextLine } from '../TextLine';
import { HandlingControls } from './HandlingControls';

function ContactSummary({ conversation }) {
  const { t } = useTranslation();
  const { formatMoney } = useMoney();
  const getStageName = useStageName();
  const stages = useStages();
  const contact = useGetContactQuery(conversation.contactId).currentData;
  const deal = useOpenDeal(conversation.id);
  const parts = [
    contact?.company !== conversation.contactName && contact?.company,
    deal && getStageName(stages.find(({ id }) => id === deal.stageId)),
    deal?.valueMinor > 0 && formatMoney(deal),
  ];
  return (
    <TextLine
      variant="caption"
      color="textMuted"
      numberOfLines={2}
      parts={parts.some(Boolean) ? parts : [t(`channelTypes.${conversation.channelType}`)]}
    />
  );
}

/** @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props */
export function ConversationHeader({ conversation }) {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { openOverlay } = useThread();
  const { channelType, contactId, contactName } = conversation;
  const menuButton = (
    <IconButton
      icon={Ellipsis}
      label={t('common:actions.more')}
      onPress={() => openOverlay('menu')}
    />
  );

  return (
    <View style={styles.header}>
      <StackHeader actions={menuButton}>
        <Touchable
          accessibilityHint={t('menu.contact')}
          style={styles.contact}
          onPress={() => navigation.navigate('ContactDetail', { contactId })}
        >
          <Avatar name={contactName} size={40} channelType={channelType} />
          <View style={styles.texts}>
            <Text role="heading" variant="heading" numberOfLines={1}>
              {contactName}
            </Text>
            <ContactSummary conversation={conversation} />
          </View>
        </Touchable>
      </StackHeader>
      <HandlingControls conversation={conversation} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  contact: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
});
