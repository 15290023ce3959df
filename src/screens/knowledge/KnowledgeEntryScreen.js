import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  DeleteButton,
  FormScreen,
  FormTextField,
  ListCard,
  ListRow,
  PendingScreen,
  Screen,
  TranslationsField,
} from '../../components';
import { hasText } from '../../format';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useToast } from '../../hooks/useToast';
import { useValidationRules } from '../../hooks/useValidationRules';
import {
  useCreateKnowledgeEntryMutation,
  useDeleteKnowledgeEntryMutation,
  useGetKnowledgeEntryQuery,
  useUpdateKnowledgeEntryMutation,
} from '../../redux/endpoints/knowledge';
import { toEntryInput, toFormValues } from '../shared/entryValues';
import { QuestionFields } from './components/QuestionFields';

function DeleteEntryButton({ entryId, onDeleted }) {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [deleteKnowledgeEntry, { isLoading }] = useDeleteKnowledgeEntryMutation();

  async function deleteEntry() {
    if (await reportResult(deleteKnowledgeEntry(entryId), t('entry.deleted'))) {
      onDeleted();
    }
  }

  return (
    <DeleteButton
      label={t('entry.delete')}
      title={t('entry.deleteTitle')}
      message={t('entry.deleteMessage')}
      loading={isLoading}
      onConfirm={deleteEntry}
    />
  );
}

function EntryForm({ entryId, initialValues, onDeleted }) {
  const { t } = useTranslation('knowledge');
  const navigation = useNavigation();
  const { showToast } = useToast();
  const rules = useValidationRules();
  const form = useForm({ defaultValues: toFormValues(initialValues) });
  const [createEntry] = useCreateKnowledgeEntryMutation();
  const [updateEntry] = useUpdateKnowledgeEntryMutation();

  async function saveEntry(values) {
    const input = toEntryInput(values);
    await (entryId ? updateEntry({ entryId, ...input }) : createEntry(input)).unwrap();
    showToast(t('common:saved'));
  }

  return (
    <FormScreen
      title={entryId ? t('entry.edit') : t('entry.new')}
      actions={entryId && <DeleteEntryButton entryId={entryId} onDeleted={onDeleted} />}
      form={form}
      onSubmit={saveEntry}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('entry.title')}
        placeholder={t('entry.titlePlaceholder')}
        rules={rules.required}
        maxLength={200}
      />
      <QuestionFields control={form.control} />
      <TranslationsField
        control={form.control}
        name="answers"
        rules={{
          validate: (answers) => Object.values(answers).some(hasText) || t('entry.answerRequired'),
        }}
        label={t('entry.answer')}
        hint={t('entry.answerHint')}
        getPlaceholder={(locale) => t('entry.answerPlaceholder', { lng: locale })}
      />
      {entryId && (
        <ListCard>
          <ListRow
            icon={Sparkles}
            iconColor="ai"
            title={t('learned.title')}
            onPress={() => navigation.navigate('LearnedExamples', { entryId })}
          />
        </ListCard>
      )}
    </FormScreen>
  );
}

/** Edits the entry `params.entryId`, or creates one from the optional `params.initialValues`. */
export function KnowledgeEntryScreen({ navigation, route }) {
  const { entryId, initialValues } = route.params ?? {};
  const { t } = useTranslation('knowledge');
  const [isDeleted, setIsDeleted] = useState(false);
  const query = useGetKnowledgeEntryQuery(entryId ?? skipToken);

  // The form unmounts first, so that it does not ask about unsaved changes to a deleted entry.
  useEffect(() => {
    if (isDeleted) {
      navigation.goBack();
    }
  }, [isDeleted, navigation]);

  if (isDeleted) {
    return <Screen />;
  }
  if (entryId && !query.currentData) {
    return <PendingScreen title={t('entry.edit')} query={query} />;
  }
  return (
    <EntryForm
      entryId={entryId}
      initialValues={query.currentData ?? initialValues}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
