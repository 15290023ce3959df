import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, SearchField } from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useListConversationsInfiniteQuery } from '../../redux/endpoints/conversations';
import { spacing } from '../../theme';
import { ConversationList } from './components/ConversationList';
import { FilterChips } from './components/FilterChips';
import { InboxHeader } from './components/InboxHeader';

const INBOX_QUERY_OPTIONS = {
  refetchOnReconnect: false,
  selectFromResult: ({ data }) => ({
    isEmpty: data?.pages.every(({ items }) => items.length === 0),
  }),
};

/** Its subscription also keeps the whole inbox in memory, for offline search under any filter. */
function useIsInboxEmpty() {
  return useListConversationsInfiniteQuery({ filter: 'all' }, INBOX_QUERY_OPTIONS).isEmpty;
}

export function InboxScreen() {
  const { t } = useTranslation('inbox');
  const [selection, setSelection] = useState({ filter: 'all' });
  const [searchInput, setSearchInput] = useState('');
  const searchText = useDebouncedValue(searchInput.trim());
  const isFiltered = selection.filter !== 'all' || Boolean(selection.channelId || searchInput);
  const hasControls = !useIsInboxEmpty() || isFiltered;
  return (
    <Screen header={<InboxHeader />}>
      {hasControls && (
        <>
          <SearchField
            value={searchInput}
            placeholder={t('searchPlaceholder')}
            style={styles.search}
            onChangeText={setSearchInput}
          />
          <FilterChips selection={selection} onSelect={setSelection} />
        </>
      )}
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
