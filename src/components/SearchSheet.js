import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

function SearchContent({ renderResults }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  return (
    <>
      <SearchField
        value={searchText}
        placeholder={t('search.placeholder')}
        onChangeText={setSearchText}
      />
      <View style={styles.results}>{renderResults(searchText.trim())}</View>
    </>
  );
}

/** A sheet with a search field above the list that `children(searchText)` renders. */
export function SearchSheet({ children, ...sheetProps }) {
  return (
    <Sheet {...sheetProps} scrollable={false}>
      <SearchContent renderResults={children} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // A fixed height keeps the search field still while the results change.
  results: { height: 420, flexShrink: 1, overflow: 'hidden' },
});
