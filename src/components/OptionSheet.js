import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { matchesSearch } from '../format';
import { Divider } from './Card';
import { NoResultsState } from './EmptyState';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

function OptionList({ options, value, searchable, onSelect }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, subtitle }) => matchesSearch(query, [label, subtitle]));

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
    <>
      {searchable && (
        <SearchField value={query} placeholder={t('search.placeholder')} onChangeText={setQuery} />
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={NoResultsState}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        style={searchable && styles.searchResults}
      />
    </>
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

  return (
    <Sheet {...sheetProps} scrollable={false}>
      <OptionList options={options} value={value} searchable={searchable} onSelect={selectOption} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  searchResults: { height: 420 },
});
