import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';

import { Field, frameStyles } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A field that shows the text `value` and opens a picker through `onPress`. */
export function SelectField({
  label,
  hint,
  error,
  value,
  placeholder,
  leading,
  style,
  ...touchableProps
}) {
  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={value}
        style={[frameStyles.frame, error && frameStyles.invalid]}
        {...touchableProps}
      >
        {leading}
        <Text color={value ? 'textPrimary' : 'textMuted'} numberOfLines={1} style={styles.value}>
          {value || placeholder}
        </Text>
        <Icon icon={ChevronDown} size={18} color="textMuted" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1 },
});
