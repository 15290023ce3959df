import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

/** Fills the space of missing content. `children` go between the message and the action. */
export function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  return (
    <View style={styles.container}>
      <View style={styles.iconFrame}>
        <Icon icon={icon} size={40} color="accent" />
      </View>
      <Text role="heading" variant="heading" size={19} align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {children}
      {onAction && <Button label={actionLabel} style={styles.action} onPress={() => onAction()} />}
    </View>
  );
}

export function NoResultsState() {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('search.emptyTitle')} message={t('search.emptyMessage')} />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  iconFrame: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    borderRadius: radius.sheet,
    backgroundColor: colors.accentSurface,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.lg, marginHorizontal: spacing.md },
});
