import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { useStages } from '../../../hooks/useSharedData';
import { useStageName } from '../../../hooks/useStageName';

const countDaysSince = (time) => differenceInCalendarDays(Date.now(), time);

export function useDealLabels() {
  const { t } = useTranslation('pipeline');
  const { formatDate } = useFormat();
  const stages = useStages();
  const getStageName = useStageName();
  const getStageLabel = (stageId) => getStageName(stages.find(({ id }) => id === stageId));

  /** The stage of an open deal, or the outcome of a closed one. */
  function getStatusLabel({ outcome, stageId }) {
    return outcome === 'open' ? getStageLabel(stageId) : t(`outcomes.${outcome}`);
  }

  /** How long an open deal has been in its stage, or the day that a closed one closed. */
  function getAgeLabel({ closedAt, stageChangedAt }) {
    if (closedAt) {
      return formatDate(closedAt);
    }
    const count = countDaysSince(stageChangedAt);
    return count > 0 ? t('days', { count }) : t('common:time.today');
  }

  return { getStageLabel, getStatusLabel, getAgeLabel };
}
