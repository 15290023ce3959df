import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Field, frameStyles } from './Field';
import { Icon } from './Icon';
import { TextInput } from './TextInput';

/** A labelled input. `trailing` is an element inside the frame; other props go to the input. */
export function TextField({ label, hint, error, icon, trailing, style, onBlur, ...inputProps }) {
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View
        style={[frameStyles.frame, isFocused && frameStyles.focused, error && frameStyles.invalid]}
      >
        {icon && <Icon icon={icon} size={18} color="textMuted" />}
        <TextInput
          accessibilityLabel={label}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch', paddingVertical: spacing.md },
  multiline: { minHeight: 110, maxHeight: 240, verticalAlign: 'top' },
});
