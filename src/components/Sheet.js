import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../services/ServicesContext';
import { colors, radius, spacing } from '../theme';
import { Portal } from './Portal';
import { Text } from './Text';

const ANIMATION_DURATION_MS = 200;
const DISMISS_DISTANCE = 80;

function useDismissGesture(onClose) {
  const offset = useSharedValue(0);
  const gesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0));
      if (translationY > DISMISS_DISTANCE) {
        scheduleOnRN(onClose);
      }
    });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { gesture, dragStyle };
}

function SheetPanel({ title, scrollable = true, contentStyle, onClose, children }) {
  const { t } = useTranslation();
  const { backButton } = useServices();
  const insets = useSafeAreaInsets();
  const { gesture, dragStyle } = useDismissGesture(onClose);
  const handleBackButton = useEffectEvent(() => onClose());

  useEffect(() => backButton.subscribe(() => handleBackButton()), [backButton]);

  return (
    <>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable
          role="button"
          accessibilityLabel={t('actions.close')}
          style={styles.scrim}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={[styles.shrinkable, { marginTop: insets.top + spacing.xl * 2 }]}
        >
          <Animated.View
            role="dialog"
            accessibilityLabel={title}
            style={[styles.panel, { paddingBottom: insets.bottom }, dragStyle]}
            onAccessibilityEscape={onClose}
          >
            <GestureDetector gesture={gesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {Boolean(title) && (
                  <Text role="heading" variant="heading">
                    {title}
                  </Text>
                )}
              </View>
            </GestureDetector>
            {scrollable ? (
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, contentStyle]}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={[styles.content, styles.shrinkable, contentStyle]}>{children}</View>
            )}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </>
  );
}

function OpenSheet(panelProps) {
  // A layout effect runs before the panel mounts, so a field in the sheet can still take focus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // A tapped notification can open another screen while the sheet is open.
  return useIsFocused() ? (
    <Portal>
      <SheetPanel {...panelProps} />
    </Portal>
  ) : null;
}

/**
 * A bottom sheet. Its children mount only while it is visible. Pass `scrollable={false}` when they
 * hold their own list.
 */
export function Sheet({ visible, ...panelProps }) {
  return visible ? <OpenSheet {...panelProps} /> : null;
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderColor: colors.sheetBorder,
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.sheet,
  },
  header: { gap: spacing.md, paddingHorizontal: 20, paddingVertical: spacing.md },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sheetBorder,
  },
  content: { gap: spacing.sm, paddingHorizontal: 20, paddingBottom: spacing.lg },
});
