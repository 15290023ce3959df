import { useTranslation } from 'react-i18next';

import { MAX_FILE_BYTES, MAX_FILE_COUNT } from '../redux/endpoints/files';
import { useServices } from '../services/ServicesContext';
import { useToast } from './useToast';

// Re-encoding turns HEIC into JPEG and drops the location data, but would flatten an animation.
const isStillImage = ({ mime }) => mime.startsWith('image/') && mime !== 'image/gif';

/**
 * `pickMedia(limit)` and `pickDocument()` resolve with the LocalFiles that can be uploaded. A file
 * that is too large or unreadable is left out and reported in a toast.
 */
export function useAttachmentPicker() {
  const { t } = useTranslation('conversation');
  const { files } = useServices();
  const { showError, showToast } = useToast();

  async function pickFiles(openPicker) {
    try {
      const pickedFiles = await openPicker();
      const acceptedFiles = pickedFiles.filter(({ size = 0 }) => size <= MAX_FILE_BYTES);
      if (acceptedFiles.length < pickedFiles.length) {
        showToast(t('attach.tooLarge'), 'error');
      }
      return acceptedFiles;
    } catch {
      showError({ code: 'file_malformed' });
      return [];
    }
  }

  async function pickAndCompressMedia(limit) {
    const compressedFiles = [];
    // One at a time, since each decoded photo takes tens of megabytes.
    for (const file of await files.pickMedia({ limit })) {
      compressedFiles.push(isStillImage(file) ? await files.compressImage(file) : file);
    }
    return compressedFiles;
  }

  return {
    pickMedia: (limit = MAX_FILE_COUNT) => pickFiles(() => pickAndCompressMedia(limit)),
    pickDocument: () => pickFiles(async () => [await files.pickDocument()].filter(Boolean)),
  };
}
