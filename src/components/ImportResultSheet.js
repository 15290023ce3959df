import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { useFormat } from '../hooks/useFormat';
import { getErrorMessage } from '../i18n/errorMessage';
import { colors, radius, spacing } from '../theme';
import { Button } from './Button';
import { Divider } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

function CountTile({ label, count, color }) {
  const { formatNumber } = useFormat();
  return (
    <View accessible style={styles.tile}>
      <Text variant="title" color={count > 0 ? color : 'textMuted'}>
        {formatNumber(count)}
      </Text>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

function ImportSummary({ result: { importedCount, skippedCount, skippedRows } }) {
  const { t } = useTranslation('contacts');
  const unlistedCount = skippedCount - skippedRows.length;
  const renderRow = ({ item }) => (
    <ListRow
      title={t('import.row', { row: item.row })}
      subtitle={getErrorMessage(item)}
      value={item.value}
    />
  );
  return (
    <>
      <View style={styles.tiles}>
        <CountTile label={t('import.imported')} count={importedCount} color="success" />
        <CountTile label={t('import.skipped')} count={skippedCount} color="warning" />
      </View>
      <FlatList data={skippedRows} renderItem={renderRow} ItemSeparatorComponent={Divider} />
      {unlistedCount > 0 && (
        <Text variant="label" color="textMuted">
          {t('import.unlisted', { total: unlistedCount })}
        </Text>
      )}
    </>
  );
}

/**
 * The counts of a spreadsheet import, with the reason for each skipped row.
 *
 * @param {object} props
 * @param {import('../api/schema').components['schemas']['ImportResult']} [props.result] The sheet
 *   is visible while this is set.
 */
export function ImportResultSheet({ result, onClose }) {
  const { t } = useTranslation('contacts');
  return (
    <Sheet visible={Boolean(result)} title={t('import.title')} scrollable={false} onClose={onClose}>
      {result && <ImportSummary result={result} />}
      <Button label={t('common:actions.done')} onPress={() => onClose()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.sheetControl,
  },
});
