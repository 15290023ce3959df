import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../i18n/errorMessage';
import { getPageItems } from '../redux/paging';
import { radius } from '../theme';
import { Button } from './Button';
import { Card, ListCard } from './Card';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** A short infinite query as a ListCard inside a scrolling screen. `renderItem` sets the key. */
export function PagedCard({ query, emptyText, renderItem }) {
  const { t } = useTranslation();
  if (!query.currentData && !query.isError) {
    return <Skeleton height={56} borderRadius={radius.card} />;
  }
  const items = query.currentData ? getPageItems(query.currentData) : [];
  if (items.length === 0) {
    return (
      <Card>
        <Text variant="label" color="textMuted" align="center">
          {query.currentData ? emptyText : getErrorMessage(query.error)}
        </Text>
        {!query.currentData && (
          <Button compact variant="link" label={t('actions.retry')} onPress={query.refetch} />
        )}
      </Card>
    );
  }
  return (
    <ListCard>
      {items.map(renderItem)}
      {query.hasNextPage && (
        <Button
          compact
          variant="link"
          label={t('actions.loadMore')}
          loading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </ListCard>
  );
}
