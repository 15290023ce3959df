import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Button, ProgressBar, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { colors, spacing } from '../../../theme';
import { CardFrame } from './CardFrame';

// The rest of the bar stands for the server's reading, which reports no progress.
const UPLOAD_PROGRESS_RATIO = 0.7;

const SCAN_LINE_ANIMATION = {
  animationName: { from: { top: '4%' }, to: { top: '96%' } },
  animationDuration: 1200,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
};

/** The photo while it uploads and the server reads it, or with the error that stopped it. */
export function ScanProgress({ scan: { photo, uploadRatio, error }, onRetry, onCancel }) {
  const { t } = useTranslation('contacts');
  const isMotionReduced = useReducedMotion();
  const status = uploadRatio < 1 ? t('scan.uploading') : t('scan.reading');
  return (
    <View style={styles.container}>
      <View style={styles.status}>
        <CardFrame style={styles.frame}>
          <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
          {!error && !isMotionReduced && (
            <Animated.View style={[styles.scanLine, SCAN_LINE_ANIMATION]} />
          )}
        </CardFrame>
        <Text aria-live="polite" align="center" color={error ? 'danger' : 'textPrimary'}>
          {error ? getErrorMessage(error) : status}
        </Text>
        {!error && <ProgressBar value={uploadRatio * UPLOAD_PROGRESS_RATIO} label={status} />}
      </View>
      {error && <Button label={t('common:actions.retry')} onPress={onRetry} />}
      <Button variant="secondary" label={t('common:actions.cancel')} onPress={onCancel} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.sm, padding: spacing.xl },
  status: { flex: 1, justifyContent: 'center', gap: spacing.lg },
  frame: { overflow: 'hidden' },
  scanLine: {
    position: 'absolute',
    width: '100%',
    height: 2,
    backgroundColor: colors.accent,
    boxShadow: `0 0 14px 3px ${colors.accent}`,
  },
});
