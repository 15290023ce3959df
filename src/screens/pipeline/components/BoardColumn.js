import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SquareKanban from 'lucide-react-native/icons/square-kanban';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Icon, PagedList, SkeletonCards, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useMoney } from '../../../hooks/useMoney';
import { useListDealsInfiniteQuery } from '../../../redux/endpoints/deals';
import { colors, radius, spacing } from '../../../theme';
import { COLUMN_PADDING } from '../boardLayout';
import { CLOSED_OUTCOMES } from '../outcomes';
import { DraggableDeal } from './DraggableDeal';

function ColumnHeader({ column: { name, outcome, dealCount, totals = [] } }) {
  const { formatNumber } = useFormat();
  const { formatMoney } = useMoney();
  const closedOutcome = CLOSED_OUTCOMES[outcome];
  return (
    <View testID="column-header" style={styles.header}>
      <View style={styles.titleRow}>
        {closedOutcome && <Icon icon={closedOutcome.icon} size={18} color={closedOutcome.tone} />}
        <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
          {name}
        </Text>
        {dealCount !== undefined && <Badge label={formatNumber(dealCount)} />}
      </View>
      <View style={styles.totals}>
        {totals
          .filter(({ valueMinor }) => valueMinor > 0)
          .map((total) => (
            <Text key={total.currency} variant="label" color="textMuted">
              {formatMoney(total)}
            </Text>
          ))}
      </View>
    </View>
  );
}

function EmptyColumn({ column: { outcome, stageId } }) {
  const { t } = useTranslation('pipeline');
  const navigation = useNavigation();
  return (
    <View style={styles.empty}>
      <Icon icon={CLOSED_OUTCOMES[outcome]?.icon ?? SquareKanban} size={32} color="textMuted" />
      <Text variant="label" color="textMuted" align="center">
        {t(`emptyColumn.${outcome}`)}
      </Text>
      {stageId && (
        <Button
          compact
          variant="tonal"
          icon={Plus}
          label={t('addDeal')}
          onPress={() => navigation.navigate('DealForm', { stageId })}
        />
      )}
    </View>
  );
}

export const BoardColumn = memo(function BoardColumn({
  column,
  width,
  isCurrent,
  isDropTarget,
  draggedDealId,
  dragControls,
  onPickStage,
  testID,
}) {
  const query = useListDealsInfiniteQuery({ stageId: column.stageId, outcome: column.outcome });
  const renderDeal = ({ item }) => (
    <View style={styles.item}>
      {/* The key keeps FlashList from recycling a card for another deal during a drag. */}
      <DraggableDeal
        key={item.id}
        deal={item}
        isDragged={item.id === draggedDealId}
        controls={dragControls}
        onPickStage={onPickStage}
      />
    </View>
  );
  return (
    <View
      testID={testID}
      aria-hidden={!isCurrent}
      style={[styles.column, { width }, isDropTarget && styles.dropTarget]}
    >
      <ColumnHeader column={column} />
      <PagedList
        query={query}
        skeleton={<SkeletonCards count={3} style={styles.item} />}
        empty={<EmptyColumn column={column} />}
        renderItem={renderDeal}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  dropTarget: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
  header: { padding: COLUMN_PADDING },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  item: { paddingHorizontal: COLUMN_PADDING, paddingBottom: 10 },
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.xl,
  },
});
