import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { NoResultsState, PagedList, SearchField } from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { spacing } from '../../../theme';
import { useContactSearch } from '../hooks/useContactSearch';
import { ContactRow } from './ContactRow';

/** A search field above the matching contacts. `empty` shows when the organization has none. */
export function ContactList({ ref, empty, onSelect }) {
  const { t } = useTranslation('contacts');
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim());
  const { query, items } = useContactSearch(searchText);
  const renderItem = useCallback(
    ({ item }) => <ContactRow contact={item} onSelect={onSelect} />,
    [onSelect],
  );
  return (
    <>
      <SearchField
        value={inputText}
        placeholder={t('searchPlaceholder')}
        style={styles.search}
        onChangeText={setInputText}
      />
      <PagedList
        key={searchText}
        ref={ref}
        query={query}
        items={items}
        empty={searchText ? <NoResultsState /> : empty}
        renderItem={renderItem}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
