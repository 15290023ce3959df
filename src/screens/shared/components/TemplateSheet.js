import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import { Fragment, useEffect, useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Badge,
  Button,
  ConfirmSheet,
  Divider,
  EmptyState,
  FormTextField,
  ListRow,
  QueryContent,
  Sheet,
  SkeletonCards,
  Text,
} from '../../../components';
import { isolateLeftToRight } from '../../../format';
import { useValidationRules } from '../../../hooks/useValidationRules';
import { useListTemplatesQuery } from '../../../redux/endpoints/templates';
import { colors, radius, spacing } from '../../../theme';
import { renderTemplate } from '../templateText';

const MAX_VALUE_LENGTH = 1000;

const getTemplateTitle = ({ name }) => name.replace(/_/g, ' ');

function TemplateList({ templates, onSelect }) {
  const { t } = useTranslation('conversation');
  if (templates.length === 0) {
    return (
      <EmptyState
        icon={LayoutTemplate}
        title={t('templates.empty')}
        message={t('templates.emptyHint')}
      />
    );
  }
  return (
    <View>
      {templates.map((template, index) => (
        <Fragment key={`${template.name}/${template.language}`}>
          {index > 0 && <Divider />}
          <ListRow
            title={getTemplateTitle(template)}
            subtitle={template.text}
            trailing={<Badge label={template.language} />}
            onPress={() => onSelect(template)}
          />
        </Fragment>
      ))}
    </View>
  );
}

function TemplateForm({ template, hint, submitLabel, hasValuesRef, onSubmit, onBack }) {
  const { t } = useTranslation('conversation');
  const rules = useValidationRules();
  const { control, handleSubmit } = useForm({
    defaultValues: { values: template.variables.map(() => '') },
  });
  const values = useWatch({ control, name: 'values' }).map((value) => value.trim());
  const text = renderTemplate(template, values);
  const hasValues = values.some(Boolean);
  useEffect(() => {
    hasValuesRef.current = hasValues;
    return () => void (hasValuesRef.current = false);
  }, [hasValues, hasValuesRef]);
  const submitForm = handleSubmit(() =>
    onSubmit({ template: { name: template.name, language: template.language, values }, text }),
  );

  return (
    <View style={styles.form}>
      <View testID="template-preview" style={styles.preview}>
        <Text color="onAccent" align="content">
          {text}
        </Text>
      </View>
      {template.variables.map((variable, index) => (
        <FormTextField
          key={variable}
          control={control}
          name={`values.${index}`}
          label={t('templates.variable', { name: isolateLeftToRight(`{{${variable}}}`) })}
          hint={index === 0 ? hint : undefined}
          rules={rules.required}
          maxLength={MAX_VALUE_LENGTH}
        />
      ))}
      <View>
        <Button label={submitLabel} onPress={submitForm} />
        <Button label={t('templates.chooseAnother')} variant="plain" onPress={onBack} />
      </View>
    </View>
  );
}

/**
 * Picks one of a channel's WhatsApp templates and fills in its variables. It is visible while it is
 * mounted. Submitting closes it and calls `onSubmit({template, text})` with the TemplateInput and
 * its rendered text. `hint` shows under the first variable.
 */
export function TemplateSheet({ channelId, hint, submitLabel, onSubmit, onClose }) {
  const { t } = useTranslation('conversation');
  const query = useListTemplatesQuery(channelId);
  const [template, setTemplate] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const hasValuesRef = useRef(false);

  function submitTemplate(result) {
    onClose();
    onSubmit(result);
  }

  return (
    <>
      <Sheet
        visible
        title={template ? getTemplateTitle(template) : t('templates.title')}
        onClose={() => (hasValuesRef.current ? setIsConfirming(true) : onClose())}
      >
        {template ? (
          <TemplateForm
            template={template}
            hint={hint}
            submitLabel={submitLabel}
            hasValuesRef={hasValuesRef}
            onSubmit={submitTemplate}
            onBack={() => setTemplate(null)}
          />
        ) : (
          <QueryContent
            query={query}
            skeleton={<SkeletonCards height={56} style={styles.skeleton} />}
          >
            {(templates) => <TemplateList templates={templates} onSelect={setTemplate} />}
          </QueryContent>
        )}
      </Sheet>
      <ConfirmSheet
        visible={isConfirming}
        title={t('common:discard.title')}
        confirmLabel={t('common:discard.confirm')}
        cancelLabel={t('common:discard.cancel')}
        destructive
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  preview: {
    alignSelf: 'flex-end',
    maxWidth: '90%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.bubble,
    borderBottomEndRadius: 6,
    backgroundColor: colors.accent,
  },
  skeleton: { paddingHorizontal: 0 },
});
