import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { AttachmentTile } from '../../../../components';
import { attachmentRemoved } from '../../../../redux/composerSlice';
import { spacing } from '../../../../theme';
import { useThread } from '../../ThreadContext';

/**
 * The files that the next message will carry.
 *
 * @param {{attachments: import('../../../../api/schema').components['schemas']['Attachment'][]}} props
 */
export function AttachmentTray({ attachments }) {
  const dispatch = useDispatch();
  const { conversationId } = useThread();
  if (attachments.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      contentContainerStyle={styles.tray}
    >
      {attachments.map((attachment, index) => (
        <AttachmentTile
          key={attachment.url}
          attachment={attachment}
          onRemove={() => dispatch(attachmentRemoved({ conversationId, index }))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  tray: { gap: spacing.sm },
});
