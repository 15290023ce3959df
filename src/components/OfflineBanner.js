import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../hooks/useIsOnline';
import { colors, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) {
    return null;
  }
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={16} color="warning" />
      <Text variant="label" weight="semibold" color="warning">
        {t('offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    backgroundColor: colors.warningSurface,
  },
});
