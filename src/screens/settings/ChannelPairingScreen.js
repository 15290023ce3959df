import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Screen, ScrollContent, StackHeader } from '../../components';
import { useToast } from '../../hooks/useToast';
import { spacing } from '../../theme';
import { PairingCodeForm } from './components/PairingCodeForm';
import { PairingQrCode } from './components/PairingQrCode';
import { StepsCard } from './components/StepsCard';
import { WarningNotice } from './components/WarningNotice';
import { usePairing } from './hooks/usePairing';

export function ChannelPairingScreen({ navigation, route }) {
  const { t } = useTranslation('channels');
  const { showToast } = useToast();
  const { pairing, error, restartPairing } = usePairing(route.params.channelId);
  const [isTypingCode, setIsTypingCode] = useState(false);
  const isPaired = pairing?.state === 'paired';

  useEffect(() => {
    if (isPaired) {
      showToast(t('connected'));
      navigation.goBack();
    }
  }, [isPaired, navigation, showToast, t]);

  return (
    <Screen header={<StackHeader title={t('pairing.title')} />}>
      <ScrollContent>
        <View style={styles.methods}>
          <Chip
            icon={QrCode}
            label={t('pairing.qrCode')}
            selected={!isTypingCode}
            onPress={() => setIsTypingCode(false)}
          />
          <Chip
            icon={Smartphone}
            label={t('pairing.typedCode')}
            selected={isTypingCode}
            onPress={() => setIsTypingCode(true)}
          />
        </View>
        {isTypingCode ? (
          <PairingCodeForm
            pairingCode={pairing?.pairingCode}
            error={error}
            onRequestCode={restartPairing}
          />
        ) : (
          <PairingQrCode qrCode={pairing?.qrCode} error={error} onRestart={restartPairing} />
        )}
        <StepsCard steps={isTypingCode ? t('pairing.codeSteps') : t('pairing.qrSteps')} />
        <WarningNotice message={t('pairing.warning')} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  methods: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
