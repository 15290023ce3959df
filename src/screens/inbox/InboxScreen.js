import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { spacing } from '../../theme';
import { ConversationList } from './components/ConversationList';
import { FilterChips } from './components/FilterChips';
import { InboxHeader } from './components/InboxHeader';

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const [selection, setSelection] = useState({ filter: 'all' });
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDebouncedValue(searchInput.trim());
  return (
    <Screen header={<InboxHeader />}>
      <SearchField
        value={searchInput}
        placeholder={t('searchPlaceholder')}
        style={styles.search}
        onChangeText={setSearchInput}
      />
      <FilterChips selection={selection} onSelect={setSelection} />
      <ConversationList
        filter={selection.filter}
        channelId={selection.channelId}
        searchText={searchText}
        onShowAll={() => setSelection({ filter: 'all' })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
