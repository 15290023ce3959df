import { parsePort } from './channelCredentials';

test.each([
  [' 993 ', 993],
  ['٥٨٧', 587],
  ['65536', null],
  ['0', null],
  ['1e3', null],
  ['', null],
])('parsePort reads %j as %j', (text, expected) => {
  expect(parsePort(text)).toBe(expected);
});
