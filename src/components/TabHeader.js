import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Text } from './Text';

/** The large title of a tab. `actions` are elements at the end, usually tonal IconButtons. */
export function TabHeader({ title, subtitle, actions }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        {/* The space holds the line's height while the subtitle loads. */}
        <Text variant="label" color="textMuted" numberOfLines={1}>
          {subtitle || '\u00A0'}
        </Text>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
