import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { Button } from './Button';
import { ConfirmSheet } from './ConfirmSheet';
import { FieldError } from './Field';
import { Screen } from './Screen';
import { StackHeader } from './StackHeader';
import { useFormSubmit } from './useFormSubmit';

const FOOTER_CLEARANCE = 110;

function DiscardGuard({ isActive }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      destructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}

/**
 * A form with its submit button above the keyboard. It asks before discarding typed text.
 *
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {(values: object) => Promise<unknown>} props.onSubmit A rejection with an API error is
 *   shown, and the values are kept.
 * @param {(result: unknown) => void} [props.onSuccess] Goes back by default.
 * @param {Record<string, string>} [props.errorFields] A field name by error code. Other errors show
 *   beside the text field that the server names, or else above the button.
 */
export function FormScreen({
  title,
  actions,
  form,
  submitLabel,
  submitDisabled,
  errorFields,
  onSubmit,
  onSuccess,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { submitForm, isSubmitting, hasUnsavedChanges, errorMessage } = useFormSubmit({
    form,
    errorFields,
    onSubmit,
    onSuccess: onSuccess ?? (() => navigation.goBack()),
  });
  return (
    <Screen header={<StackHeader title={title} actions={actions} />}>
      <KeyboardAwareScrollView
        bottomOffset={FOOTER_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <View style={styles.footer}>
          <FieldError message={errorMessage} />
          <Button
            label={submitLabel ?? t('actions.save')}
            loading={isSubmitting}
            disabled={submitDisabled}
            onPress={submitForm}
          />
        </View>
      </KeyboardStickyView>
      <DiscardGuard isActive={hasUnsavedChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, padding: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
});
