import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../../api/apiError';
import { useToast } from '../../../hooks/useToast';
import { useExtractCardMutation } from '../../../redux/endpoints/contacts';
import { useServices } from '../../../services/ServicesContext';
import { pickContactFields } from '../contactFields';

function buildFormParams({ data: card, error }) {
  return {
    initialValues: card?.name || card?.company ? pickContactFields(card) : undefined,
    scan: { rawText: card?.raw, errorCode: error?.code },
  };
}

/**
 * Sends a photo for extraction and opens the contact form with the result. `scan` is null, or
 * `{photo, uploadRatio, error}`: after a connection error it keeps the photo for `retryScan`.
 */
export function useCardScan() {
  const { t } = useTranslation('contacts');
  const navigation = useNavigation();
  const { files } = useServices();
  const { showToast } = useToast();
  const [extractCard] = useExtractCardMutation();
  const [isCapturing, setIsCapturing] = useState(false);
  const [scan, setScan] = useState(null);
  const requestRef = useRef(null);

  useEffect(() => () => requestRef.current?.abort(), []);

  async function uploadPhoto(photo) {
    setScan({ photo, uploadRatio: 0 });
    const onProgress = (uploadRatio) =>
      setScan((current) => current && { ...current, uploadRatio });
    requestRef.current = extractCard({ file: photo, onProgress });
    const result = await requestRef.current;
    if (isConnectionError(result.error)) {
      setScan({ photo, error: result.error });
    } else if (result.error?.name !== 'AbortError') {
      navigation.replace('ContactForm', buildFormParams(result));
    }
  }

  /** `getPhoto` resolves to a LocalFile, or to undefined when the user cancels. */
  async function startScan(getPhoto) {
    setIsCapturing(true);
    try {
      const original = await getPhoto();
      const photo = original && (await files.compressImage(original));
      if (photo && navigation.isFocused()) {
        uploadPhoto(photo);
      }
    } catch {
      showToast(t('scan.photoFailed'), 'error');
    }
    setIsCapturing(false);
  }

  function cancelScan() {
    requestRef.current.abort();
    setScan(null);
  }

  return { scan, isCapturing, startScan, cancelScan, retryScan: () => uploadPhoto(scan.photo) };
}
