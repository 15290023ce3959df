import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Divider, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMoney } from '../../../hooks/useMoney';
import { spacing } from '../../../theme';
import { CampaignHeading } from './CampaignHeading';
import { Metric, MetricRow } from './Metrics';
import { SendProgress } from './SendProgress';

function CardSummary({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { formatNumber, joinParts } = useFormat();
  const { formatMoney } = useMoney();
  if (campaign.state === 'sending') {
    return <SendProgress campaign={campaign} />;
  }
  if (campaign.state === 'scheduled') {
    return (
      <Text variant="label" color="textSecondary">
        {t('recipientCount', { count: campaign.recipientCount })}
      </Text>
    );
  }
  return (
    <MetricRow>
      <Metric label={t('progress.sent')} value={formatNumber(campaign.sentCount)} />
      <Metric label={t('results.replies')} value={formatNumber(campaign.replyCount)} />
      {campaign.revenue.length > 0 && (
        <Metric
          label={t('results.revenue')}
          value={joinParts(campaign.revenue.map(formatMoney))}
          color="success"
        />
      )}
    </MetricRow>
  );
}

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function CampaignCard({ campaign, onPress }) {
  return (
    <Card style={styles.card} onPress={onPress}>
      <CampaignHeading campaign={campaign} nameLineCount={1} />
      <Divider />
      <CardSummary campaign={campaign} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginHorizontal: spacing.gutter, marginBottom: spacing.md },
});
