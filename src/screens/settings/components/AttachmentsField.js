import FileText from 'lucide-react-native/icons/file-text';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, ProgressBar } from '../../../components';
import { MAX_FILE_COUNT } from '../../../redux/endpoints/files';
import { spacing } from '../../../theme';
import { AttachmentGrid } from './AttachmentGrid';

/** `files` is the result of useFormAttachments. */
export function AttachmentsField({ files }) {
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

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 },
});
