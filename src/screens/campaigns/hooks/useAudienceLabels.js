import { useTranslation } from 'react-i18next';

import { useFormat } from '../../../hooks/useFormat';
import { useStages } from '../../../hooks/useSharedData';
import { useStageName } from '../../../hooks/useStageName';

/** Returns `getLabels(audience)`: the text of each filter of an Audience, falsy where it is not set. */
export function useAudienceLabels() {
  const { t } = useTranslation('campaigns');
  const { joinParts } = useFormat();
  const stages = useStages();
  const getStageName = useStageName();

  function getStageLabel(stageId) {
    return getStageName(stages.find(({ id }) => id === stageId)) || t('audience.removedStage');
  }

  return ({ stageIds = [], outcome, sourceChannelType, activeWithinDays, inactiveForDays }) => ({
    stage: joinParts(stageIds.map(getStageLabel)),
    outcome: outcome && t(`audience.outcomes.${outcome}`),
    source: sourceChannelType && t(`common:channelTypes.${sourceChannelType}`),
    activity: joinParts([
      activeWithinDays && t('audience.activeWithin', { count: activeWithinDays }),
      inactiveForDays && t('audience.inactiveFor', { count: inactiveForDays }),
    ]),
  });
}
