import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Field, FormTextField, IconButton } from '../../../components';
import { hasText } from '../../../format';
import { spacing } from '../../../theme';

const COLLAPSED_COUNT = 3;
const MAX_QUESTION_COUNT = 500;

export function QuestionFields({ control }) {
  const { t } = useTranslation('knowledge');
  const [isExpanded, setIsExpanded] = useState(false);
  const { errors } = useFormState({ control, name: 'questions' });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'questions',
    rules: {
      validate: (questions) =>
        questions.some(({ text }) => hasText(text)) || t('entry.questionRequired'),
    },
  });
  const visibleFields = isExpanded ? fields : fields.slice(0, COLLAPSED_COUNT);

  function addQuestion() {
    setIsExpanded(true);
    append({ text: '' });
  }

  const renderRemoveButton = (index) => (
    <IconButton
      icon={X}
      size={18}
      variant="ghost"
      label={t('entry.removeQuestion', { number: index + 1 })}
      style={styles.remove}
      onPress={() => remove(index)}
    />
  );

  return (
    <Field label={t('entry.questions')} hint={t('entry.questionsHint')}>
      {visibleFields.map(({ id }, index) => (
        <FormTextField
          key={id}
          control={control}
          name={`questions.${index}.text`}
          rules={{ deps: ['questions'] }}
          accessibilityLabel={t('entry.question', { number: index + 1 })}
          placeholder={t('questionPlaceholder')}
          error={index === 0 ? errors.questions?.root?.message : undefined}
          maxLength={1000}
          trailing={fields.length > 1 && renderRemoveButton(index)}
        />
      ))}
      <View style={styles.actions}>
        <Button
          compact
          variant="tonal"
          icon={Plus}
          label={t('entry.addQuestion')}
          disabled={fields.length >= MAX_QUESTION_COUNT}
          onPress={addQuestion}
        />
        {visibleFields.length < fields.length && (
          <Button
            compact
            variant="link"
            icon={ChevronDown}
            label={t('entry.showAll', { total: fields.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: { marginEnd: -spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
