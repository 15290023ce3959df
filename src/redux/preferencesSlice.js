import { createSlice } from '@reduxjs/toolkit';

import { i18n } from '../i18n';
import { DEFAULT_LOCALE, getLanguage, matchLocale } from '../i18n/languages';
import { registerListener } from './listeners';
import { signedIn } from './sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // While `locale` is null the app follows the phone's language.
  initialState: { locale: null, isSetupDismissed: false },
  reducers: {
    localeSelected(state, { payload }) {
      state.locale = payload;
    },
    setupDismissed(state) {
      state.isSetupDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload: user }) => {
      state.isSetupDismissed = false;
      // An account has the default locale until somebody chooses, so that value is no choice.
      if (user.locale !== DEFAULT_LOCALE) {
        state.locale ??= user.locale;
      }
    });
  },
  selectors: {
    selectIsSetupDismissed: (state) => state.isSetupDismissed,
  },
});

export const { localeSelected, setupDismissed } = preferencesSlice.actions;
export const { selectIsSetupDismissed } = preferencesSlice.selectors;

/** Applies the preferred language. A change of direction reloads the app, so state is saved first. */
export function applyLocale() {
  return async (_dispatch, getState, { services, flushPersistence }) => {
    const locale = getState().preferences.locale ?? matchLocale(services.getDeviceLanguageTags());
    await i18n.changeLanguage(locale);
    await flushPersistence();
    await services.layoutDirection.applyDirection(getLanguage(locale).direction);
  };
}

registerListener({
  predicate: (action) => localeSelected.match(action) || signedIn.match(action),
  effect: (_action, { dispatch }) => dispatch(applyLocale()),
});
