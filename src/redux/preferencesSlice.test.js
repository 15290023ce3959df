import { localeSelected, preferencesSlice } from './preferencesSlice';
import { signedIn, signedOut } from './sessionSlice';

const SIGN_OUT = signedOut({ isForced: false });

test.each([
  ['a choice on the sign-in screen wins', [localeSelected('ka'), signedIn({ locale: 'tr' })], 'ka'],
  ['a new phone takes the account’s language', [signedIn({ locale: 'tr' })], 'tr'],
  ['an account with the default language follows the phone', [signedIn({ locale: 'en' })], null],
  [
    'the previous user’s choice does not carry over',
    [localeSelected('ka'), SIGN_OUT, signedIn({ locale: 'en' })],
    'en',
  ],
])('%s', (_name, actions, expected) => {
  expect(actions.reduce(preferencesSlice.reducer, undefined).locale).toBe(expected);
});
