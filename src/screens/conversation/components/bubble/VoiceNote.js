import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useIsRightToLeft } from '../../../../hooks/useIsRightToLeft';
import { colors, radius, spacing, TOUCH_TARGET } from '../../../../theme';
import { useAudioPlayback } from '../../hooks/useAudioPlayback';
import { useBubble } from './BubbleContext';
import { BubbleProgress } from './BubbleProgress';
import { BubbleTouchable } from './BubbleTouchable';

const TRACK_WIDTH = 132;
const SEEK_STEPS = { increment: 0.1, decrement: -0.1 };
const SEEK_ACTIONS = Object.keys(SEEK_STEPS).map((name) => ({ name }));

function SeekBar({ label, ratio, onSeek }) {
  return (
    <BubbleTouchable
      role="slider"
      accessibilityLabel={label}
      accessibilityActions={SEEK_ACTIONS}
      style={styles.track}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(ratio + SEEK_STEPS[nativeEvent.actionName])
      }
      onPress={({ nativeEvent }) => onSeek((nativeEvent.locationX ?? 0) / TRACK_WIDTH)}
    >
      <View style={[styles.bar, useIsRightToLeft() && styles.unmirrored]}>
        <BubbleProgress value={ratio} />
      </View>
    </BubbleTouchable>
  );
}

/**
 * Playback controls run left to right in every language.
 *
 * @param {{attachment: import('../../../../api/schema').components['schemas']['Attachment']}} props
 */
export function VoiceNote({ attachment }) {
  const { t } = useTranslation('conversation');
  const { formatNumber, formatTimer } = useFormat();
  const { palette } = useBubble();
  const playback = useAudioPlayback(attachment);
  const { duration, hasStarted, isPlaying, position } = playback;
  const iconColor = colors[palette.onHighlight];
  const timer = (
    <Text variant="caption" color={palette.text} align="center">
      {formatTimer(hasStarted ? position : Math.round(duration))}
    </Text>
  );

  return (
    <View style={[styles.row, useIsRightToLeft() && styles.reversed]}>
      <BubbleTouchable
        accessibilityLabel={isPlaying ? t('bubble.pause') : t('bubble.play')}
        style={[styles.button, { backgroundColor: colors[palette.highlight] }]}
        onPress={playback.togglePlayback}
      >
        {playback.isBuffering ? (
          <ActivityIndicator color={iconColor} />
        ) : (
          <Icon
            icon={isPlaying ? Pause : Play}
            size={18}
            color={palette.onHighlight}
            fill={iconColor}
          />
        )}
      </BubbleTouchable>
      <SeekBar
        label={t(`common:contentTypes.${attachment.kind}`)}
        ratio={duration > 0 ? position / duration : 0}
        onSeek={playback.seekToRatio}
      />
      {hasStarted ? (
        <BubbleTouchable
          accessibilityHint={t('bubble.speed')}
          style={styles.button}
          onPress={playback.cycleRate}
        >
          {timer}
          <Text variant="caption" weight="bold" color={palette.highlight} align="center">
            {`${formatNumber(playback.rate)}×`}
          </Text>
        </BubbleTouchable>
      ) : (
        <View style={styles.button}>{duration > 0 && timer}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 2 },
  reversed: { flexDirection: 'row-reverse' },
  button: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  track: { width: TRACK_WIDTH, height: TOUCH_TARGET, justifyContent: 'center' },
  bar: { pointerEvents: 'none' },
  unmirrored: { transform: [{ scaleX: -1 }] },
});
