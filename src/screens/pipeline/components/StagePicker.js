import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, SelectField } from '../../../components';
import { useStages } from '../../../hooks/useSharedData';
import { useDealLabels } from '../../shared/hooks/useDealLabels';

/** Lists the stages with `stageId` ticked, and calls `onSelect({stageId, name})`. */
export function StageSheet({ stageId, excludedStageId, onSelect, onClose }) {
  const { t } = useTranslation('pipeline');
  const { getStageLabel } = useDealLabels();
  const options = useStages()
    .filter(({ id }) => id !== excludedStageId)
    .map(({ id }) => ({ value: id, label: getStageLabel(id) }));
  return (
    <OptionSheet
      visible
      title={t('fields.stage')}
      options={options}
      value={stageId}
      onSelect={(id) => onSelect({ stageId: id, name: getStageLabel(id) })}
      onClose={onClose}
    />
  );
}

/** A field that opens a StageSheet. */
export function StageField({ label, error, ...sheetProps }) {
  const { getStageLabel } = useDealLabels();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        error={error}
        value={getStageLabel(sheetProps.stageId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <StageSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
