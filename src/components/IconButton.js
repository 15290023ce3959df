import { StyleSheet } from 'react-native';

import { colors, radius, TOUCH_TARGET } from '../theme';
import { BUTTON_VARIANTS } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** A round button. `label` is its accessibility label; `variant` is one of Button's. */
export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = BUTTON_VARIANTS[variant].foreground,
  size = 22,
  mirrored,
  style,
  ...touchableProps
}) {
  const backgroundColor = colors[BUTTON_VARIANTS[variant].background];
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, { backgroundColor }, style]}
      {...touchableProps}
    >
      <Icon icon={icon} size={size} color={color} mirrored={mirrored} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
