import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import { useStageName } from '../../../hooks/useStageName';
import { useDeleteStageMutation } from '../../../redux/endpoints/stages';
import { StageField } from './StagePicker';

function findAdjacentStage(stages, stage) {
  const index = stages.findIndex(({ id }) => id === stage.id);
  return stages[index - 1] ?? stages[index + 1];
}

/**
 * Removes `stage`, one of at least two `stages`, after asking where its deals go.
 *
 * @param {object} props
 * @param {import('../../../api/schema').components['schemas']['Stage']} props.stage
 * @param {import('../../../api/schema').components['schemas']['Stage'][]} props.stages
 */
export function RemoveStageSheet({ stage, stages, onClose }) {
  const { t } = useTranslation('pipeline');
  const getStageName = useStageName();
  const reportResult = useMutationFeedback();
  const [deleteStage, { isLoading }] = useDeleteStageMutation();
  const [moveToStageId, setMoveToStageId] = useState(() => findAdjacentStage(stages, stage).id);

  async function removeStage() {
    const request = deleteStage({ stageId: stage.id, moveToStageId });
    if (await reportResult(request, t('stages.removed'))) {
      onClose();
    }
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('stages.removeTitle', { stage: getStageName(stage) })}
      message={t('stages.removeMessage')}
      confirmLabel={t('common:actions.remove')}
      loading={isLoading}
      onConfirm={removeStage}
      onClose={onClose}
    >
      <StageField
        label={t('stages.moveDealsTo')}
        stageId={moveToStageId}
        excludedStageId={stage.id}
        onSelect={({ stageId }) => setMoveToStageId(stageId)}
      />
    </ConfirmSheet>
  );
}
