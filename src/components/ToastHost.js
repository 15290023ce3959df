import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { selectToast, toastDismissed } from '../redux/toastSlice';
import { useServices } from '../services/ServicesContext';
import { colors, radius, shadows, spacing, TOUCH_TARGET } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Clears the tab bar, the composer and a form's submit button.
const BOTTOM_OFFSET = 88;
const UNDO_DURATION_MS = 7000;

const TONES = {
  success: {
    icon: CircleCheck,
    background: 'textPrimary',
    haptic: 'playSuccess',
    durationMs: 3000,
  },
  error: { icon: CircleAlert, background: 'danger', haptic: 'playError', durationMs: 5000 },
};

function UndoButton({ action }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  function handlePress() {
    dispatch(toastDismissed());
    dispatch(action);
  }

  return (
    <Touchable style={styles.undo} onPress={handlePress}>
      <Text weight="bold" color="onAccent" style={styles.undoLabel}>
        {t('actions.undo')}
      </Text>
    </Touchable>
  );
}

function Toast({ toast: { message, tone, undoAction } }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { icon, background, haptic } = TONES[tone];
  const durationMs = undoAction ? UNDO_DURATION_MS : TONES[tone].durationMs;

  useEffect(() => {
    haptics[haptic]();
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(toastDismissed()), durationMs);
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, haptic, haptics, message]);

  return (
    <Animated.View
      testID="toast"
      entering={FadeInDown}
      exiting={FadeOut}
      style={[styles.toast, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color="onAccent" />
      <Text weight="semibold" color="onAccent" style={styles.message}>
        {message}
      </Text>
      {undoAction && <UndoButton action={undoAction} />}
    </Animated.View>
  );
}

export function ToastHost() {
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.host,
        !toast?.undoAction && styles.inert,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        {toast && <Toast key={toast.id} toast={toast} />}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.gutter, end: spacing.gutter },
  inert: { pointerEvents: 'none' },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
    boxShadow: shadows.raised,
  },
  message: { flex: 1 },
  undo: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
  },
  undoLabel: { textDecorationLine: 'underline' },
});
