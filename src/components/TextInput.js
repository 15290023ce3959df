import { useLocale } from '@react-navigation/native';
import { TextInput as NativeTextInput } from 'react-native';

import { detectDirection, detectScript } from '../format';
import { colors, textVariants } from '../theme';
import { getFontStyle } from '../theme/fonts';
import { MAX_FONT_SCALE } from './Text';

/** An unframed input whose font and alignment follow what is typed. Forms use TextField. */
export function TextInput({ value, placeholder = '', style, ...inputProps }) {
  const layoutDirection = useLocale().direction;
  const direction = value ? detectDirection(value) : layoutDirection;
  const { fontFamily, fontSize } = getFontStyle({
    ...textVariants.body,
    script: detectScript(value || placeholder),
  });
  // Unlike Text, an input does not swap `left` and `right` in a right-to-left layout.
  const textAlign = direction === 'rtl' ? 'right' : 'left';
  return (
    <NativeTextInput
      value={value}
      placeholder={placeholder}
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      keyboardAppearance="dark"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[{ color: colors.textPrimary, fontFamily, fontSize, textAlign }, style]}
      {...inputProps}
    />
  );
}
