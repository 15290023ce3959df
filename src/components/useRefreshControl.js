import { useState } from 'react';
import { RefreshControl } from 'react-native';

import { colors } from '../theme';

/** A RefreshControl that spins only for the user's own pull, not for background refetches. */
export function useRefreshControl(onRefresh) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return onRefresh ? (
    <RefreshControl
      refreshing={isRefreshing}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.control}
      onRefresh={handleRefresh}
    />
  ) : undefined;
}
