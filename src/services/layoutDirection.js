import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import * as Updates from 'expo-updates';
import { I18nManager, Platform } from 'react-native';

import { getLanguage, matchLocale } from '../i18n/languages';

const RELOAD_TARGET_KEY = 'layout-direction-reload-target';

function getDirection() {
  return I18nManager.getConstants().isRTL ? 'rtl' : 'ltr';
}

/** React Native reads the direction once at start, so a change reloads the app. */
async function applyDirection(direction) {
  I18nManager.allowRTL(direction === 'rtl');
  I18nManager.forceRTL(direction === 'rtl');
  if (direction === getDirection()) {
    await AsyncStorage.removeItem(RELOAD_TARGET_KEY);
    return;
  }
  // A reload that did not change the direction is not repeated: the next launch applies it.
  if ((await AsyncStorage.getItem(RELOAD_TARGET_KEY)) === direction) {
    return;
  }
  await AsyncStorage.setItem(RELOAD_TARGET_KEY, direction);
  // Updates.reloadAsync rejects in a development build and in a build without an update server.
  await Updates.reloadAsync().catch(() => reloadAppAsync());
}

/**
 * Whether the native slider runs against the layout. Android's follows I18nManager, but UISlider
 * follows the localization that iOS chose for the app from the phone's languages.
 */
function isSliderInverted() {
  const systemLocale = matchLocale(getLocales().map(({ languageTag }) => languageTag));
  return Platform.OS === 'ios' && getLanguage(systemLocale).direction !== getDirection();
}

export const layoutDirection = { getDirection, applyDirection, isSliderInverted };
