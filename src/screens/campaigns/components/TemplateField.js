import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../../components';
import { isolateLeftToRight } from '../../../format';
import { TemplateSheet } from '../../shared/components/TemplateSheet';
import { CONTACT_FIELDS } from '../formValues';

const PLACEHOLDERS = isolateLeftToRight(CONTACT_FIELDS.map((name) => `{${name}}`).join(' '));

/** The form field `filledTemplate`, which holds the result of TemplateSheet. */
export function TemplateField({ control, channelId }) {
  const { t } = useTranslation('campaigns');
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'filledTemplate',
    rules: { required: t('common:validation.required') },
  });
  return (
    <>
      <SelectField
        label={t('message.title')}
        placeholder={t('conversation:templates.choose')}
        error={error?.message}
        value={value?.text}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TemplateSheet
          channelId={channelId}
          hint={t('message.templateHint', { placeholders: PLACEHOLDERS })}
          submitLabel={t('message.useTemplate')}
          onSubmit={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
