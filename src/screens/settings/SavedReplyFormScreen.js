import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip, DeleteButton, FormTextField } from '../../components';
import { isolateLeftToRight } from '../../format';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import {
  useDeleteSavedReplyMutation,
  useStoreSavedReplyMutation,
} from '../../redux/endpoints/savedReplies';
import { AttachmentsField } from './components/AttachmentsField';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';
import { useFormAttachments } from './hooks/useFormAttachments';

const MAX_TEXT_LENGTH = 4000;
const NAME_PLACEHOLDER = '{name}';
const EMPTY_REPLY = { title: '', text: '', attachments: [] };

function DeleteReplyButton({ replyId, onDeleted }) {
  const { t } = useTranslation('settings');
  const reportResult = useMutationFeedback();
  const [deleteSavedReply, { isLoading }] = useDeleteSavedReplyMutation();

  async function deleteReply() {
    if (await reportResult(deleteSavedReply(replyId), t('savedReplies.deleted'))) {
      onDeleted();
    }
  }

  return (
    <DeleteButton
      label={t('common:actions.delete')}
      title={t('savedReplies.deleteTitle')}
      message={t('savedReplies.deleteMessage')}
      loading={isLoading}
      onConfirm={deleteReply}
    />
  );
}

/** The route's `reply` is the SavedReply to edit, if any. */
export function SavedReplyFormScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const { id, title, text, attachments } = route.params?.reply ?? EMPTY_REPLY;
  const [storeSavedReply] = useStoreSavedReplyMutation();
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm({ defaultValues: { title, text, attachments } });
  const files = useFormAttachments(form);

  // Leaving waits for the render in which the form is reset, or it would ask about unsaved changes.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  function closeDeletedReply() {
    form.reset();
    setIsDeleted(true);
  }

  function saveReply(values) {
    const fileIds = values.attachments.map(({ fileId }) => fileId);
    return storeSavedReply({ id, title: values.title, text: values.text, fileIds }).unwrap();
  }

  const validateText = (value, values) =>
    value.trim() !== '' || values.attachments.length > 0 || t('savedReplies.textRequired');
  const appendName = () =>
    form.setValue('text', form.getValues('text') + NAME_PLACEHOLDER, { shouldDirty: true });

  return (
    <SettingsForm
      title={id ? t('savedReplies.edit') : t('savedReplies.add')}
      actions={id && <DeleteReplyButton replyId={id} onDeleted={closeDeletedReply} />}
      form={form}
      submitDisabled={files.isUploading}
      onSubmit={saveReply}
    >
      <NameField control={form.control} name="title" label={t('savedReplies.titleField')} />
      <FormTextField
        control={form.control}
        name="text"
        rules={{ validate: validateText }}
        label={t('savedReplies.text')}
        hint={t('savedReplies.textHint', { placeholder: isolateLeftToRight(NAME_PLACEHOLDER) })}
        maxLength={MAX_TEXT_LENGTH}
        multiline
      />
      <Chip
        icon={Plus}
        label={t('savedReplies.insertName')}
        style={styles.insertName}
        onPress={appendName}
      />
      <AttachmentsField files={files} />
    </SettingsForm>
  );
}

const styles = StyleSheet.create({
  insertName: { alignSelf: 'flex-start' },
});
