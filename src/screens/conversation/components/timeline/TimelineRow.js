import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../../components';
import { useFormat } from '../../../../hooks/useFormat';
import { colors, spacing } from '../../../../theme';
import { CrmChangeLine } from './CrmChangeLine';
import { MessageRow } from './MessageRow';

function DaySeparator({ time }) {
  return (
    <Text role="heading" variant="caption" color="textMuted" align="center" style={styles.day}>
      {useFormat().formatDay(time)}
    </Text>
  );
}

export const TimelineRow = memo(function TimelineRow({
  item,
  showsDay,
  isHighlighted,
  onQuotePress,
}) {
  return (
    <View>
      {showsDay && <DaySeparator time={item.createdAt} />}
      <View style={[styles.item, isHighlighted && styles.highlighted]}>
        {item.kind === 'event' ? (
          <CrmChangeLine change={item.crmChange} />
        ) : (
          <MessageRow message={item} onQuotePress={onQuotePress} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  day: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: { paddingHorizontal: spacing.gutter },
  highlighted: { backgroundColor: colors.accentSurface },
});
