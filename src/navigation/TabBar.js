import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge, Icon, Text, Touchable } from '../components';
import { detectScript } from '../format';
import { useConversationCounts } from '../hooks/useConversationCounts';
import { colors, radius, spacing } from '../theme';
import { getTab } from './tabs';

function TabButton({ route, isFocused, badgeCount, navigation }) {
  const { t } = useTranslation();
  const { icon, labelKey } = getTab(route.name);
  const color = isFocused ? 'accent' : 'textMuted';

  // At the usual size five Georgian labels run together on a narrow phone.
  const labelSize = detectScript(t(labelKey)) === 'georgian' ? 10 : undefined;

  function handlePress() {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <Touchable
      role="tab"
      accessibilityLabel={t(labelKey)}
      aria-selected={isFocused}
      style={styles.tab}
      onPress={handlePress}
    >
      <View>
        <Icon icon={icon} size={23} color={color} />
        {badgeCount > 0 && <CountBadge count={badgeCount} style={styles.badge} />}
      </View>
      <Text variant="micro" size={labelSize} color={color} numberOfLines={1} adjustsFontSizeToFit>
        {t(labelKey)}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const unreadCount = useConversationCounts().unread;
  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          route={route}
          isFocused={index === state.index}
          badgeCount={route.name === 'Inbox' ? unreadCount : 0}
          navigation={navigation}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    paddingHorizontal: spacing.xs,
    borderTopWidth: 1,
    borderColor: colors.sheetBorder,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.tabBar,
  },
  // Tabs grow from their labels' widths, because equal shares would clip Georgian at 360 points.
  tab: {
    minWidth: 52,
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  badge: { position: 'absolute', top: -8, start: 14, transform: [{ scale: 0.85 }] },
});
