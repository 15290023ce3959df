import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen, FormTextField, PendingScreen } from '../../components';
import { useOrganization, useStages } from '../../hooks/useSharedData';
import { useToast } from '../../hooks/useToast';
import { useValidationRules } from '../../hooks/useValidationRules';
import { useCreateDealMutation, useUpdateDealMutation } from '../../redux/endpoints/deals';
import {
  useGetOrganizationQuery,
  useListCurrenciesQuery,
  useListStagesQuery,
} from '../../redux/endpoints/shared';
import { ContactField } from './components/ContactField';
import { MoneyFields } from './components/MoneyFields';
import { NO_SOURCE, SourceField } from './components/SourceField';
import { StageField } from './components/StagePicker';
import { useDealAmount } from './hooks/useDealAmount';

const MAX_TITLE_LENGTH = 200;

/** A field in a patch counts as set by a person, after which the AI no longer updates it. */
function buildPatch(deal, { title, stageId, valueMinor, currency }) {
  const hasNewValue = valueMinor !== deal.valueMinor || currency !== deal.currency;
  return {
    ...(title !== deal.title && { title }),
    ...(stageId !== deal.stageId && { stageId }),
    ...(hasNewValue && { valueMinor, currency }),
  };
}

function DealForm({ title, deal, contactId, conversationId, stageId }) {
  const { t } = useTranslation('pipeline');
  const { showToast } = useToast();
  const rules = useValidationRules();
  const organization = useOrganization();
  const [firstStage] = useStages();
  const { toAmountText, toValueMinor } = useDealAmount();
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const form = useForm({
    defaultValues: deal
      ? {
          title: deal.title,
          amount: toAmountText(deal),
          currency: deal.currency,
          stageId: deal.stageId,
        }
      : {
          contactId,
          title: '',
          amount: '',
          currency: organization?.defaultCurrency,
          stageId: stageId ?? firstStage?.id,
          sourceChannelType: NO_SOURCE,
        },
  });

  async function saveDeal({ amount, sourceChannelType, ...values }) {
    const valueMinor = toValueMinor({ amount, currency: values.currency });
    const fields = { ...values, title: values.title.trim(), valueMinor };
    const request = deal
      ? updateDeal({ dealId: deal.id, ...buildPatch(deal, fields) })
      : createDeal({
          ...fields,
          conversationId,
          sourceChannelType: sourceChannelType || undefined,
        });
    await request.unwrap();
    showToast(t('form.saved'));
  }

  return (
    <FormScreen title={title} form={form} onSubmit={saveDeal}>
      {!deal && <ContactField control={form.control} disabled={Boolean(conversationId)} />}
      <FormTextField
        control={form.control}
        name="title"
        rules={rules.required}
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        maxLength={MAX_TITLE_LENGTH}
      />
      <MoneyFields control={form.control} />
      {(!deal || deal.outcome === 'open') && (
        <Controller
          control={form.control}
          name="stageId"
          render={({ field, fieldState }) => (
            <StageField
              label={t('fields.stage')}
              error={fieldState.error?.message}
              stageId={field.value}
              onSelect={(stage) => field.onChange(stage.stageId)}
            />
          )}
        />
      )}
      {!deal && !conversationId && <SourceField control={form.control} />}
    </FormScreen>
  );
}

/** Edits `params.deal`, or creates a deal from the optional `contactId`, `conversationId` and `stageId`. */
export function DealFormScreen({ route }) {
  const { t } = useTranslation('pipeline');
  const title = route.params?.deal ? t('form.editTitle') : t('newDeal');
  // The form reads its default values once, so it waits for what they come from.
  const queries = [useGetOrganizationQuery(), useListStagesQuery(), useListCurrenciesQuery()];
  const pendingQuery = queries.find((query) => !query.currentData);
  return pendingQuery ? (
    <PendingScreen title={title} query={pendingQuery} />
  ) : (
    <DealForm title={title} {...route.params} />
  );
}
