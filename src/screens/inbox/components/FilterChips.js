import { useTranslation } from 'react-i18next';

import { ChannelIcon, Chip, ChipRow } from '../../../components';
import { useConversationCounts } from '../../../hooks/useConversationCounts';
import { useFormat } from '../../../hooks/useFormat';
import { useChannels } from '../../../hooks/useSharedData';

const FILTERS = [
  { filter: 'all' },
  { filter: 'needs_reply', countField: 'needsReply' },
  { filter: 'mine', countField: 'mine' },
  { filter: 'unassigned', countField: 'unassigned' },
  { filter: 'awaiting_approval', countField: 'awaitingApproval' },
];

/** `selection` is `{filter, channelId}`. */
export function FilterChips({ selection, onSelect }) {
  const { t } = useTranslation('inbox');
  const { formatCount } = useFormat();
  const counts = useConversationCounts();
  const channels = useChannels();

  function getLabel({ filter, countField }) {
    const name = t(`filters.${filter}`);
    return counts[countField] ? `${name} ${formatCount(counts[countField])}` : name;
  }

  return (
    <ChipRow>
      {FILTERS.map((item) => (
        <Chip
          key={item.filter}
          label={getLabel(item)}
          selected={!selection.channelId && selection.filter === item.filter}
          onPress={() => onSelect({ filter: item.filter })}
        />
      ))}
      {channels.map(({ id, type, label }) => (
        <Chip
          key={id}
          label={label}
          leading={<ChannelIcon type={type} size={18} round />}
          selected={selection.channelId === id}
          onPress={() => onSelect({ filter: 'all', channelId: id })}
        />
      ))}
    </ChipRow>
  );
}
