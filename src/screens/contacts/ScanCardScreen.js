import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, StackHeader } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { ScanControls } from './components/ScanControls';
import { ScanProgress } from './components/ScanProgress';
import { Viewfinder } from './components/Viewfinder';
import { useCameraPermission } from './hooks/useCameraPermission';
import { useCardScan } from './hooks/useCardScan';

export function ScanCardScreen() {
  const { t } = useTranslation('contacts');
  const { linking } = useServices();
  const isGranted = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const { scan, isCapturing, startScan, cancelScan, retryScan } = useCardScan();
  const header = <StackHeader title={t('scan.title')} />;

  if (scan) {
    return (
      <Screen header={header}>
        <ScanProgress scan={scan} onRetry={retryScan} onCancel={cancelScan} />
      </Screen>
    );
  }
  if (isGranted === null) {
    return <Screen header={header} />;
  }
  if (isGranted && !hasCameraFailed) {
    return (
      <Viewfinder
        isCapturing={isCapturing}
        onScan={startScan}
        onError={() => setHasCameraFailed(true)}
      />
    );
  }
  return (
    <Screen header={header}>
      {isGranted ? (
        <EmptyState
          icon={CameraOff}
          title={t('scan.failedTitle')}
          message={t('scan.failedMessage')}
          actionLabel={t('common:actions.retry')}
          onAction={() => setHasCameraFailed(false)}
        />
      ) : (
        <EmptyState
          icon={CameraOff}
          title={t('scan.deniedTitle')}
          message={t('scan.deniedMessage')}
          actionLabel={t('scan.openSettings')}
          onAction={linking.openSettings}
        />
      )}
      <ScanControls disabled={isCapturing} onScan={startScan} />
    </Screen>
  );
}
