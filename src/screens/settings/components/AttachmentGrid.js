import { StyleSheet, View } from 'react-native';

import { AttachmentTile } from '../../../components';
import { spacing } from '../../../theme';

/** @param {{attachments: import('../../../api/schema').components['schemas']['Attachment'][]}} props */
export function AttachmentGrid({ attachments, onRemove }) {
  if (attachments.length === 0) {
    return null;
  }
  return (
    <View style={styles.grid}>
      {attachments.map((attachment) => (
        <AttachmentTile
          key={attachment.fileId}
          attachment={attachment}
          onRemove={onRemove && (() => onRemove(attachment))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
