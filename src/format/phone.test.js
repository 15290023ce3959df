import { formatPhone } from './phone';

test.each([
  ['+9647501234567', '+964 750 123 4567'],
  ['+905321234567', '+90 532 123 45 67'],
  ['+995555123456', '+995 555 12 34 56'],
  ['+442079461235', '+442079461235'],
  ['', ''],
])('formats %p as %p', (number, expected) => {
  expect(formatPhone(number)).toBe(expected);
});
