import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import * as Network from 'expo-network';
import { AppState, BackHandler } from 'react-native';

import { backButton } from './backButton';
import { haptics } from './haptics';
import { createLinking } from './linking';
import { network } from './network';
import { createPortableServices } from './portableServices';
import { tokenStorage } from './tokenStorage';

jest.mock('expo-haptics');
jest.mock('expo-video', () => ({}));
jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

/** Subscribes to `service`, and resolves with the array of its reports after the initial one. */
async function recordReports(service) {
  const reports = [];
  service.subscribe((value) => reports.push(value));
  await new Promise(setImmediate);
  return reports;
}

test('token storage returns what was saved, until it is cleared', async () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh' };

  await tokenStorage.save(tokens);
  const saved = await tokenStorage.load();
  await tokenStorage.clear();

  expect([saved, await tokenStorage.load()]).toEqual([tokens, null]);
});

test('a local network without internet counts as connected', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const reports = await recordReports(network);

  Network.addNetworkStateListener.mock.lastCall[0]({
    isConnected: true,
    isInternetReachable: false,
  });

  expect(reports).toEqual([false, true]);
});

test('linking reports the link that started the app, then later ones', async () => {
  Linking.getInitialURL.mockResolvedValue('karwan://first');
  const reports = await recordReports(createLinking());

  Linking.addEventListener.mock.lastCall[1]({ url: 'karwan://second' });

  expect(reports).toEqual(['karwan://first', 'karwan://second']);
});

test('a link that arrives before sign-in goes to the first subscriber only', async () => {
  Linking.getInitialURL.mockResolvedValue(null);
  const linking = createLinking();

  Linking.addEventListener.mock.lastCall[1]({ url: 'karwan://inbox' });

  expect([await recordReports(linking), await recordReports(linking)]).toEqual([
    ['karwan://inbox'],
    [],
  ]);
});

test('the back button is kept from the navigator while a listener is subscribed', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const reports = await recordReports(backButton);

  const isHandled = addEventListener.mock.lastCall[1]();

  expect([isHandled, reports.length]).toEqual([true, 1]);
});

test('success and error have haptics of their own', () => {
  haptics.playSuccess();
  haptics.playError();

  expect(Haptics.notificationAsync.mock.calls).toEqual([['success'], ['error']]);
});

describe('portable services', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

  test('a system prompt does not count as the background', async () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://karwan.test';
    const reports = await recordReports(createPortableServices().appState);

    ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);

    expect(reports).toEqual([false, true]);
  });

  test('a bundle without the server URL says what is missing', () => {
    expect(createPortableServices).toThrow('EXPO_PUBLIC_API_URL');
  });
});
