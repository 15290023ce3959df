import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup, TextField } from '../../../components';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { CONTACT_FIELDS } from '../formValues';

const MAX_TEXT_LENGTH = 4000;

/** The form field `text`, with a chip for each contact field that it can hold. */
export function MessageTextField({ control }) {
  const { t } = useTranslation('campaigns');
  const rules = useValidationRules();
  const selectionRef = useRef(null);
  const { field, fieldState } = useController({ control, name: 'text', rules: rules.required });
  const { ref, value: text, onChange } = field;

  function insertPlaceholder(placeholder) {
    const { start, end } = selectionRef.current ?? { start: text.length, end: text.length };
    const cursorIndex = start + placeholder.length;
    selectionRef.current = { start: cursorIndex, end: cursorIndex };
    onChange(text.slice(0, start) + placeholder + text.slice(end));
  }

  return (
    <View>
      <TextField
        ref={ref}
        label={t('message.title')}
        placeholder={t('message.placeholder')}
        error={fieldState.error?.message}
        value={text}
        multiline
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={onChange}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
        }}
      />
      <ChipGroup>
        {CONTACT_FIELDS.map((name) => (
          <Chip
            key={name}
            icon={Plus}
            label={t(`message.fields.${name}`)}
            onPress={() => insertPlaceholder(`{${name}}`)}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
