import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gradients, spacing } from '../../../theme';

// Keeps the error and the button below the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 130;

export function AuthLayout({ header, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <LinearGradient colors={gradients.signIn} style={styles.gradient} />
      {header}
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gradient: { position: 'absolute', top: 0, start: 0, end: 0, height: '45%' },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: 20, paddingTop: spacing.xl },
});
