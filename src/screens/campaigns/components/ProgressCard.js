import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { spacing } from '../../../theme';
import { useCampaignState } from '../hooks/useCampaignState';
import { CampaignHeading } from './CampaignHeading';
import { Metric, MetricRow } from './Metrics';
import { SendProgress } from './SendProgress';

function DeliveryCounts({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { formatNumber } = useFormat();
  const { state, sentCount, failedCount, skippedCount } = campaign;
  return (
    <>
      {state === 'sending' ? <SendProgress campaign={campaign} /> : <Divider />}
      <MetricRow>
        <Metric label={t('progress.sent')} value={formatNumber(sentCount)} />
        <Metric
          label={t('progress.failed')}
          value={formatNumber(failedCount)}
          color={failedCount > 0 ? 'danger' : 'textPrimary'}
        />
        <Metric label={t('progress.skipped')} value={formatNumber(skippedCount)} />
      </MetricRow>
      {skippedCount > 0 && state !== 'cancelled' && (
        <Text variant="caption" color="textMuted">
          {t('progress.skippedHint')}
        </Text>
      )}
    </>
  );
}

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function ProgressCard({ campaign }) {
  const { t } = useTranslation('campaigns');
  const isPaused = useCampaignState(campaign) === 'paused';
  return (
    <Card style={styles.card}>
      <CampaignHeading campaign={campaign} />
      {isPaused && (
        <Text role="alert" variant="label" color="warning">
          {t('progress.pausedHint')}
        </Text>
      )}
      {campaign.state !== 'scheduled' && <DeliveryCounts campaign={campaign} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
