import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet, Text } from '../../../components';
import { colors, radius, spacing } from '../../../theme';

const COLUMNS = ['title', 'question', 'answer'];

/** Shows how to lay out the spreadsheet before the file is chosen. */
export function ImportSheet({ visible, onChooseFile, onClose }) {
  const { t } = useTranslation('knowledge');

  function chooseFile() {
    onClose();
    onChooseFile();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title={t('import.title')}
      message={t('import.message')}
      confirmLabel={t('import.chooseFile')}
      onConfirm={chooseFile}
      onClose={onClose}
    >
      <View style={styles.table}>
        {COLUMNS.map((column) => (
          <View key={column} style={styles.column}>
            <Text variant="caption" weight="bold" color="accent">
              {t(`import.columns.${column}`)}
            </Text>
            <Text variant="caption" color="textSecondary">
              {t(`import.example.${column}`)}
            </Text>
          </View>
        ))}
      </View>
      <Text variant="label" color="textMuted">
        {t('import.hint')}
      </Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  table: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.sheetControl,
  },
  column: { flex: 1, gap: spacing.xs },
});
