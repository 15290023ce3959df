import { useTranslation } from 'react-i18next';

import { detectDirection, isolateLeftToRight } from '../format';
import { useIsRightToLeft } from './useIsRightToLeft';
import { useMoney } from './useMoney';
import { useStages } from './useSharedData';
import { useStageName } from './useStageName';

/** Returns `describeCrmChange(change)`, one line that says what the AI changed. */
export function useCrmChangeText() {
  const { t } = useTranslation('conversation');
  const { formatMoney } = useMoney();
  const isRightToLeft = useIsRightToLeft();
  const stages = useStages();
  const getStageName = useStageName();

  function formatValue({ type, value, amount }) {
    if (type === 'deal_valued') {
      return formatMoney(amount);
    }
    if (type === 'stage_moved' || type === 'stage_suggested') {
      return getStageName(stages.find(({ name }) => name === value)) || value;
    }
    return isRightToLeft && detectDirection(value) === 'ltr' ? isolateLeftToRight(value) : value;
  }

  return (change) =>
    t(`crmChanges.${change.type}`, {
      field: change.field && t(`contactFields.${change.field}`),
      value: formatValue(change),
    });
}
