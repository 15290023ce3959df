import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../../hooks/useFormat';
import { useStageName } from '../../../../hooks/useStageName';
import { colors } from '../../../../theme';
import { getRatio, sumField } from '../../aggregates';
import { BarChart } from '../charts/BarChart';
import { Legend } from '../charts/Legend';
import { ReportCard } from '../ReportCard';

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function FunnelCard({ report: { funnel } }) {
  const { t } = useTranslation('reports');
  const { formatNumber, formatPercent } = useFormat();
  const getStageName = useStageName();
  const hasLeads = funnel.conversationCount > 0;
  const formatShare = (count) => formatPercent(getRatio(count, funnel.conversationCount));
  const steps = [
    { id: 'started', label: t('funnel.started'), value: funnel.conversationCount },
    ...funnel.stages.map(({ stage, dealCount }) => ({
      id: stage.id,
      label: getStageName(stage),
      value: dealCount,
    })),
    { id: 'won', label: t('funnel.won'), value: funnel.wonCount, color: colors.success },
  ];
  const rows = steps.map(({ id, label, value, color = colors.accent }) => ({
    id,
    label,
    valueText: formatNumber(value),
    detail: t('funnel.share', { percent: formatShare(value) }),
    segments: [{ value, color }],
  }));
  return (
    <ReportCard
      title={t('funnel.title')}
      headline={hasLeads && formatShare(funnel.wonCount)}
      change={{
        current: getRatio(funnel.wonCount, funnel.conversationCount),
        previous: getRatio(funnel.previousWonCount, funnel.previousConversationCount),
      }}
    >
      <BarChart rows={hasLeads ? rows : []} emptyMessage={t('funnel.empty')} />
    </ReportCard>
  );
}

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function StageMovementsCard({ report: { stageMovements, previousStageMoveCount } }) {
  const { t } = useTranslation('reports');
  const { formatNumber, joinParts } = useFormat();
  const getStageName = useStageName();
  const getSegments = (movements) => [
    { label: t('movements.byAi'), value: sumField(movements, 'byAiCount'), color: colors.ai },
    {
      label: t('movements.byPeople'),
      value: sumField(movements, 'byUserCount'),
      color: colors.accent,
    },
  ];
  const totalSegments = getSegments(stageMovements);
  const moveCount = sumField(totalSegments, 'value');
  const rows = stageMovements.map((movement) => {
    const segments = getSegments([movement]);
    return {
      id: movement.stage.id,
      label: getStageName(movement.stage),
      valueText: formatNumber(sumField(segments, 'value')),
      detail: joinParts(segments.map(({ label, value }) => `${formatNumber(value)} ${label}`)),
      segments,
    };
  });
  return (
    <ReportCard
      title={t('movements.title')}
      headline={moveCount + previousStageMoveCount > 0 && formatNumber(moveCount)}
      change={{ current: moveCount, previous: previousStageMoveCount }}
    >
      <BarChart rows={moveCount > 0 ? rows : []} emptyMessage={t('movements.empty')} />
      {moveCount > 0 && <Legend segments={totalSegments} />}
    </ReportCard>
  );
}
