import Check from 'lucide-react-native/icons/check';
import { FlatList } from 'react-native';

import { matchesSearch } from '../format';
import { Divider } from './Card';
import { NoResultsState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchSheet } from './SearchSheet';
import { Sheet } from './Sheet';

function OptionList({ options, value, searchText, onSelect }) {
  const matches = options.filter(({ label, subtitle }) =>
    matchesSearch(searchText, [label, subtitle]),
  );

  function renderOption({ item: { value: optionValue, label, ...rowProps } }) {
    const isSelected = optionValue === value;
    return (
      <ListRow
        {...rowProps}
        title={label}
        aria-selected={isSelected}
        chevron={false}
        trailing={isSelected && <Icon icon={Check} color="accent" />}
        onPress={() => onSelect(optionValue)}
      />
    );
  }

  return (
    <FlatList
      data={matches}
      keyExtractor={(option) => String(option.value)}
      renderItem={renderOption}
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={NoResultsState}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
    />
  );
}

/**
 * A picker, or a menu when it has no `value`. Choosing closes it and calls `onSelect(value)`.
 *
 * @param {object} props
 * @param {{value: unknown, label: string}[]} props.options An option's other fields go to its
 *   ListRow: `subtitle`, `icon`, `leading`, `destructive`, `disabled`.
 */
export function OptionSheet({ options, value, searchable, onSelect, ...sheetProps }) {
  function selectOption(optionValue) {
    sheetProps.onClose();
    onSelect(optionValue);
  }

  const renderList = (searchText) => (
    <OptionList options={options} value={value} searchText={searchText} onSelect={selectOption} />
  );

  return searchable ? (
    <SearchSheet {...sheetProps}>{renderList}</SearchSheet>
  ) : (
    <Sheet {...sheetProps} scrollable={false}>
      {renderList('')}
    </Sheet>
  );
}
