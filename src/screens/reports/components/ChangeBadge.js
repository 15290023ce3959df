import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { getChangeRatio } from '../aggregates';

const UNCHANGED = { labelKey: 'change.none', tone: 'neutral' };
const MIN_VISIBLE_RATIO = 0.005;

const APPEARANCES = {
  amount: {
    increase: { labelKey: 'change.more', tone: 'success', icon: ArrowUp },
    decrease: { labelKey: 'change.less', tone: 'danger', icon: ArrowDown },
  },
  duration: {
    increase: { labelKey: 'change.slower', tone: 'danger', icon: ArrowUp },
    decrease: { labelKey: 'change.faster', tone: 'success', icon: ArrowDown },
  },
};

/** Compares `current` with the `previous` period. It is absent when that period has no figure. */
export function ChangeBadge({ current, previous, kind = 'amount' }) {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormat();
  const ratio = getChangeRatio(current, previous);
  if (ratio === null) {
    return null;
  }
  const direction = ratio > 0 ? 'increase' : 'decrease';
  const { labelKey, ...badgeProps } =
    Math.abs(ratio) < MIN_VISIBLE_RATIO ? UNCHANGED : APPEARANCES[kind][direction];
  const label = t(labelKey, { percent: formatPercent(Math.abs(ratio)) });
  return (
    <View accessible accessibilityLabel={t('change.summary', { change: label })}>
      <Badge label={label} {...badgeProps} />
    </View>
  );
}
