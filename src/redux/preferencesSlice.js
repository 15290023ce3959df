import { createSlice } from '@reduxjs/toolkit';

import { i18n } from '../i18n';
import { DEFAULT_LOCALE, getLanguage, matchLocale } from '../i18n/languages';
import { registerListener } from './listeners';
import { signedIn, signedOut } from './sessionSlice';

export const preferencesSlice = createSlice({
  name: 'preferences',
  // While `locale` is null the app follows the phone's language.
  initialState: {
    locale: null,
    isLocaleChosen: false,
    isSetupDismissed: false,
    wasPushPrompted: false,
  },
  reducers: {
    localeSelected(state, { payload }) {
      state.locale = payload;
      state.isLocaleChosen = true;
    },
    pushPrompted(state) {
      state.wasPushPrompted = true;
    },
    setupDismissed(state) {
      state.isSetupDismissed = true;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state, { payload: user }) => {
      state.isSetupDismissed = false;
      // An account has the default locale until somebody chooses, so the phone's language stays.
      const followsPhone = state.locale === null && user.locale === DEFAULT_LOCALE;
      if (!state.isLocaleChosen && !followsPhone) {
        state.locale = user.locale;
      }
    });
    builder.addCase(signedOut, (state) => {
      state.isLocaleChosen = false;
    });
  },
  selectors: {
    selectIsSetupDismissed: (state) => state.isSetupDismissed,
    selectWasPushPrompted: (state) => state.wasPushPrompted,
  },
});

export const { localeSelected, pushPrompted, setupDismissed } = preferencesSlice.actions;
export const { selectIsSetupDismissed, selectWasPushPrompted } = preferencesSlice.selectors;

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
