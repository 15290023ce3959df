import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Icon, Text, Touchable } from '../../../../components';
import { attachmentRemoved } from '../../../../redux/composerSlice';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { useThread } from '../../ThreadContext';
import { AttachmentImage } from '../AttachmentImage';

function Thumbnail({ attachment, onRemove }) {
  const { t } = useTranslation('conversation');
  const { kind, name } = attachment;
  return (
    <View style={styles.thumbnail}>
      {kind === 'image' ? (
        <AttachmentImage attachment={attachment} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon icon={kind === 'video' ? Video : FileText} color="accent" />
          <Text variant="micro" color="textSecondary" numberOfLines={2}>
            {name}
          </Text>
        </>
      )}
      <Touchable
        accessibilityLabel={t('attach.remove', { name })}
        style={styles.remove}
        onPress={onRemove}
      >
        <View style={styles.removeIcon}>
          <Icon icon={X} size={14} />
        </View>
      </Touchable>
    </View>
  );
}

/** The files that the next message will carry. */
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
        <Thumbnail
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
  thumbnail: {
    width: 76,
    height: 76,
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radius.button,
    overflow: 'hidden',
    backgroundColor: colors.control,
  },
  remove: {
    position: 'absolute',
    top: 0,
    end: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: spacing.xs,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.pill, backgroundColor: colors.scrim },
});
