import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStages } from '../../../hooks/useSharedData';
import { useStageName } from '../../../hooks/useStageName';
import { useGetPipelineQuery } from '../../../redux/endpoints/deals';
import { CLOSED_OUTCOMES } from '../outcomes';

/**
 * @typedef {object} BoardColumn
 * @property {string} key
 * @property {string} name
 * @property {import('../../../api/schema').components['schemas']['DealOutcome']} outcome
 * @property {string} [stageId] Set when `outcome` is `open`, like the fields below.
 * @property {number} [dealCount]
 * @property {import('../../../api/schema').components['schemas']['Money'][]} [totals]
 */

/** @returns {BoardColumn[]} A column for each stage, then Won and Lost. */
export function useBoardColumns() {
  const { t } = useTranslation('pipeline');
  const stages = useStages();
  const getStageName = useStageName();
  const { data: summaries } = useGetPipelineQuery();
  return useMemo(
    () => [
      ...stages.map((stage) => ({
        ...summaries?.find(({ stageId }) => stageId === stage.id),
        key: stage.id,
        name: getStageName(stage),
        outcome: 'open',
        stageId: stage.id,
      })),
      ...Object.keys(CLOSED_OUTCOMES).map((outcome) => ({
        key: outcome,
        name: t(`outcomes.${outcome}`),
        outcome,
      })),
    ],
    [getStageName, stages, summaries, t],
  );
}
