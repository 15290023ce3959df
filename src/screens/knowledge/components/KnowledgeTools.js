import { useNavigation } from '@react-navigation/native';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, CountBadge, Icon, Text } from '../../../components';
import { useListUnansweredQuestionsQuery } from '../../../redux/endpoints/knowledge';
import { spacing } from '../../../theme';

function ToolTile({ label, icon, color = 'accent', count = 0, routeName }) {
  const navigation = useNavigation();
  return (
    <Card style={styles.tile} onPress={() => navigation.navigate(routeName)}>
      <View style={styles.iconRow}>
        <Icon icon={icon} color={color} />
        {count > 0 && <CountBadge count={count} />}
      </View>
      <Text variant="label" weight="semibold">
        {label}
      </Text>
    </Card>
  );
}

export function KnowledgeTools() {
  const { t } = useTranslation('knowledge');
  const { data: groups } = useListUnansweredQuestionsQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (
    <View style={styles.grid}>
      <ToolTile label={t('try.title')} icon={Sparkles} color="ai" routeName="TryQuestion" />
      <ToolTile
        label={t('unanswered.title')}
        icon={MessageCircleQuestionMark}
        color="warning"
        count={groups?.length}
        routeName="UnansweredQuestions"
      />
      <ToolTile label={t('starters.title')} icon={Lightbulb} routeName="StarterTopics" />
      <ToolTile label={t('ads.title')} icon={Megaphone} routeName="Ads" />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, flexBasis: '40%' },
  iconRow: {
    minHeight: 22,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
