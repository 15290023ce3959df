import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, IconButton } from '../../../../components';
import { colors, shadows, spacing } from '../../../../theme';

export function JumpToLatestButton({ newCount, onPress }) {
  const { t } = useTranslation('conversation');
  const label =
    newCount > 0 ? t('timeline.jumpToNew', { total: newCount }) : t('timeline.jumpToLatest');
  return (
    <View style={styles.container}>
      <IconButton
        icon={ChevronsDown}
        variant="secondary"
        label={label}
        style={styles.button}
        onPress={onPress}
      />
      {newCount > 0 && <CountBadge count={newCount} style={styles.count} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    end: spacing.gutter,
    bottom: spacing.md,
    alignItems: 'center',
  },
  button: { borderWidth: 1, borderColor: colors.sheetBorder, boxShadow: shadows.raised },
  count: { position: 'absolute', top: -12, pointerEvents: 'none' },
});
