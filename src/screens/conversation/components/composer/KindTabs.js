import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Text, Touchable } from '../../../../components';
import { kindChanged } from '../../../../redux/composerSlice';
import { colors, spacing, TOUCH_TARGET } from '../../../../theme';
import { useThread } from '../../ThreadContext';

const KIND_COLORS = { message: 'accent', note: 'note' };

export function KindTabs({ kind: selectedKind, disabled }) {
  const { t } = useTranslation('conversation');
  const dispatch = useDispatch();
  const { conversationId } = useThread();

  function renderTab([kind, color]) {
    const isSelected = kind === selectedKind;
    return (
      <Touchable
        key={kind}
        role="tab"
        aria-selected={isSelected}
        disabled={disabled && !isSelected}
        style={styles.tab}
        onPress={() => dispatch(kindChanged({ conversationId, kind }))}
      >
        <Text
          variant="label"
          weight="semibold"
          color={isSelected ? color : 'textMuted'}
          align="center"
        >
          {t(`kinds.${kind}`)}
        </Text>
        <View style={[styles.underline, isSelected && { backgroundColor: colors[color] }]} />
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(KIND_COLORS).map(renderTab)}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row' },
  tab: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: spacing.sm,
  },
  underline: { height: 2, borderRadius: 1 },
});
