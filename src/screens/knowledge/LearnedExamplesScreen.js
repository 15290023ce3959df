import Sparkles from 'lucide-react-native/icons/sparkles';
import ThumbsDown from 'lucide-react-native/icons/thumbs-down';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  EmptyState,
  IconButton,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  Text,
} from '../../components';
import { useFormat } from '../../hooks/useFormat';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import {
  useDeleteLearnedExampleMutation,
  useListLearnedExamplesInfiniteQuery,
} from '../../redux/endpoints/knowledge';
import { CardList } from './components/CardList';

function ExampleCard({ example: { text, positive, createdAt }, onRemove }) {
  const { t } = useTranslation('knowledge');
  const { formatDay, joinParts } = useFormat();
  return (
    <ListCard>
      <ListRow
        icon={positive ? ThumbsUp : ThumbsDown}
        iconColor={positive ? 'success' : 'danger'}
        title={text}
        subtitle={joinParts([
          positive ? t('learned.right') : t('learned.wrong'),
          formatDay(createdAt),
        ])}
        trailing={
          <IconButton
            icon={Trash}
            size={18}
            variant="ghost"
            label={t('learned.remove')}
            onPress={onRemove}
          />
        }
      />
    </ListCard>
  );
}

export function LearnedExamplesScreen({ route }) {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [exampleToRemove, setExampleToRemove] = useState(null);
  const query = useListLearnedExamplesInfiniteQuery(route.params.entryId, {
    refetchOnMountOrArgChange: true,
  });
  const [deleteLearnedExample, { isLoading }] = useDeleteLearnedExampleMutation();

  async function removeExample() {
    await reportResult(deleteLearnedExample(exampleToRemove.id), t('learned.removed'));
    setExampleToRemove(null);
  }

  return (
    <Screen header={<StackHeader title={t('learned.title')} />}>
      <CardList
        query={query}
        header={
          <Text variant="label" color="textMuted">
            {t('learned.hint')}
          </Text>
        }
        empty={<EmptyState icon={Sparkles} title={t('learned.emptyTitle')} />}
        renderItem={({ item }) => (
          <ExampleCard example={item} onRemove={() => setExampleToRemove(item)} />
        )}
      />
      <ConfirmSheet
        visible={exampleToRemove !== null}
        title={t('learned.removeTitle')}
        message={exampleToRemove?.text}
        confirmLabel={t('common:actions.remove')}
        destructive
        loading={isLoading}
        onConfirm={removeExample}
        onClose={() => setExampleToRemove(null)}
      />
    </Screen>
  );
}
