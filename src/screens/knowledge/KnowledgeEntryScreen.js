import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  ConfirmSheet,
  FormScreen,
  FormTextField,
  IconButton,
  ListCard,
  ListRow,
  QueryContent,
  Screen,
  StackHeader,
} from '../../components';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useToast } from '../../hooks/useToast';
import { useValidationRules } from '../../hooks/useValidationRules';
import {
  useCreateKnowledgeEntryMutation,
  useDeleteKnowledgeEntryMutation,
  useGetKnowledgeEntryQuery,
  useUpdateKnowledgeEntryMutation,
} from '../../redux/endpoints/knowledge';
import { AnswerFields } from './components/AnswerFields';
import { QuestionFields } from './components/QuestionFields';
import { toEntryInput, toFormValues } from './entryValues';

function DeleteEntryButton({ entryId, onDeleted }) {
  const { t } = useTranslation('knowledge');
  const reportResult = useMutationFeedback();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteKnowledgeEntry, { isLoading }] = useDeleteKnowledgeEntryMutation();

  async function deleteEntry() {
    if (await reportResult(deleteKnowledgeEntry(entryId), t('entry.deleted'))) {
      onDeleted();
    }
  }

  return (
    <>
      <IconButton
        icon={Trash}
        color="danger"
        label={t('entry.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('entry.deleteTitle')}
        message={t('entry.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        destructive
        loading={isLoading}
        onConfirm={deleteEntry}
        onClose={() => setIsConfirming(false)}
      />
    </>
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
      <AnswerFields control={form.control} />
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

  if (isDeleted || (entryId && !query.currentData)) {
    return (
      <Screen header={<StackHeader title={t('entry.edit')} />}>
        {!isDeleted && <QueryContent query={query} />}
      </Screen>
    );
  }
  return (
    <EntryForm
      entryId={entryId}
      initialValues={query.currentData ?? initialValues}
      onDeleted={() => setIsDeleted(true)}
    />
  );
}
