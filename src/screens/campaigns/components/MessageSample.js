import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components';
import { colors, radius, spacing } from '../../../theme';

/** A campaign's message as its recipient sees it. */
export function MessageSample({ subject, text }) {
  return (
    <View style={styles.bubble}>
      {Boolean(subject) && (
        <Text weight="semibold" align="content">
          {subject}
        </Text>
      )}
      <Text selectable align="content">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radius.bubble,
    borderBottomStartRadius: 6,
    backgroundColor: colors.inboundBubble,
  },
});
