import ImageIcon from 'lucide-react-native/icons/image';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, radius, spacing } from '../../../../theme';
import { useThread } from '../../ThreadContext';
import { AttachmentImage } from '../AttachmentImage';
import { BubbleTouchable } from './BubbleTouchable';

const GRID_WIDTH = 248;
const GRID_GAP = 4;
const TILE_SIZE = (GRID_WIDTH - GRID_GAP) / 2;

function VideoPoster({ durationMs }) {
  const { t } = useTranslation();
  const { formatTimer } = useFormat();
  return (
    <>
      <View style={styles.play}>
        <Icon icon={Play} size={22} fill={colors.textPrimary} />
      </View>
      <Text variant="caption" color="textSecondary">
        {durationMs ? formatTimer(durationMs / 1000) : t('contentTypes.video')}
      </Text>
    </>
  );
}

function Photo({ attachment }) {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      {!isLoaded && (
        <View testID="photo-placeholder">
          <Icon icon={ImageIcon} size={28} color="textMuted" />
        </View>
      )}
      <AttachmentImage
        testID="photo"
        attachment={attachment}
        style={StyleSheet.absoluteFill}
        onLoad={() => setIsLoaded(true)}
      />
    </>
  );
}

/**
 * Photos and videos in two columns. With an odd count, the first takes the whole width.
 *
 * @param {{attachments: import('../../../../api/schema').components['schemas']['Attachment'][]}} props
 */
export function MediaGrid({ attachments }) {
  const { t } = useTranslation();
  const { openOverlay } = useThread();
  const renderTile = (attachment, index) => (
    <BubbleTouchable
      key={index}
      accessibilityLabel={t(`contentTypes.${attachment.kind}`)}
      style={[styles.tile, index === 0 && attachments.length % 2 === 1 && styles.wideTile]}
      onPress={() => openOverlay('media', { attachments, initialIndex: index })}
    >
      {attachment.kind === 'video' ? (
        <VideoPoster durationMs={attachment.durationMs} />
      ) : (
        <Photo attachment={attachment} />
      )}
    </BubbleTouchable>
  );
  return <View style={styles.grid}>{attachments.map(renderTile)}</View>;
}

/** @param {{attachment: import('../../../../api/schema').components['schemas']['Attachment']}} props */
export function Sticker({ attachment }) {
  const { t } = useTranslation();
  return (
    <AttachmentImage
      attachment={attachment}
      accessible
      accessibilityLabel={t('contentTypes.sticker')}
      contentFit="contain"
      style={styles.sticker}
    />
  );
}

const styles = StyleSheet.create({
  grid: {
    width: GRID_WIDTH,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: GRID_GAP,
    marginHorizontal: -5,
    marginBottom: 2,
  },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: 12,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  wideTile: { width: GRID_WIDTH, height: 186 },
  play: { padding: 13, borderRadius: radius.pill, backgroundColor: colors.control },
  sticker: { width: 128, height: 128 },
});
