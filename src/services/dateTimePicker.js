import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

// iOS draws the picker inside the layout; Android opens a dialog of its own when it mounts.
const isInline = Platform.OS === 'ios';

function Picker({ onChange, ...pickerProps }) {
  return (
    <DateTimePicker
      {...pickerProps}
      display={isInline ? 'spinner' : 'default'}
      themeVariant="dark"
      is24Hour
      onValueChange={(_event, date) => onChange(date)}
    />
  );
}

export const dateTimePicker = { isInline, Picker };
