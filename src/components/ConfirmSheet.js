import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Asks before an action. It does not close itself: `onConfirm` does that when it has finished. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {Boolean(message) && <Text color="textSecondary">{message}</Text>}
      {children}
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'primary'}
        loading={loading}
        style={styles.confirm}
        onPress={() => onConfirm()}
      />
      <Button
        label={cancelLabel ?? t('actions.cancel')}
        variant="plain"
        onPress={() => sheetProps.onClose()}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  confirm: { marginTop: spacing.md },
});
