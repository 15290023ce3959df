import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../../hooks/useFormat';
import { sumField } from '../../aggregates';
import { getReplySegments } from '../../aiCounts';
import { Bar } from '../charts/Bar';
import { Legend } from '../charts/Legend';
import { EmptyChart, ReportCard } from '../ReportCard';

/** @param {{report: import('../../../../api/schema').components['schemas']['Report']}} props */
export function AiRepliesCard({ report: { from, to, aiCounts, previousAiCounts } }) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const segments = getReplySegments(aiCounts, t);
  const current = sumField(segments, 'value');
  const previous = sumField(getReplySegments(previousAiCounts, t), 'value');
  return (
    <ReportCard
      title={t('ai.title')}
      headline={current + previous > 0 && formatNumber(current)}
      change={{ current, previous }}
      onPress={() => navigation.navigate('AiConversations', { from, to })}
    >
      {current === 0 ? (
        <EmptyChart message={t('ai.empty')} />
      ) : (
        <>
          <Bar segments={segments} maxValue={current} />
          <Legend segments={segments} />
        </>
      )}
    </ReportCard>
  );
}
