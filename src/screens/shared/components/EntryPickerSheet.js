import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import {
  Divider,
  EmptyState,
  Icon,
  ListRow,
  NoResultsState,
  PagedList,
  SearchSheet,
} from '../../../components';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { chooseTextLocale } from '../../../i18n/languages';
import { useListKnowledgeInfiniteQuery } from '../../../redux/endpoints/knowledge';

function EntryList({ searchText, selectedId, onSelect }) {
  const { t, i18n } = useTranslation('conversation');
  const q = useDebouncedValue(searchText) || undefined;
  const query = useListKnowledgeInfiniteQuery({ q }, { refetchOnMountOrArgChange: true });
  const renderEntry = ({ item: entry }) => (
    <ListRow
      title={entry.title}
      subtitle={entry.answers[chooseTextLocale(entry.answers, i18n.language)]}
      aria-selected={entry.id === selectedId}
      chevron={false}
      trailing={entry.id === selectedId && <Icon icon={Check} color="accent" />}
      onPress={() => onSelect(entry)}
    />
  );
  const emptyState = (
    <EmptyState icon={BookOpen} title={t('draft.noAnswers')} message={t('draft.noAnswersHint')} />
  );
  return (
    <PagedList
      query={query}
      renderItem={renderEntry}
      ItemSeparatorComponent={Divider}
      empty={q ? <NoResultsState /> : emptyState}
    />
  );
}

/** Choosing closes the sheet and calls `onSelect` with the KnowledgeEntry. */
export function EntryPickerSheet({ title, selectedId, onSelect, onClose }) {
  function selectEntry(entry) {
    onClose();
    onSelect(entry);
  }

  return (
    <SearchSheet visible title={title} onClose={onClose}>
      {(searchText) => (
        <EntryList searchText={searchText} selectedId={selectedId} onSelect={selectEntry} />
      )}
    </SearchSheet>
  );
}
