import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryContent, Screen, ScrollContent, StackHeader } from '../../components';
import { useListUnansweredQuestionsQuery } from '../../redux/endpoints/knowledge';
import { QuestionGroupCard } from './components/QuestionGroupCard';

export function UnansweredQuestionsScreen() {
  const { t } = useTranslation('knowledge');
  const query = useListUnansweredQuestionsQuery(undefined, { refetchOnMountOrArgChange: true });
  return (
    <Screen header={<StackHeader title={t('unanswered.title')} />}>
      <QueryContent query={query}>
        {(groups) => (
          <ScrollContent onRefresh={query.refetch}>
            {groups.length === 0 && (
              <EmptyState
                icon={CircleCheck}
                title={t('unanswered.emptyTitle')}
                message={t('unanswered.emptyMessage')}
              />
            )}
            {groups.map((group) => (
              <QuestionGroupCard key={group.draftIds[0]} group={group} />
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
