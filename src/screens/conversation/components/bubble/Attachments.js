import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../../hooks/useFormat';
import { useShareAttachment } from '../../hooks/useShareAttachment';
import { BubbleProgress } from './BubbleProgress';
import { InsetCard } from './InsetCard';
import { MediaGrid, Sticker } from './MediaGrid';
import { VoiceNote } from './VoiceNote';

const KILOBYTE = 1024;
const MEGABYTE = KILOBYTE * KILOBYTE;

const isInGrid = ({ kind, state }) => state === 'ready' && (kind === 'image' || kind === 'video');

function DocumentCard({ attachment }) {
  const { t } = useTranslation('conversation');
  const { formatNumber } = useFormat();
  const { shareAttachment, isSharing } = useShareAttachment();
  const { file: localFile, name, sizeBytes } = attachment;
  const size =
    sizeBytes < MEGABYTE
      ? t('bubble.kilobytes', { size: Math.ceil(sizeBytes / KILOBYTE) })
      : t('bubble.megabytes', {
          size: formatNumber(sizeBytes / MEGABYTE, { maxFractionDigits: 1 }),
        });
  return (
    <InsetCard
      icon={FileText}
      title={name || t('common:contentTypes.document')}
      subtitle={sizeBytes > 0 && size}
      isLoading={isSharing}
      onPress={localFile || isSharing ? undefined : () => shareAttachment(attachment)}
    />
  );
}

function MissingFileCard({ attachment: { kind, name, state } }) {
  const { t } = useTranslation('conversation');
  return (
    <InsetCard
      icon={FileX}
      title={name || t(`common:contentTypes.${kind}`)}
      subtitle={t(`attachmentStates.${state}`)}
      isLoading={state === 'pending'}
    />
  );
}

const COMPONENTS = { audio: VoiceNote, document: DocumentCard, sticker: Sticker, voice: VoiceNote };

/** @param {{message: import('../../../../api/schema').components['schemas']['Message']}} props */
export function Attachments({ message: { attachments, status, uploadProgress } }) {
  const { t } = useTranslation('conversation');
  const gridAttachments = attachments.filter(isInGrid);

  function renderAttachment(attachment, index) {
    const Component = attachment.state === 'ready' ? COMPONENTS[attachment.kind] : MissingFileCard;
    return !isInGrid(attachment) && <Component key={index} attachment={attachment} />;
  }

  return (
    <>
      {gridAttachments.length > 0 && <MediaGrid attachments={gridAttachments} />}
      {attachments.map(renderAttachment)}
      {status === 'queued' && uploadProgress !== undefined && (
        <BubbleProgress
          accessible
          role="progressbar"
          accessibilityLabel={t('bubble.uploading')}
          value={uploadProgress}
        />
      )}
    </>
  );
}
