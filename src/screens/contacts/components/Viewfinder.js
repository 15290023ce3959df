import { useIsFocused } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { IconButton, Screen, StackHeader, Text, Touchable } from '../../../components';
import { useServices } from '../../../services/ServicesContext';
import { colors, radius, spacing } from '../../../theme';
import { CardFrame } from './CardFrame';
import { ScanControls } from './ScanControls';

/** The camera with its frame guide, torch and shutter. `onScan` is `startScan` of useCardScan. */
export function Viewfinder({ isCapturing, onScan, onError }) {
  const { t } = useTranslation('contacts');
  const { camera, haptics } = useServices();
  const isFocused = useIsFocused();
  const previewRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function takePhoto() {
    haptics.playImpact();
    onScan(() => previewRef.current.takePhoto());
  }

  const torchButton = (
    <IconButton
      role="switch"
      aria-checked={isTorchOn}
      icon={Zap}
      variant={isTorchOn ? 'primary' : 'plain'}
      label={t('scan.torch')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );
  return (
    <View style={styles.container}>
      {isFocused && (
        <camera.Preview
          ref={previewRef}
          isTorchOn={isTorchOn}
          style={StyleSheet.absoluteFill}
          onReady={() => setIsReady(true)}
          onError={onError}
        />
      )}
      <Screen
        header={<StackHeader title={t('scan.title')} actions={torchButton} />}
        style={styles.overlay}
      >
        <View style={styles.guide}>
          <CardFrame style={styles.frame} />
          <Text align="center">{t('scan.guide')}</Text>
        </View>
        <ScanControls disabled={isCapturing} onScan={onScan}>
          <Touchable
            accessibilityLabel={t('scan.takePhoto')}
            disabled={!isReady || isCapturing}
            style={styles.shutterRing}
            onPress={takePhoto}
          >
            <View style={styles.shutter}>
              {isCapturing && <ActivityIndicator color={colors.onAccent} />}
            </View>
          </Touchable>
        </ScanControls>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.black },
  overlay: { zIndex: 1, backgroundColor: colors.transparent },
  // The frame's shadow dims the rest of the preview, so it must lie below the header.
  guide: {
    flex: 1,
    zIndex: -1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    // Offsets the caption and the controls, so that the frame is at the centre of the photo.
    paddingTop: 84,
  },
  frame: { boxShadow: `0 0 0 1000px ${colors.scrim}` },
  shutterRing: {
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.white,
    borderRadius: radius.pill,
  },
  shutter: {
    width: 60,
    height: 60,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
