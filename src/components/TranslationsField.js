import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { hasText } from '../format';
import { chooseTextLocale, LANGUAGES } from '../i18n/languages';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { Field } from './Field';
import { TextField } from './TextField';

const MAX_TEXT_LENGTH = 4000;

/** Edits the form field `name`, an object of texts by locale, one language at a time. */
export function TranslationsField({ control, name, rules, label, hint, getPlaceholder }) {
  const { i18n } = useTranslation();
  const {
    field: { ref, value: texts, onChange },
    fieldState: { error },
  } = useController({ control, name, rules });
  const [selectedLocale, setSelectedLocale] = useState(() =>
    chooseTextLocale(texts, i18n.language),
  );

  return (
    <Field label={label}>
      <ChipGroup>
        {LANGUAGES.map(({ locale, name: languageName }) => (
          <Chip
            key={locale}
            label={languageName}
            selected={locale === selectedLocale}
            icon={hasText(texts[locale]) ? Check : undefined}
            onPress={() => setSelectedLocale(locale)}
          />
        ))}
      </ChipGroup>
      <TextField
        ref={ref}
        accessibilityLabel={label}
        value={texts[selectedLocale]}
        placeholder={getPlaceholder(selectedLocale)}
        hint={hint}
        error={error?.message}
        multiline
        maxLength={MAX_TEXT_LENGTH}
        onChangeText={(text) => onChange({ ...texts, [selectedLocale]: text })}
      />
    </Field>
  );
}
