import BookOpen from 'lucide-react-native/icons/book-open';
import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  BusyBanner,
  Button,
  EmptyState,
  IconButton,
  ImportResultSheet,
  NoResultsState,
  Screen,
  SearchField,
  StackHeader,
} from '../../components';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSpreadsheetImport } from '../../hooks/useSpreadsheetImport';
import {
  useImportKnowledgeMutation,
  useListKnowledgeInfiniteQuery,
} from '../../redux/endpoints/knowledge';
import { spacing } from '../../theme';
import { CardList } from './components/CardList';
import { EntryCard } from './components/EntryCard';
import { ImportSheet } from './components/ImportSheet';
import { KnowledgeTools } from './components/KnowledgeTools';

export function KnowledgeScreen({ navigation }) {
  const { t } = useTranslation('knowledge');
  const [searchText, setSearchText] = useState('');
  const [isImportOpen, setIsImportOpen] = useState(false);
  const q = useDebouncedValue(searchText.trim()) || undefined;
  const query = useListKnowledgeInfiniteQuery({ q }, { refetchOnMountOrArgChange: true });
  const [importKnowledge] = useImportKnowledgeMutation();
  const { startImport, isImporting, result, clearResult } = useSpreadsheetImport(importKnowledge);

  const openEntry = (entryId) => navigation.navigate('KnowledgeEntry', { entryId });
  const actions = (
    <>
      <IconButton
        icon={FileUp}
        label={t('import.title')}
        disabled={isImporting}
        onPress={() => setIsImportOpen(true)}
      />
      <IconButton icon={Plus} variant="link" label={t('entry.new')} onPress={() => openEntry()} />
    </>
  );
  const emptyState = (
    <EmptyState icon={BookOpen} title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
      <Button
        label={t('list.startFromTopic')}
        style={styles.firstAction}
        onPress={() => navigation.navigate('StarterTopics')}
      />
      <Button label={t('writeAnswer')} variant="link" onPress={() => openEntry()} />
    </EmptyState>
  );

  return (
    <Screen header={<StackHeader title={t('title')} actions={actions} />}>
      <SearchField
        value={searchText}
        placeholder={t('list.search')}
        style={styles.search}
        onChangeText={setSearchText}
      />
      {isImporting && <BusyBanner label={t('import.running')} />}
      <CardList
        query={query}
        header={q ? undefined : <KnowledgeTools />}
        empty={q ? <NoResultsState /> : emptyState}
        renderItem={({ item }) => <EntryCard entry={item} onPress={() => openEntry(item.id)} />}
      />
      <ImportSheet
        visible={isImportOpen}
        onChooseFile={startImport}
        onClose={() => setIsImportOpen(false)}
      />
      <ImportResultSheet result={result} onClose={clearResult} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  firstAction: { alignSelf: 'stretch', marginTop: spacing.sm },
});
