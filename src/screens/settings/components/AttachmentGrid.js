import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '../../../components';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../theme';

const TILE_SIZE = 76;

/** A photo's thumbnail, or a file's name. `onRemove` adds a remove button. */
function AttachmentTile({ attachment: { kind, name, url }, onRemove }) {
  const { t } = useTranslation('settings');

  return (
    <View style={styles.tile}>
      {kind === 'image' ? (
        <Image source={url} accessibilityLabel={name} style={StyleSheet.absoluteFill} />
      ) : (
        <>
          <Icon icon={FileText} color="accent" />
          <Text variant="micro" color="textSecondary" align="center" numberOfLines={1}>
            {name}
          </Text>
        </>
      )}
      {onRemove && (
        <Touchable
          accessibilityLabel={t('savedReplies.removeFile', { name })}
          style={styles.removeTarget}
          onPress={onRemove}
        >
          <View style={styles.removeIcon}>
            <Icon icon={X} size={14} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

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
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: colors.control,
  },
  removeTarget: {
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
