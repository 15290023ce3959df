import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Touchable } from '../src/components';
import { colors, radius, spacing } from '../src/theme';

/** Draws the newest notification of the fake push service as a banner that can be tapped. */
export function NotificationTray({ push }) {
  const notification = useSyncExternalStore(push.subscribeToBanner, push.getBanner);
  if (!notification) {
    return null;
  }
  return (
    <View style={styles.tray}>
      <Touchable
        testID="notification-banner"
        accessibilityLabel={notification.title}
        style={styles.banner}
        onPress={() => push.emitOpen(notification)}
      >
        <Text weight="semibold">{notification.title}</Text>
        <Text variant="label" color="textSecondary" numberOfLines={2}>
          {notification.body}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { position: 'absolute', top: spacing.sm, start: spacing.sm, end: spacing.sm },
  banner: { padding: spacing.md, borderRadius: radius.card, backgroundColor: colors.inboundBubble },
});
