import { useState } from 'react';
import { useController } from 'react-hook-form';

import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

/** A picker bound to react-hook-form. `options` are those of OptionSheet; `onSelect` runs after a choice. */
export function FormSelectField({ control, name, label, hint, options, searchable, onSelect }) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue) {
    onChange(selectedValue);
    onSelect?.(selectedValue);
  }

  return (
    <>
      <SelectField
        label={label}
        hint={hint}
        error={error?.message}
        value={selectedOption?.label ?? value}
        leading={selectedOption?.leading}
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        visible={isChoosing}
        title={label}
        options={options}
        value={value}
        searchable={searchable}
        onSelect={selectValue}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}
