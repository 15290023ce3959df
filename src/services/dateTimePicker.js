import DateTimePicker from '@react-native-community/datetimepicker';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';

// iOS draws the picker inside the layout; Android opens a dialog of its own when it mounts.
const isInline = Platform.OS === 'ios';

/** Android resets its open dialog whenever a handler changes, so the handlers never do. */
function useStableHandlers(onChange, onDismiss) {
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { onChange, onDismiss };
  });
  return useMemo(
    () => ({
      onValueChange: (_event, date) => latestRef.current.onChange(date),
      onDismiss: () => latestRef.current.onDismiss?.(),
    }),
    [],
  );
}

function Picker({ onChange, onDismiss, ...pickerProps }) {
  const handlers = useStableHandlers(onChange, onDismiss);
  return (
    <DateTimePicker
      {...pickerProps}
      display={isInline ? 'spinner' : 'default'}
      themeVariant="dark"
      is24Hour
      {...handlers}
    />
  );
}

export const dateTimePicker = { isInline, Picker };
