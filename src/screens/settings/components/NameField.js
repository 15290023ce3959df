import { FormTextField } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';

const MAX_NAME_LENGTH = 100;

/** A FormTextField for a name or a title. */
export function NameField({ isOptional, ...fieldProps }) {
  const { required } = useValidationRules();

  return (
    <FormTextField
      maxLength={MAX_NAME_LENGTH}
      rules={isOptional ? undefined : required}
      {...fieldProps}
    />
  );
}
