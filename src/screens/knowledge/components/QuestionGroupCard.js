import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, ConfirmSheet, IconButton, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMutationFeedback } from '../../../hooks/useMutationFeedback';
import {
  useDismissUnansweredQuestionsMutation,
  useUpdateKnowledgeEntryMutation,
} from '../../../redux/endpoints/knowledge';
import { spacing } from '../../../theme';
import { EntryPickerSheet } from '../../shared/components/EntryPickerSheet';
import { buildInitialValues } from '../../shared/entryValues';

// Only the wordings that the manager can see become example questions.
const MAX_WORDING_COUNT = 4;

function HideButton({ draftIds }) {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const [dismissQuestions, { isLoading }] = useDismissUnansweredQuestionsMutation();

  async function hideQuestions() {
    await reportResult(dismissQuestions(draftIds), t('unanswered.hidden'));
    setIsConfirming(false);
  }

  return (
    <>
      <IconButton
        icon={EyeOff}
        size={18}
        variant="ghost"
        label={t('unanswered.hide')}
        style={styles.hide}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('unanswered.hideTitle')}
        message={t('unanswered.hideMessage')}
        confirmLabel={t('unanswered.confirmHide')}
        loading={isLoading}
        onConfirm={hideQuestions}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ExistingAnswerButton({ questions }) {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [isPicking, setIsPicking] = useState(false);
  const [updateEntry, { isLoading }] = useUpdateKnowledgeEntryMutation();

  const addQuestions = (entry) =>
    reportResult(
      updateEntry({ entryId: entry.id, questions: [...entry.questions, ...questions] }),
      t('unanswered.added', { title: entry.title }),
    );

  return (
    <>
      <Button
        compact
        variant="secondary"
        label={t('unanswered.useExisting')}
        loading={isLoading}
        style={styles.action}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <EntryPickerSheet
          title={t('chooseAnswer')}
          onSelect={addQuestions}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

/** @param {{group: import('../../../api/schema').components['schemas']['QuestionGroup']}} props */
export function QuestionGroupCard({ group: { questions, count, draftIds, lastAskedAt } }) {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();
  const { formatDay, joinParts } = useFormat();
  const wordings = questions.slice(0, MAX_WORDING_COUNT);
  const writeAnswer = () =>
    navigation.navigate('KnowledgeEntry', { initialValues: buildInitialValues(wordings) });
  return (
    <Card testID="question-group">
      <View style={styles.row}>
        <View style={styles.texts}>
          <Text variant="caption" weight="semibold" color="warning">
            {joinParts([t('unanswered.askedCount', { count }), formatDay(lastAskedAt)])}
          </Text>
          <Text weight="semibold">{wordings[0]}</Text>
          {wordings.slice(1).map((wording) => (
            <Text key={wording} variant="label" color="textMuted" numberOfLines={2}>
              {wording}
            </Text>
          ))}
        </View>
        <HideButton draftIds={draftIds} />
      </View>
      <View style={styles.actions}>
        <Button
          compact
          variant="tonal"
          label={t('writeAnswer')}
          style={styles.action}
          onPress={writeAnswer}
        />
        <ExistingAnswerButton questions={wordings} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xs },
  hide: { marginTop: -spacing.sm, marginEnd: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
});
