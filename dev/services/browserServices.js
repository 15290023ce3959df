import { createPortableServices } from '../../src/services/portableServices';
import { audio } from './audio';
import { camera } from './camera';
import { dateTimePicker } from './dateTimePicker';
import { createFakePush } from './fakePush';
import { files } from './files';
import { STORAGE_KEYS } from './storageKeys';

const BANNER_DURATION_MS = 4000;

const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem(STORAGE_KEYS.tokens)),
  save: async (tokens) => localStorage.setItem(STORAGE_KEYS.tokens, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(STORAGE_KEYS.tokens),
};

function createLayoutDirection() {
  const currentDirection = localStorage.getItem(STORAGE_KEYS.direction) ?? 'ltr';
  return {
    getDirection: () => currentDirection,
    // The browser's slider is drawn mirrored, but measures a touch from its left edge.
    isSliderInverted: () => currentDirection === 'rtl',
    async applyDirection(direction) {
      if (direction !== currentDirection) {
        localStorage.setItem(STORAGE_KEYS.direction, direction);
        window.location.replace('/');
      }
    },
  };
}

/** The Escape key stands in for Android's back button. */
const backButton = {
  subscribe(listener) {
    const handleKey = (event) => event.key === 'Escape' && listener();
    window.addEventListener('keyup', handleKey);
    return () => window.removeEventListener('keyup', handleKey);
  },
};

const network = {
  subscribe(listener) {
    const reportStatus = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportStatus, { signal: controller.signal });
    window.addEventListener('offline', reportStatus, { signal: controller.signal });
    reportStatus();
    return () => controller.abort();
  },
};

/** `/?link=karwan://conversations/<id>` stands in for opening the app from a deep link. */
const linking = {
  openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
  openSettings: async () => window.alert('A phone opens its system settings here.'),
  subscribe(listener) {
    const url = new URLSearchParams(window.location.search).get('link');
    if (url) {
      listener(url);
    }
    return () => {};
  },
};

const haptics = { playSelection() {}, playImpact() {}, playSuccess() {}, playError() {} };

export function createBrowserServices() {
  return {
    ...createPortableServices(),
    audio,
    backButton,
    camera,
    dateTimePicker,
    files,
    haptics,
    layoutDirection: createLayoutDirection(),
    linking,
    network,
    push: createFakePush({
      token: getInstallationToken(),
      permission: localStorage.getItem(STORAGE_KEYS.pushPermission) ?? 'granted',
      bannerDurationMs: BANNER_DURATION_MS,
    }),
    tokenStorage,
  };
}

function getInstallationToken() {
  const key = STORAGE_KEYS.installationToken;
  if (!localStorage.getItem(key)) {
    localStorage.setItem(key, crypto.randomUUID());
  }
  return localStorage.getItem(key);
}
