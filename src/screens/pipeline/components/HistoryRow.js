import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useUser } from '../../../hooks/useSharedData';
import { useStageName } from '../../../hooks/useStageName';
import { FromChatBadge } from '../../shared/components/FromChatBadge';
import { CLOSED_OUTCOMES } from '../outcomes';

const EVENT_ICONS = {
  ...CLOSED_OUTCOMES,
  created: { icon: CirclePlus, tone: 'accent' },
  moved: { icon: ArrowRight, tone: 'accent' },
  reopened: { icon: RotateCcw, tone: 'accent' },
};

/** @param {{event: import('../../../api/schema').components['schemas']['StageEvent']}} props */
export function HistoryRow({ event }) {
  const { t } = useTranslation('pipeline');
  const { formatDateTime } = useFormat();
  const getStageName = useStageName();
  const user = useUser(event.userId);
  const { icon, tone } = EVENT_ICONS[event.kind];
  const isByAi = event.by === 'ai';
  return (
    <ListRow
      icon={icon}
      mirrored
      iconColor={isByAi ? 'ai' : tone}
      title={t(`history.${event.kind}`, { stage: getStageName(event.toStage) })}
      subtitle={formatDateTime(event.at)}
      value={user?.displayName}
      trailing={isByAi && <FromChatBadge />}
    />
  );
}
