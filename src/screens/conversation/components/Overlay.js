import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { queueMessage } from '../../../redux/outbox';
import { DeleteConversationSheet } from '../../shared/components/DeleteConversationSheet';
import { TemplateSheet } from '../../shared/components/TemplateSheet';
import { MediaViewer } from './MediaViewer';
import { AnswerSheet } from './sheets/AnswerSheet';
import { AssigneeSheet } from './sheets/AssigneeSheet';
import { AttachSheet } from './sheets/AttachSheet';
import { ConversationMenu } from './sheets/ConversationMenu';
import { DeleteMessageSheet } from './sheets/DeleteMessageSheet';
import { FullTextSheet } from './sheets/FullTextSheet';
import { MessageActionSheet } from './sheets/MessageActionSheet';
import { MicrophoneSheet } from './sheets/MicrophoneSheet';
import { ReminderSheet } from './sheets/ReminderSheet';
import { SavedReplySheet } from './sheets/SavedReplySheet';

function DeleteAndLeaveSheet(sheetProps) {
  const navigation = useNavigation();
  return <DeleteConversationSheet {...sheetProps} onDeleted={() => navigation.goBack()} />;
}

function SendTemplateSheet({ conversation, onClose }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  return (
    <TemplateSheet
      channelId={conversation.channelId}
      submitLabel={t('templates.send')}
      onSubmit={({ template, text }) =>
        dispatch(queueMessage({ conversationId: conversation.id, template, text }))
      }
      onClose={onClose}
    />
  );
}

const OVERLAYS = {
  answers: AnswerSheet,
  assignee: AssigneeSheet,
  attach: AttachSheet,
  deleteConversation: DeleteAndLeaveSheet,
  deleteMessage: DeleteMessageSheet,
  fullText: FullTextSheet,
  media: MediaViewer,
  menu: ConversationMenu,
  messageActions: MessageActionSheet,
  microphone: MicrophoneSheet,
  reminder: ReminderSheet,
  savedReplies: SavedReplySheet,
  templates: SendTemplateSheet,
};

/**
 * The conversation's one open sheet or viewer. It hides under a screen that a notification opens.
 *
 * @param {{conversation: import('../../../api/schema').components['schemas']['Conversation']}} props
 */
export function Overlay({ name, props, conversation, onClose }) {
  const Component = OVERLAYS[name];
  return useIsFocused() && <Component {...props} conversation={conversation} onClose={onClose} />;
}
