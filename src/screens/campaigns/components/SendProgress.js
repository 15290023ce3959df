import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function SendProgress({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { formatPercent } = useFormat();
  const { sentCount, failedCount, skippedCount, recipientCount } = campaign;
  const processedCount = sentCount + failedCount + skippedCount;
  const ratio = processedCount / recipientCount;
  const label = t('progress.count', { processedCount, recipientCount });
  return (
    <View style={styles.progress}>
      <View style={styles.labels}>
        <Text variant="label" color="textSecondary">
          {label}
        </Text>
        <Text variant="label" weight="semibold" color="accent">
          {formatPercent(ratio)}
        </Text>
      </View>
      <ProgressBar value={ratio} label={label} height={8} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
