import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useAttachmentPicker } from '../../../hooks/useAttachmentPicker';
import { useToast } from '../../../hooks/useToast';
import { MAX_FILE_COUNT, useUploadFileMutation } from '../../../redux/endpoints/files';

/** Uploads picked files, in order, into the `attachments` of `form`. */
export function useFormAttachments(form) {
  const { pickMedia, pickDocument } = useAttachmentPicker();
  const { showError } = useToast();
  const [uploadFile] = useUploadFileMutation();
  const [uploadProgress, setUploadProgress] = useState(null);
  const { value: attachments, onChange } = useController({
    control: form.control,
    name: 'attachments',
  }).field;

  async function uploadFiles(files) {
    for (const [index, file] of files.entries()) {
      const onProgress = (fraction) => setUploadProgress((index + fraction) / files.length);
      onProgress(0);
      const { data, error } = await uploadFile({ file, onProgress });
      if (error) {
        showError(error);
        break;
      }
      onChange([...form.getValues('attachments'), data]);
    }
    setUploadProgress(null);
  }

  return {
    attachments,
    uploadProgress,
    isUploading: uploadProgress !== null,
    addMedia: async () => uploadFiles(await pickMedia(MAX_FILE_COUNT - attachments.length)),
    addDocument: async () => uploadFiles(await pickDocument()),
    removeAttachment: ({ fileId }) =>
      onChange(attachments.filter((item) => item.fileId !== fileId)),
  };
}
