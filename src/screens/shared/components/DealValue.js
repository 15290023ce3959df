import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useMoney } from '../../../hooks/useMoney';

const COLORS_BY_OUTCOME = { open: 'textPrimary', won: 'success', lost: 'textMuted' };

/** @param {{deal: import('../../../api/schema').components['schemas']['Deal']}} props */
export function DealValue({ deal, size }) {
  const { t } = useTranslation('pipeline');
  const { formatMoney } = useMoney();
  return deal.valueMinor > 0 ? (
    <Text weight="bold" size={size} color={COLORS_BY_OUTCOME[deal.outcome]}>
      {formatMoney(deal)}
    </Text>
  ) : (
    <Text variant="label" color="textMuted">
      {t('noValue')}
    </Text>
  );
}
