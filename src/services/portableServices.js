import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';

import { video } from './video';

const appState = {
  /** Calls `listener(isForeground)`. `inactive`, as under an iOS system prompt, is ignored. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

function getApiUrl() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    throw new Error('EXPO_PUBLIC_API_URL must be set to the server URL when the app is bundled');
  }
  return apiUrl.replace(/\/$/, '');
}

/** The services whose libraries behave alike in every runtime, so they need no stand-in. */
export function createPortableServices() {
  return {
    apiUrl: getApiUrl(),
    appState,
    clipboard: { copyText: setStringAsync },
    createSocket: (url) => new WebSocket(url),
    createUuid: randomUUID,
    getDeviceLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    // XMLHttpRequest is the only transport that reports upload progress.
    httpAdapter: 'xhr',
    storage: AsyncStorage,
    video,
  };
}
