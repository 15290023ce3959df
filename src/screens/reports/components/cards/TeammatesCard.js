import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { useMoney } from '../../../../hooks/useMoney';
import { useUsers } from '../../../../hooks/useSharedData';
import { colors } from '../../../../theme';
import { sumMoney } from '../../aggregates';
import { BarChart } from '../charts/BarChart';
import { ReportCard } from '../ReportCard';

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function TeammatesCard({ report: { teammates }, currency }) {
  const { t } = useTranslation('reports');
  const { formatDuration } = useFormat();
  const { formatMoney } = useMoney();
  const users = useUsers();
  const rows = teammates
    .map((teammate) => ({ ...teammate, total: sumMoney(teammate.revenue, currency) }))
    .sort((first, second) => second.total.valueMinor - first.total.valueMinor)
    .map(({ userId, medianReplySeconds, replyCount, total }) => {
      const name = users.find(({ id }) => id === userId)?.displayName ?? '';
      return {
        id: userId,
        label: name,
        leading: <Avatar name={name} size={32} />,
        caption:
          replyCount > 0 &&
          t('teammates.replyTime', { duration: formatDuration(medianReplySeconds) }),
        valueText: formatMoney(total),
        detail: t('replyCount', { total: replyCount }),
        segments: [{ value: total.valueMinor, color: colors.success }],
      };
    });
  return (
    <ReportCard title={t('teammates.title')}>
      <BarChart rows={rows} emptyMessage={t('teammates.empty')} />
    </ReportCard>
  );
}
