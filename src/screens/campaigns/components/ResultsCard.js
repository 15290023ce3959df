import { useTranslation } from 'react-i18next';

import { Card, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMoney } from '../../../hooks/useMoney';
import { textVariants } from '../../../theme';
import { Metric, MetricRow } from './Metrics';

/** @param {{campaign: import('../../../api/schema').components['schemas']['Campaign']}} props */
export function ResultsCard({ campaign }) {
  const { t } = useTranslation('campaigns');
  const { formatNumber, formatPercent } = useFormat();
  const { formatMoney } = useMoney();
  const { sentCount, replyCount, revenue, currency } = campaign;
  const amounts = revenue.length > 0 ? revenue : [{ valueMinor: 0, currency }];
  return (
    <Card>
      <Metric
        label={t('results.revenue')}
        value={amounts.map(formatMoney).join('\n')}
        size={textVariants.title.fontSize}
      />
      <MetricRow>
        <Metric label={t('results.replies')} value={formatNumber(replyCount)} />
        <Metric
          label={t('results.replyRate')}
          value={formatPercent(replyCount / sentCount)}
          color="accent"
        />
      </MetricRow>
      <Text variant="caption" color="textMuted">
        {t('results.hint')}
      </Text>
    </Card>
  );
}
