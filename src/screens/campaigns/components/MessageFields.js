import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup, FormTextField } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { isTemplateMode } from '../formValues';
import { MessageTextField } from './MessageTextField';
import { TemplateField } from './TemplateField';

const MAX_SUBJECT_LENGTH = 300;

/** @param {{channel: import('../../../api/schema').components['schemas']['Channel']}} props */
export function MessageFields({ control, channel }) {
  const { t } = useTranslation('campaigns');
  const rules = useValidationRules();
  const { value: prefersTemplate, onChange } = useController({
    control,
    name: 'prefersTemplate',
  }).field;
  return (
    <>
      {channel.capabilities.hasTemplates && (
        <ChipGroup>
          <Chip
            label={t('message.template')}
            selected={prefersTemplate}
            onPress={() => onChange(true)}
          />
          <Chip
            label={t('message.freeText')}
            selected={!prefersTemplate}
            onPress={() => onChange(false)}
          />
        </ChipGroup>
      )}
      {channel.type === 'email' && (
        <FormTextField
          control={control}
          name="subject"
          rules={rules.required}
          label={t('message.subject')}
          maxLength={MAX_SUBJECT_LENGTH}
        />
      )}
      {isTemplateMode({ prefersTemplate }, channel) ? (
        <TemplateField control={control} channelId={channel.id} />
      ) : (
        <MessageTextField control={control} />
      )}
    </>
  );
}
