import { useLocale } from '@react-navigation/native';
import { Children } from 'react';
import { I18nManager, Platform, Text as NativeText } from 'react-native';

import { detectDirection, detectScript, DIRECTION_MARKS } from '../format';
import { colors, textVariants } from '../theme';
import { getFontStyle } from '../theme/fonts';

export const MAX_FONT_SCALE = 1.6;

function getTextContent(children) {
  return Children.toArray(children)
    .map((child) => (child.props ? getTextContent(child.props.children) : child))
    .join('');
}

function getTextAlign(align, layoutDirection, writingDirection) {
  if (align === 'center') {
    return 'center';
  }
  const direction = align === 'content' ? writingDirection : layoutDirection;
  const isOnRight = (direction === 'rtl') !== (align === 'end');
  // React Native swaps `left` and `right` while I18nManager is right to left.
  return isOnRight === I18nManager.getConstants().isRTL ? 'left' : 'right';
}

/** Android ignores `writingDirection`: it follows the first letter, or else the layout. */
function getDirectionMark(content, writingDirection) {
  const layoutDirection = I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
  const isNeeded =
    Platform.OS === 'android' && detectDirection(content, layoutDirection) !== writingDirection;
  return isNeeded ? DIRECTION_MARKS[writingDirection] : null;
}

/**
 * Chooses the font and the writing direction from the script of its content.
 *
 * @param {object} props
 * @param {keyof typeof textVariants} [props.variant]
 * @param {keyof typeof colors} [props.color]
 * @param {'regular' | 'semibold' | 'bold'} [props.weight]
 * @param {number} [props.size] Overrides the variant's font size.
 * @param {'start' | 'center' | 'end' | 'content'} [props.align] `start` and `end` follow the
 *   layout; `content` follows the text's own direction, as in a message bubble.
 * @param {'ltr' | 'rtl'} [props.direction] Overrides the direction of the first letter.
 */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  weight = textVariants[variant].weight,
  size = textVariants[variant].fontSize,
  align = 'start',
  direction,
  style,
  children,
  ...textProps
}) {
  const layoutDirection = useLocale().direction;
  const content = getTextContent(children);
  const writingDirection = direction ?? detectDirection(content);
  const textStyle = {
    ...getFontStyle({ script: detectScript(content), weight, fontSize: size }),
    color: colors[color],
    textAlign: getTextAlign(align, layoutDirection, writingDirection),
    writingDirection,
  };
  // The invisible mark would be copied along with selectable text.
  const mark = !textProps.selectable && getDirectionMark(content, writingDirection);
  return (
    <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps}>
      {mark ? [mark, ...Children.toArray(children)] : children}
    </NativeText>
  );
}
