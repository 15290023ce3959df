import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../../hooks/useFormat';
import { useMoney } from '../../../../hooks/useMoney';
import { colors } from '../../../../theme';
import { getRatio, sumMoney } from '../../aggregates';
import { BarChart } from '../charts/BarChart';
import { ReportCard } from '../ReportCard';

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function AdsCard({ report: { ads, revenueByChannel }, currency }) {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormat();
  const { formatMoney } = useMoney();
  const totalMinor = sumMoney(revenueByChannel, currency).valueMinor;
  const rows = ads.map(({ ad, leadCount, revenue }) => {
    const adRevenue = sumMoney(revenue, currency);
    return {
      id: ad.id,
      label: ad.headline || t('knowledge:ads.untitled'),
      caption: t('ads.leads', { total: leadCount }),
      valueText: formatMoney(adRevenue),
      detail: t('revenue.share', {
        percent: formatPercent(getRatio(adRevenue.valueMinor, totalMinor)),
      }),
      segments: [{ value: adRevenue.valueMinor, color: colors.success }],
    };
  });
  return (
    <ReportCard title={t('ads.title')}>
      <BarChart rows={rows} emptyMessage={t('ads.empty')} />
    </ReportCard>
  );
}
