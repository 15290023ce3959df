import { useNavigation } from '@react-navigation/native';
import Activity from 'lucide-react-native/icons/activity';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { useMutationFeedback } from '../../../../hooks/useMutationFeedback';
import { useDismissConversationMutation } from '../../../../redux/endpoints/conversations';
import { useSuggestReplyMutation } from '../../../../redux/endpoints/drafts';
import { useOpenDeal } from '../../hooks/useOpenDeal';
import { useThread } from '../../ThreadContext';

/** @param {{conversation: import('../../../../api/schema').components['schemas']['Conversation']}} props */
export function ConversationMenu({ conversation, onClose }) {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const reportResult = useMutationFeedback();
  const { conversationId, openOverlay } = useThread();
  const { contactId, needsReplySince, pendingDraftId, remindAt } = conversation;
  const disabled = !useIsOnline();
  const deal = useOpenDeal(conversationId);
  const [dismissConversation] = useDismissConversationMutation();
  const [suggestReply] = useSuggestReplyMutation();

  const handlers = {
    contact: () => navigation.navigate('ContactDetail', { contactId }),
    deal: () => navigation.navigate('DealDetail', { dealId: deal.id }),
    newDeal: () => navigation.navigate('DealForm', { contactId, conversationId }),
    dismiss: () => reportResult(dismissConversation({ conversationId }), t('menu.dismissed')),
    remind: () => openOverlay('reminder'),
    suggest: () => reportResult(suggestReply(conversationId)),
    aiActivity: () => navigation.navigate('AiActivity', { conversationId }),
    delete: () => openOverlay('deleteConversation'),
  };
  const options = [
    { value: 'contact', icon: User },
    { value: deal ? 'deal' : 'newDeal', icon: Handshake, subtitle: deal?.title },
    (needsReplySince || pendingDraftId) && { value: 'dismiss', icon: CircleCheck, disabled },
    { value: 'remind', icon: AlarmClock, subtitle: remindAt && formatDateTime(remindAt), disabled },
    { value: 'suggest', icon: Sparkles, iconColor: 'ai', disabled },
    { value: 'aiActivity', icon: Activity, iconColor: 'ai' },
    { value: 'delete', icon: Trash, destructive: true, disabled },
  ]
    .filter(Boolean)
    .map((option) => ({ ...option, label: t(`menu.${option.value}`) }));

  return (
    <OptionSheet
      visible
      options={options}
      onSelect={(value) => handlers[value]()}
      onClose={onClose}
    />
  );
}
