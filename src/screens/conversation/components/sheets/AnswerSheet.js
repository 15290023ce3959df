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
} from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { useToast } from '../../../../hooks/useToast';
import { useChooseDraftAnswerMutation } from '../../../../redux/endpoints/drafts';
import { useListKnowledgeInfiniteQuery } from '../../../../redux/endpoints/knowledge';
import { SearchSheet } from './SearchSheet';

function EntryList({ searchText, selectedId, onSelect }) {
  const { t, i18n } = useTranslation('conversation');
  const q = useDebouncedValue(searchText) || undefined;
  const query = useListKnowledgeInfiniteQuery({ q });
  const renderEntry = ({ item: { id, title, answers } }) => (
    <ListRow
      title={title}
      subtitle={answers[i18n.language] || Object.values(answers)[0]}
      aria-selected={id === selectedId}
      chevron={false}
      trailing={id === selectedId && <Icon icon={Check} color="accent" />}
      onPress={() => onSelect(id)}
    />
  );
  return (
    <PagedList
      query={query}
      renderItem={renderEntry}
      ItemSeparatorComponent={Divider}
      empty={
        q ? (
          <NoResultsState />
        ) : (
          <EmptyState
            icon={BookOpen}
            title={t('draft.noAnswers')}
            message={t('draft.noAnswersHint')}
          />
        )
      }
    />
  );
}

export function AnswerSheet({ draft, onClose }) {
  const { t } = useTranslation('conversation');
  const { showError } = useToast();
  const [chooseDraftAnswer] = useChooseDraftAnswerMutation();

  function chooseEntry(entryId) {
    onClose();
    chooseDraftAnswer({ draft, entryId }).unwrap().catch(showError);
  }

  return (
    <SearchSheet title={t('draft.chooseAnswer')} onClose={onClose}>
      {(searchText) => (
        <EntryList searchText={searchText} selectedId={draft.entryId} onSelect={chooseEntry} />
      )}
    </SearchSheet>
  );
}
