import { StyleSheet, View } from 'react-native';

import { PagedList, SkeletonCards } from '../../../components';
import { spacing } from '../../../theme';

const CardGap = () => <View style={styles.gap} />;

/** A PagedList of cards inside the gutter. */
export function CardList({ header, ...listProps }) {
  return (
    <View style={styles.list}>
      <PagedList
        header={header && <View style={styles.header}>{header}</View>}
        skeleton={
          <View style={styles.skeleton}>
            <SkeletonCards />
          </View>
        }
        ItemSeparatorComponent={CardGap}
        contentContainerStyle={styles.content}
        showsVerticalScrollIndicator={false}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, paddingHorizontal: spacing.gutter },
  skeleton: { marginHorizontal: -spacing.gutter },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.lg },
  content: { paddingBottom: spacing.xl },
  gap: { height: spacing.sm },
});
