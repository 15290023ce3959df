import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plug from 'lucide-react-native/icons/plug';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, IconButton, ListRow, ProgressBar, Text } from '../../../components';
import { useHasRole } from '../../../hooks/useCurrentUser';
import {
  useGetKnowledgeSummaryQuery,
  useListChannelsQuery,
  useListUsersQuery,
} from '../../../redux/endpoints/shared';
import { selectIsSetupDismissed, setupDismissed } from '../../../redux/preferencesSlice';
import { spacing } from '../../../theme';

/** The steps of a new organization, or none until their state is known. */
function useSetupSteps() {
  const isAdmin = useHasRole('admin');
  const isDismissed = useSelector(selectIsSetupDismissed);
  const options = { skip: !isAdmin || isDismissed };
  const channels = useListChannelsQuery(undefined, options).currentData;
  const users = useListUsersQuery(undefined, options).currentData;
  const summary = useGetKnowledgeSummaryQuery(undefined, options).currentData;
  if (!channels || !users || !summary) {
    return [];
  }
  const hasAnswers = summary.entryCount > 0;
  const hasTeam = users.length > 1;
  return [
    { name: 'channel', icon: Plug, routeName: 'Channels', isDone: channels.length > 0 },
    {
      name: 'answers',
      icon: BookOpen,
      routeName: hasAnswers ? 'Knowledge' : 'StarterTopics',
      isDone: hasAnswers,
    },
    {
      name: 'team',
      icon: UsersRound,
      routeName: hasTeam ? 'Users' : 'InviteUser',
      isDone: hasTeam,
    },
  ];
}

/** Leads a new admin through connecting a channel, adding answers and inviting the team. */
export function SetupChecklist() {
  const { t } = useTranslation('inbox');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const steps = useSetupSteps();
  const doneCount = steps.filter(({ isDone }) => isDone).length;
  if (doneCount === steps.length) {
    return null;
  }
  const progress = t('setup.progress', { done: doneCount, total: steps.length });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold" style={styles.title}>
          {t('setup.title')}
        </Text>
        <Text variant="label" color="textMuted">
          {progress}
        </Text>
        <IconButton
          icon={X}
          size={18}
          variant="ghost"
          label={t('setup.dismiss')}
          onPress={() => dispatch(setupDismissed())}
        />
      </View>
      <ProgressBar value={doneCount / steps.length} label={progress} height={4} />
      {steps.map(({ name, icon, routeName, isDone }) => (
        <ListRow
          key={name}
          icon={isDone ? CircleCheck : icon}
          iconColor={isDone ? 'success' : 'accent'}
          title={t(`setup.steps.${name}`)}
          value={isDone && t('common:actions.done')}
          onPress={() => navigation.navigate(routeName)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 0,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    paddingVertical: 0,
  },
  header: { flexDirection: 'row', alignItems: 'center', marginEnd: -spacing.md },
  title: { flex: 1 },
});
