import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hand from 'lucide-react-native/icons/hand';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Truck from 'lucide-react-native/icons/truck';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  ScrollContent,
  StackHeader,
  Text,
} from '../../components';
import {
  useListKnowledgeInfiniteQuery,
  useListStarterTopicsQuery,
} from '../../redux/endpoints/knowledge';
import { getPageItems } from '../../redux/paging';

const TOPIC_ICONS = {
  hours: Clock,
  location: MapPin,
  delivery: Truck,
  payment: CreditCard,
  returns: RotateCcw,
  greetings: Hand,
};

export function StarterTopicsScreen({ navigation }) {
  const { t, i18n } = useTranslation('knowledge');
  const query = useListStarterTopicsQuery(i18n.language);
  const { data: entryPages } = useListKnowledgeInfiniteQuery({});
  const entries = entryPages ? getPageItems(entryPages) : [];

  function renderTopic({ key, title, questions }) {
    // A second entry with the same questions would leave the AI unsure of both.
    const entry = entries.find((candidate) =>
      candidate.questions.some((question) => questions.includes(question)),
    );
    const params = entry ? { entryId: entry.id } : { initialValues: { title, questions } };
    return (
      <ListRow
        key={key}
        icon={TOPIC_ICONS[key]}
        title={title}
        subtitle={questions[0]}
        trailing={entry && <Badge tone="success" label={t('starters.added')} />}
        onPress={() => navigation.navigate('KnowledgeEntry', params)}
      />
    );
  }

  return (
    <Screen header={<StackHeader title={t('starters.title')} />}>
      <QueryContent query={query}>
        {(topics) => (
          <ScrollContent onRefresh={query.refetch}>
            <Text variant="label" color="textMuted">
              {t('starters.hint')}
            </Text>
            <ListCard>{topics.map(renderTopic)}</ListCard>
            <Button
              variant="tonal"
              icon={Plus}
              label={t('writeAnswer')}
              onPress={() => navigation.navigate('KnowledgeEntry')}
            />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
