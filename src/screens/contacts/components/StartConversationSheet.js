import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChannelIcon,
  FieldError,
  FormTextField,
  Icon,
  ListRow,
  Sheet,
  Text,
  useFormSubmit,
} from '../../../components';
import { formatPhone } from '../../../format';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { useStartConversationMutation } from '../../../redux/endpoints/conversations';
import { getContactAddress } from '../contactFields';

const MAX_SUBJECT_LENGTH = 300;

function StartConversationForm({ contact, channels, onClose }) {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const rules = useValidationRules();
  const [startConversation] = useStartConversationMutation();
  const [selectedChannel, setSelectedChannel] = useState(channels[0]);
  const hasSubject = selectedChannel.type === 'email';
  const form = useForm({ defaultValues: { subject: '' } });
  const { submitForm, isSubmitting, errorMessage } = useFormSubmit({
    form,
    onSubmit: ({ subject }) =>
      startConversation({
        contactId: contact.id,
        channelId: selectedChannel.id,
        subject: hasSubject ? subject.trim() : undefined,
      }).unwrap(),
    onSuccess(conversation) {
      onClose();
      navigation.navigate('Conversation', { conversationId: conversation.id });
    },
  });

  return (
    <>
      {channels.map((channel) => (
        <ListRow
          key={channel.id}
          role="radio"
          aria-checked={channel.id === selectedChannel.id}
          leading={<ChannelIcon type={channel.type} />}
          title={channel.label}
          subtitle={formatPhone(getContactAddress(contact, channel))}
          trailing={channel.id === selectedChannel.id && <Icon icon={Check} color="accent" />}
          chevron={false}
          onPress={() => setSelectedChannel(channel)}
        />
      ))}
      {hasSubject && (
        <FormTextField
          control={form.control}
          name="subject"
          rules={rules.required}
          label={t('start.subject')}
          maxLength={MAX_SUBJECT_LENGTH}
        />
      )}
      <FieldError message={errorMessage} />
      <Button label={t('start.confirm')} loading={isSubmitting} onPress={submitForm} />
    </>
  );
}

/**
 * Starts a conversation on one of `channels`, or explains why there is none.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Contact']} props.contact
 * @param {import('../../../api/schema').components['schemas']['Channel'][]} props.channels
 */
export function StartConversationSheet({ contact, channels, onClose }) {
  const { t } = useTranslation('contacts');
  return (
    <Sheet visible title={t('start.title')} onClose={onClose}>
      {channels.length > 0 ? (
        <StartConversationForm contact={contact} channels={channels} onClose={onClose} />
      ) : (
        <>
          <Text color="textSecondary">{t('start.unreachable')}</Text>
          <Button variant="secondary" label={t('common:actions.done')} onPress={onClose} />
        </>
      )}
    </Sheet>
  );
}
