import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../theme';
import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

/** The frame of every screen: safe areas, `header`, the offline banner, then the children. */
export function Screen({ header, style, children }) {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = { paddingTop: insets.top, paddingBottom: isInTab ? 0 : insets.bottom };
  return (
    <View style={[styles.screen, padding, style]}>
      {header}
      <OfflineBanner />
      {children}
    </View>
  );
}

/** A scrolling column inside the gutter. `onRefresh` returns a promise and adds pull to refresh. */
export function ScrollContent({ onRefresh, contentContainerStyle, ...scrollViewProps }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
});
