import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field, FormScreen, FormTextField } from '../../../components';
import { useToast } from '../../../hooks/useToast';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { useCreateCampaignMutation } from '../../../redux/endpoints/campaigns';
import { useServices } from '../../../services/ServicesContext';
import { buildPreviewInput, createDefaultValues } from '../formValues';
import { useCampaignPreview } from '../hooks/useCampaignPreview';
import { useSubmitConfirmation } from '../hooks/useSubmitConfirmation';
import { AudienceField } from './AudienceField';
import { ChannelField } from './ChannelField';
import { MessageFields } from './MessageFields';
import { MessageSample } from './MessageSample';
import { ReachCard } from './ReachCard';
import { ScheduleField } from './ScheduleField';
import { SendSheet } from './SendSheet';

const MAX_NAME_LENGTH = 100;
const ERROR_FIELDS = { template_rejected: 'filledTemplate' };

/** @param {{channels: import('../../../api/schema').components['schemas']['Channel'][]}} props */
export function CampaignForm({ channels, onCreated }) {
  const { t } = useTranslation('campaigns');
  const { showToast } = useToast();
  const { createUuid } = useServices();
  const rules = useValidationRules();
  const [createCampaign] = useCreateCampaignMutation();
  // One ID for every attempt, so that a retry after a lost response cannot send the campaign twice.
  const [clientId] = useState(() => createUuid());
  const form = useForm({ defaultValues: createDefaultValues(channels) });
  const { control } = form;
  const { confirmedForm, sheetProps } = useSubmitConfirmation(form);
  const values = useWatch({ control });
  const channel = channels.find(({ id }) => id === values.channelId);
  const input = buildPreviewInput(values, channel);
  const preview = useCampaignPreview(input);

  async function submitCampaign({ name }) {
    const campaign = await createCampaign({ ...input, clientId, name: name.trim() }).unwrap();
    showToast(campaign.state === 'scheduled' ? t('form.scheduled') : t('form.started'));
    return campaign;
  }

  return (
    <FormScreen
      title={t('form.title')}
      form={confirmedForm}
      submitLabel={t('form.review')}
      errorFields={ERROR_FIELDS}
      onSubmit={submitCampaign}
      onSuccess={onCreated}
    >
      <FormTextField
        control={control}
        name="name"
        rules={rules.required}
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
      />
      <ChannelField control={control} channel={channel} />
      <MessageFields control={control} channel={channel} />
      {Boolean(preview.data?.sampleText) && (
        <Field label={t('message.sample', { name: preview.data.sampleContactName })}>
          <MessageSample text={preview.data.sampleText} />
        </Field>
      )}
      <AudienceField control={control} />
      <ScheduleField control={control} />
      <ReachCard preview={preview} channel={channel} />
      <SendSheet
        {...sheetProps}
        preview={preview}
        channel={channel}
        scheduledAt={values.scheduledAt}
      />
    </FormScreen>
  );
}
