import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Back, a centred `title` or else `children`, and `actions` at the end. */
export function StackHeader({ title, actions, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [actionsWidth, setActionsWidth] = useState(TOUCH_TARGET);
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        size={26}
        mirrored
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      {children ? (
        <View style={styles.content}>{children}</View>
      ) : (
        <>
          <View style={[styles.spacer, { width: Math.max(actionsWidth - TOUCH_TARGET, 0) }]} />
          <Text
            role="heading"
            variant="heading"
            align="center"
            numberOfLines={1}
            style={styles.title}
          >
            {title}
          </Text>
        </>
      )}
      <View
        style={styles.actions}
        onLayout={({ nativeEvent }) => setActionsWidth(nativeEvent.layout.width)}
      >
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  content: { flex: 1 },
  // Balances wide actions so that the title stays centred, and shrinks before the title does.
  spacer: { flexShrink: 100_000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { minWidth: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center' },
});
