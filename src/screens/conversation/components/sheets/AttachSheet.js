import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { OptionSheet } from '../../../../components';
import { useAttachmentPicker } from '../../../../hooks/useAttachmentPicker';
import { useToast } from '../../../../hooks/useToast';
import { attachmentsAdded, selectComposition } from '../../../../redux/composerSlice';
import { MAX_FILE_COUNT } from '../../../../redux/endpoints/files';
import { persistAttachment } from '../../../../redux/outbox';
import { useThread } from '../../ThreadContext';

export function AttachSheet({ onClose }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { showError } = useToast();
  const { conversationId, hasTemplates, openOverlay } = useThread();
  const { pickDocument, pickMedia } = useAttachmentPicker();
  const remainingCount = useSelector(
    (state) => MAX_FILE_COUNT - selectComposition(state, conversationId).attachments.length,
  );

  async function attachFiles(files) {
    const attachments = await Promise.all(files.map((file) => dispatch(persistAttachment(file))));
    dispatch(attachmentsAdded({ conversationId, attachments }));
  }

  const handlers = {
    media: () => pickMedia(remainingCount).then(attachFiles).catch(showError),
    document: () => pickDocument().then(attachFiles).catch(showError),
    template: () => openOverlay('templates'),
  };
  const limit = remainingCount <= 0 && {
    disabled: true,
    subtitle: t('attach.tooMany', { limit: MAX_FILE_COUNT }),
  };
  const options = [
    { value: 'media', label: t('attach.media'), icon: Images, ...limit },
    { value: 'document', label: t('common:contentTypes.document'), icon: FileText, ...limit },
    hasTemplates && {
      value: 'template',
      label: t('common:contentTypes.template'),
      icon: LayoutTemplate,
    },
  ];
  return (
    <OptionSheet
      visible
      title={t('attach.title')}
      options={options.filter(Boolean)}
      onSelect={(value) => handlers[value]()}
      onClose={onClose}
    />
  );
}
