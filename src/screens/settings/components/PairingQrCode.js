import QrCode from 'lucide-react-native/icons/qr-code';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Button, Card, Icon, Text } from '../../../components';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { colors, spacing } from '../../../theme';

const QR_CODE_SIZE = 240;

/** The current QR code, a spinner until there is one, or `error` with a button to start again. */
export function PairingQrCode({ qrCode, error, onRestart }) {
  const { t } = useTranslation('channels');

  if (error) {
    return (
      <Card style={styles.frame}>
        <Icon icon={QrCode} size={40} color="textMuted" />
        <Text role="alert" color="textSecondary" align="center">
          {getErrorMessage(error)}
        </Text>
        <Button compact label={t('pairing.newCode')} onPress={() => onRestart()} />
      </Card>
    );
  }
  if (!qrCode) {
    return (
      <Card style={styles.frame}>
        <ActivityIndicator accessibilityLabel={t('common:loading')} color={colors.accent} />
      </Card>
    );
  }
  return (
    <Card
      accessible
      role="img"
      accessibilityLabel={t('pairing.qrCode')}
      style={[styles.frame, styles.light]}
    >
      <QRCode value={qrCode} size={QR_CODE_SIZE} ecl="L" />
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: QR_CODE_SIZE + 2 * spacing.xl,
    minHeight: QR_CODE_SIZE + 2 * spacing.xl,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
  },
  light: { backgroundColor: colors.white },
});
