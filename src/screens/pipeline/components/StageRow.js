import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, ListRow } from '../../../components';
import { useStageName } from '../../../hooks/useStageName';

/**
 * `onMove` receives -1 for up and 1 for down.
 *
 * @param {{stage: import('../../../api/schema').components['schemas']['Stage']}} props
 */
export function StageRow({ stage, dealCount, canMoveUp, canMoveDown, onMove, onEdit }) {
  const { t } = useTranslation('pipeline');
  const name = useStageName()(stage);
  return (
    <View testID="stage-row" style={styles.row}>
      <ListRow
        icon={Pencil}
        title={name}
        subtitle={dealCount !== undefined && t('openDeals', { count: dealCount })}
        chevron={false}
        style={styles.name}
        onPress={onEdit}
      />
      <IconButton
        icon={ArrowUp}
        size={20}
        label={t('stages.moveUp', { stage: name })}
        disabled={!canMoveUp}
        onPress={() => onMove(-1)}
      />
      <IconButton
        icon={ArrowDown}
        size={20}
        label={t('stages.moveDown', { stage: name })}
        disabled={!canMoveDown}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
});
