import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** A TextField bound to react-hook-form. Each of `rules` carries its translated message. */
export function FormTextField({ control, name, rules, ...fieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
