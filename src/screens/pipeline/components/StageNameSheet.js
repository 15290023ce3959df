import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FieldError, FormTextField, Sheet, useFormSubmit } from '../../../components';
import { useStageName } from '../../../hooks/useStageName';
import { useToast } from '../../../hooks/useToast';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { useCreateStageMutation, useRenameStageMutation } from '../../../redux/endpoints/stages';

const MAX_NAME_LENGTH = 60;

/**
 * Renames `stage`, or adds a stage when there is none.
 *
 * @param {{stage: import('../../../api/schema').components['schemas']['Stage']}} props
 */
export function StageNameSheet({ stage, canRemove, onRemove, onClose }) {
  const { t } = useTranslation('pipeline');
  const { showToast } = useToast();
  const rules = useValidationRules();
  const currentName = useStageName()(stage);
  const [createStage] = useCreateStageMutation();
  const [renameStage] = useRenameStageMutation();
  const form = useForm({ defaultValues: { name: currentName } });

  async function saveStage(values) {
    const name = values.name.trim();
    // Saving a default stage under its translated name would end its translation for teammates.
    if (name !== currentName) {
      await (stage ? renameStage({ stageId: stage.id, name }) : createStage({ name })).unwrap();
      showToast(t('common:saved'));
    }
  }

  const { submitForm, isSubmitting, errorMessage } = useFormSubmit({
    form,
    onSubmit: saveStage,
    onSuccess: onClose,
  });
  return (
    <Sheet visible title={stage ? t('stages.edit') : t('stages.add')} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        rules={rules.required}
        label={t('stages.name')}
        maxLength={MAX_NAME_LENGTH}
        autoFocus={!stage}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button label={t('common:actions.save')} loading={isSubmitting} onPress={submitForm} />
      {canRemove && <Button variant="dangerTonal" label={t('stages.remove')} onPress={onRemove} />}
    </Sheet>
  );
}
