import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { getPageItems } from '../redux/paging';
import { colors, spacing } from '../theme';
import { Button } from './Button';
import { ListCell } from './ListCell';
import { QueryContent } from './QueryContent';
import { SkeletonRows } from './Skeleton';
import { useRefreshControl } from './useRefreshControl';

const getItemId = (item) => item.id;

// Anchoring would hide a new first row, and would follow a row that moves to the top.
const SCROLL_ANCHORING = { disabled: true };

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator color={colors.accent} style={styles.footer} />;
  }
  return query.hasNextPage ? (
    <Button label={t('actions.loadMore')} variant="link" onPress={() => query.fetchNextPage()} />
  ) : null;
}

/**
 * A FlashList over an infinite query, with skeleton, error, pull to refresh and paging.
 *
 * @param {object} props Other props go to FlashList.
 * @param {object} props.query The result of an infinite query hook.
 * @param {object[]} [props.items] Shown in place of the query's items.
 * @param {import('react').ReactElement} props.empty Shown when there is no item.
 * @param {import('react').ReactElement} [props.header] Scrolls above the items or `empty`.
 */
export function PagedList({
  query,
  items,
  empty,
  header,
  skeleton = <SkeletonRows />,
  ...listProps
}) {
  const { currentData } = query;
  const data = useMemo(
    () => items ?? (currentData && getPageItems(currentData)),
    [currentData, items],
  );
  const refreshControl = useRefreshControl(query.refetch);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  if (!data) {
    return <QueryContent query={query} skeleton={skeleton} />;
  }
  if (data.length === 0 && !query.hasNextPage) {
    return (
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.empty}
      >
        {header}
        {empty}
      </ScrollView>
    );
  }
  return (
    <FlashList
      data={data}
      keyExtractor={getItemId}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      CellRendererComponent={ListCell}
      ListHeaderComponent={header}
      ListFooterComponent={<NextPageStatus query={query} />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1 },
  footer: { padding: spacing.lg },
});
