import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { Button, EmptyState, QueryContent } from '../../../../components';
import { useIsOnline } from '../../../../hooks/useIsOnline';
import { colors, spacing } from '../../../../theme';
import { useLatestPosition } from '../../hooks/useLatestPosition';
import { useMessageHighlight } from '../../hooks/useMessageHighlight';
import { useTimelineItems } from '../../hooks/useTimelineItems';
import { useThread } from '../../ThreadContext';
import { getItemKey, isFirstOfDay } from '../../timelineItems';
import { DraftCard } from './DraftCard';
import { JumpToLatestButton } from './JumpToLatestButton';
import { TimelineRow } from './TimelineRow';
import { TimelineSkeleton } from './TimelineSkeleton';

// A new message scrolls into view only near the end, and does not move what the user reads above.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

function TimelineList({ items, query, pendingDraftId }) {
  const { t } = useTranslation('conversation');
  const isOnline = useIsOnline();
  const listRef = useRef(null);
  const position = useLatestPosition(listRef, items);
  const highlight = useMessageHighlight(listRef, items, query);

  // After an error the cached pages may be outdated, and a loaded page would hide that.
  function loadOlderPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  const renderItem = ({ item, index }) => (
    <TimelineRow
      item={item}
      showsDay={isFirstOfDay(item, items[index + 1])}
      isHighlighted={item.id === highlight.highlightedId}
      onQuotePress={highlight.showMessage}
    />
  );

  return (
    <View style={styles.container}>
      <FlatList
        ref={listRef}
        testID="timeline"
        inverted
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        initialNumToRender={14}
        windowSize={11}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<DraftCard draftId={pendingDraftId} />}
        ListFooterComponent={
          query.isFetchingNextPage ? (
            <ActivityIndicator color={colors.accent} style={styles.spinner} />
          ) : null
        }
        onEndReached={loadOlderPage}
        onEndReachedThreshold={1}
        onScroll={position.handleScroll}
        onScrollToIndexFailed={highlight.handleScrollToIndexFailed}
      />
      {query.isError && isOnline && (
        <Button
          label={t('timeline.reload')}
          variant="dangerTonal"
          compact
          style={styles.reload}
          onPress={() => query.refetch()}
        />
      )}
      {position.isAwayFromLatest && (
        <JumpToLatestButton newCount={position.newCount} onPress={position.scrollToLatest} />
      )}
    </View>
  );
}

export const Timeline = memo(function Timeline({ pendingDraftId }) {
  const { t } = useTranslation('conversation');
  const { items, query } = useTimelineItems(useThread().conversationId);
  if (items.length > 0) {
    return <TimelineList items={items} query={query} pendingDraftId={pendingDraftId} />;
  }
  return (
    <View style={styles.container}>
      <QueryContent query={query} skeleton={<TimelineSkeleton />}>
        {() => (
          <EmptyState
            icon={MessageCircle}
            title={t('inbox:noMessages')}
            message={t('timeline.empty')}
          />
        )}
      </QueryContent>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { paddingVertical: spacing.sm },
  spinner: { padding: spacing.lg },
  reload: { position: 'absolute', top: spacing.sm, start: spacing.gutter, end: spacing.gutter },
});
