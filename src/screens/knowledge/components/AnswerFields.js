import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, Field, TextField } from '../../../components';
import { LANGUAGES } from '../../../i18n/languages';
import { spacing } from '../../../theme';
import { chooseAnswerLocale, hasText } from '../entryValues';

/** One answer field, with a chip to choose its language. */
export function AnswerFields({ control }) {
  const { t, i18n } = useTranslation('knowledge');
  const {
    field: { ref, value: answers, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'answers',
    rules: { validate: (value) => Object.values(value).some(hasText) || t('entry.answerRequired') },
  });
  const [selectedLocale, setSelectedLocale] = useState(() =>
    chooseAnswerLocale(answers, i18n.language),
  );

  return (
    <Field label={t('entry.answer')}>
      <View style={styles.languages}>
        {LANGUAGES.map(({ locale, name }) => (
          <Chip
            key={locale}
            label={name}
            selected={locale === selectedLocale}
            icon={hasText(answers[locale]) ? Check : undefined}
            onPress={() => setSelectedLocale(locale)}
          />
        ))}
      </View>
      <TextField
        ref={ref}
        accessibilityLabel={t('entry.answer')}
        value={answers[selectedLocale]}
        placeholder={t('entry.answerPlaceholder', { lng: selectedLocale })}
        hint={t('entry.answerHint')}
        error={error?.message}
        multiline
        maxLength={4000}
        onChangeText={(text) => onChange({ ...answers, [selectedLocale]: text })}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  languages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
