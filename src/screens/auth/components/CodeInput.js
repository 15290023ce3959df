import { StyleSheet, View } from 'react-native';

import { Text, TextInput } from '../../../components';
import { toLatinDigits } from '../../../format';
import { useIsRightToLeft } from '../../../hooks/useIsRightToLeft';
import { colors, radius, spacing } from '../../../theme';

export const CODE_LENGTH = 6;

/** One box a digit, under a single invisible input so that paste and autofill work. */
export function CodeInput({ label, value, isInvalid, onChangeText }) {
  // Digits read left to right in every language.
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';

  function handleChangeText(text) {
    onChangeText(toLatinDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH));
  }

  return (
    <View>
      <View aria-hidden style={[styles.boxes, { flexDirection }]}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              index === value.length && styles.active,
            ]}
          >
            <Text variant="title" size={24}>
              {value[index]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        accessibilityLabel={label}
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        selectionColor={colors.transparent}
        style={[StyleSheet.absoluteFill, styles.input]}
        onChangeText={handleChangeText}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.input,
  },
  active: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: colors.transparent },
});
