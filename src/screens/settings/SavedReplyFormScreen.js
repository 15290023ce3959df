import FileText from 'lucide-react-native/icons/file-text';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Chip,
  ConfirmSheet,
  Field,
  FormTextField,
  IconButton,
  ProgressBar,
} from '../../components';
import { isolateLeftToRight } from '../../format';
import { MAX_FILE_COUNT } from '../../redux/endpoints/files';
import {
  useDeleteSavedReplyMutation,
  useStoreSavedReplyMutation,
} from '../../redux/endpoints/savedReplies';
import { spacing } from '../../theme';
import { AttachmentGrid } from './components/AttachmentGrid';
import { NameField } from './components/NameField';
import { SettingsForm } from './components/SettingsForm';
import { useFormAttachments } from './hooks/useFormAttachments';
import { useRequestFeedback } from './hooks/useRequestFeedback';

const MAX_TEXT_LENGTH = 4000;
const NAME_PLACEHOLDER = '{name}';
const EMPTY_REPLY = { title: '', text: '', attachments: [] };

function DeleteButton({ replyId, onDeleted }) {
  const { t } = useTranslation('settings');
  const awaitRequest = useRequestFeedback();
  const [deleteSavedReply, { isLoading }] = useDeleteSavedReplyMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteReply() {
    if (await awaitRequest(deleteSavedReply(replyId), t('savedReplies.deleted'))) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('common:actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('savedReplies.deleteTitle')}
        message={t('savedReplies.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        destructive
        loading={isLoading}
        onConfirm={deleteReply}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** `files` is the result of useFormAttachments. */
function AttachmentsField({ files }) {
  const { t } = useTranslation('settings');
  const buttonProps = {
    compact: true,
    variant: 'tonal',
    disabled: files.isUploading || files.attachments.length >= MAX_FILE_COUNT,
    style: styles.button,
  };

  return (
    <Field
      label={t('savedReplies.files')}
      hint={t('savedReplies.filesHint', { max: MAX_FILE_COUNT })}
    >
      <AttachmentGrid attachments={files.attachments} onRemove={files.removeAttachment} />
      {files.isUploading && (
        <ProgressBar value={files.uploadProgress} label={t('savedReplies.uploading')} />
      )}
      <View style={styles.buttons}>
        <Button
          {...buttonProps}
          icon={ImagePlus}
          label={t('savedReplies.addPhotos')}
          onPress={files.addMedia}
        />
        <Button
          {...buttonProps}
          icon={FileText}
          label={t('savedReplies.addDocument')}
          onPress={files.addDocument}
        />
      </View>
    </Field>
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
      actions={id && <DeleteButton replyId={id} onDeleted={closeDeletedReply} />}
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
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
