import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TILE_SIZE = 76;

function RemoveButton({ name, onPress }) {
  const { t } = useTranslation('conversation');
  return (
    <Touchable
      accessibilityLabel={t('attach.remove', { name })}
      style={styles.removeTarget}
      onPress={onPress}
    >
      <View style={styles.removeIcon}>
        <Icon icon={X} size={14} />
      </View>
    </Touchable>
  );
}

/**
 * A photo's thumbnail, or a file's name. `onRemove` adds a remove button.
 *
 * @param {{attachment: import('../api/schema').components['schemas']['Attachment']}} props
 */
export function AttachmentTile({ attachment: { fileId, kind, name, url }, onRemove }) {
  return (
    <View style={styles.tile}>
      {kind === 'image' ? (
        <Image
          source={{ uri: url, cacheKey: fileId }}
          accessibilityLabel={name}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <Icon icon={kind === 'video' ? Video : FileText} color="accent" />
          <Text variant="micro" color="textSecondary" numberOfLines={2}>
            {name}
          </Text>
        </>
      )}
      {onRemove && <RemoveButton name={name} onPress={onRemove} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    justifyContent: 'space-between',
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
