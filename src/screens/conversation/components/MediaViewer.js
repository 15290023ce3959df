import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Portal, Text } from '../../../components';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { useServices } from '../../../services/ServicesContext';
import { colors, spacing } from '../../../theme';
import { useShareAttachment } from '../hooks/useShareAttachment';
import { ZoomableImage } from './ZoomableImage';

function Pager({ index, count, onStep }) {
  const { t } = useTranslation('conversation');
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        mirrored
        label={t('viewer.previous')}
        disabled={index === 0}
        onPress={() => onStep(-1)}
      />
      <Text variant="label" color="textSecondary">
        {t('viewer.position', { position: index + 1, total: count })}
      </Text>
      <IconButton
        icon={ChevronRight}
        mirrored
        label={t('viewer.next')}
        disabled={index === count - 1}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

/**
 * Shows a message's photos and videos on the whole screen.
 *
 * @param {{attachments: import('../../../api/schema').components['schemas']['Attachment'][]}} props
 */
export function MediaViewer({ attachments, initialIndex, onClose }) {
  const { t } = useTranslation('conversation');
  const { backButton, video } = useServices();
  const insets = useSafeAreaInsets();
  const isRightToLeft = useIsRightToLeft();
  const { shareAttachment, isSharing } = useShareAttachment();
  const [index, setIndex] = useState(initialIndex);
  const attachment = attachments[index];
  const stepIndex = (step) => attachments[index + step] && setIndex(index + step);

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => backButton.subscribe(onClose), [backButton, onClose]);

  return (
    <Portal>
      <Animated.View
        role="dialog"
        accessibilityLabel={t(`common:contentTypes.${attachment.kind}`)}
        entering={FadeIn}
        style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        onAccessibilityEscape={onClose}
      >
        <View style={styles.bar}>
          <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
          {!attachment.file && (
            <IconButton
              icon={Share}
              label={t('viewer.share')}
              disabled={isSharing}
              onPress={() => shareAttachment(attachment)}
            />
          )}
        </View>
        {attachment.kind === 'video' ? (
          <video.Player key={index} url={attachment.url} style={styles.video} />
        ) : (
          <ZoomableImage
            key={index}
            attachment={attachment}
            onSwipe={(sign) => stepIndex(isRightToLeft ? sign : -sign)}
          />
        )}
        {attachments.length > 1 && (
          <Pager index={index} count={attachments.length} onStep={stepIndex} />
        )}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.black },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  video: { flex: 1, width: '100%' },
});
