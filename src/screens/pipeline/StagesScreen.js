import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ListCard,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../../components';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useGetPipelineQuery } from '../../redux/endpoints/deals';
import { useListStagesQuery } from '../../redux/endpoints/shared';
import { useReorderStagesMutation } from '../../redux/endpoints/stages';
import { useServices } from '../../services/ServicesContext';
import { RemoveStageSheet } from './components/RemoveStageSheet';
import { StageNameSheet } from './components/StageNameSheet';
import { StageRow } from './components/StageRow';

function StageList({ stages }) {
  const { t } = useTranslation('pipeline');
  const { haptics } = useServices();
  const reportResult = useMutationFeedback();
  const { data: summaries } = useGetPipelineQuery();
  const [reorderStages, { isLoading: isReordering }] = useReorderStagesMutation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  function swapStages(index, otherIndex) {
    const reordered = [...stages];
    [reordered[index], reordered[otherIndex]] = [stages[otherIndex], stages[index]];
    haptics.playSelection();
    reportResult(reorderStages(reordered));
  }

  return (
    <>
      <ListCard>
        {stages.map((stage, index) => (
          <StageRow
            key={stage.id}
            stage={stage}
            dealCount={summaries?.find(({ stageId }) => stageId === stage.id)?.dealCount}
            canMoveUp={!isReordering && index > 0}
            canMoveDown={!isReordering && index < stages.length - 1}
            onMove={(step) => swapStages(index, index + step)}
            onEdit={() => setSheet({ type: 'name', stage })}
          />
        ))}
      </ListCard>
      <Button
        variant="tonal"
        icon={Plus}
        label={t('stages.add')}
        onPress={() => setSheet({ type: 'name' })}
      />
      {sheet?.type === 'name' && (
        <StageNameSheet
          stage={sheet.stage}
          canRemove={Boolean(sheet.stage) && stages.length > 1}
          onRemove={() => setSheet({ type: 'remove', stage: sheet.stage })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'remove' && (
        <RemoveStageSheet stage={sheet.stage} stages={stages} onClose={closeSheet} />
      )}
    </>
  );
}

export function StagesScreen() {
  const { t } = useTranslation('pipeline');
  const query = useListStagesQuery();
  return (
    <Screen header={<StackHeader title={t('stages.title')} />}>
      <QueryContent query={query}>
        {(stages) => (
          <ScrollContent onRefresh={query.refetch}>
            <Text variant="label" color="textMuted">
              {t('stages.hint')}
            </Text>
            <StageList stages={stages} />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
