import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import { colors, radius, spacing } from '../../src/theme';

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const inputStyle = {
  padding: spacing.lg,
  border: `1px solid ${colors.border}`,
  borderRadius: radius.input,
  background: colors.input,
  color: colors.textPrimary,
  font: '17px Inter_400Regular',
};

function Picker({ mode, value, minimumDate, maximumDate, onChange }) {
  const pattern = PATTERNS[mode];
  return (
    <input
      data-testid="date-time-input"
      type={mode}
      style={inputStyle}
      defaultValue={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
    />
  );
}

export const dateTimePicker = { isInline: true, Picker };
