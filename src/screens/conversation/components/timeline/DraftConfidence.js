import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useOrganization } from '../../../../hooks/useSharedData';
import { colors, spacing } from '../../../../theme';

export function DraftConfidence({ confidence }) {
  const { t } = useTranslation('conversation');
  const { formatPercent } = useFormat();
  const threshold = useOrganization()?.aiThreshold;
  return (
    <View style={styles.confidence}>
      {threshold !== undefined && (
        <View style={styles.meter}>
          <ProgressBar
            value={confidence}
            color={colors.warning}
            label={t('draft.threshold', { percent: formatPercent(threshold / 100) })}
          />
          <View style={[styles.threshold, { start: `${threshold}%` }]} />
        </View>
      )}
      <Text variant="label" weight="semibold" color="warning">
        {t('draft.confidence', { percent: formatPercent(confidence) })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  confidence: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  meter: { width: 70, justifyContent: 'center' },
  threshold: { position: 'absolute', width: 2, height: 12, backgroundColor: colors.textMuted },
});
