import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { selectToast, toastDismissed } from '../redux/toastSlice';
import { useServices } from '../services/ServicesContext';
import { colors, radius, shadows, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

// Clears the tab bar, the composer and a form's submit button.
const BOTTOM_OFFSET = 88;

const TONES = {
  success: {
    icon: CircleCheck,
    background: 'textPrimary',
    haptic: 'playSuccess',
    durationMs: 3000,
  },
  error: { icon: CircleAlert, background: 'danger', haptic: 'playError', durationMs: 5000 },
};

function Toast({ message, tone }) {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { icon, background, haptic, durationMs } = TONES[tone];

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
    </Animated.View>
  );
}

export function ToastHost() {
  const toast = useSelector(selectToast);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        {toast && <Toast key={toast.id} message={toast.message} tone={toast.tone} />}
      </KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', start: spacing.gutter, end: spacing.gutter, pointerEvents: 'none' },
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
});
