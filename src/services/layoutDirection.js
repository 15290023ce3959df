import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as Updates from 'expo-updates';
import { I18nManager } from 'react-native';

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

export const layoutDirection = { getDirection, applyDirection };
