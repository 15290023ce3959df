import { useIsFocused, useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, SectionTitle } from '../../../components';
import { useHasRole } from '../../../hooks/useCurrentUser';
import { useOrganization } from '../../../hooks/useSharedData';
import { useGetKnowledgeSummaryQuery } from '../../../redux/endpoints/shared';
import { ThresholdSlider } from './ThresholdSlider';

/** Saved replies for everybody, knowledge for managers, and the AI's threshold for admins. */
export function RepliesSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const organization = useOrganization();
  const isManager = useHasRole('manager');
  const isAdmin = useHasRole('admin');
  const isFocused = useIsFocused();
  // A tab stays mounted, so the query subscribes on each visit to get fresh counts.
  const { data: summary } = useGetKnowledgeSummaryQuery(undefined, {
    skip: !isManager || !isFocused,
    refetchOnMountOrArgChange: true,
  });

  return (
    <>
      {isManager && <SectionTitle title={t('ai.title')} />}
      <ListCard>
        {isAdmin && organization && (
          <ThresholdSlider savedThreshold={organization.aiThreshold} summary={summary} />
        )}
        {isManager && (
          <ListRow
            icon={BookOpen}
            title={t('ai.knowledge')}
            value={summary && t('ai.answerCount', { count: summary.entryCount })}
            onPress={() => navigation.navigate('Knowledge')}
          />
        )}
        <ListRow
          icon={MessageSquareText}
          title={t('savedReplies.title')}
          onPress={() => navigation.navigate('SavedReplies')}
        />
      </ListCard>
    </>
  );
}
