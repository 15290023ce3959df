import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { reloadAsync } from 'expo-updates';
import { I18nManager, Platform } from 'react-native';

import { layoutDirection } from './layoutDirection';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-updates', () => ({ reloadAsync: jest.fn(async () => {}) }));

const forceRtl = jest.spyOn(I18nManager, 'forceRTL').mockImplementation(() => {});
const allowRtl = jest.spyOn(I18nManager, 'allowRTL').mockImplementation(() => {});

function applyDirection({ from, to }) {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: from === 'rtl' });
  return layoutDirection.applyDirection(to);
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('forces right to left and reloads', async () => {
  await applyDirection({ from: 'ltr', to: 'rtl' });

  expect(forceRtl).toHaveBeenCalledWith(true);
  expect(reloadAsync).toHaveBeenCalledTimes(1);
});

test('English on an Arabic phone disallows right to left', async () => {
  await applyDirection({ from: 'rtl', to: 'ltr' });

  expect(allowRtl).toHaveBeenCalledWith(false);
});

test('does not reload when the direction is already right', async () => {
  await applyDirection({ from: 'rtl', to: 'rtl' });

  expect(reloadAsync).not.toHaveBeenCalled();
});

test('does not loop when a reload leaves the direction unchanged', async () => {
  await applyDirection({ from: 'ltr', to: 'rtl' });
  await applyDirection({ from: 'ltr', to: 'rtl' });

  expect(reloadAsync).toHaveBeenCalledTimes(1);
});

test('reloads in a build where expo-updates is disabled', async () => {
  reloadAsync.mockRejectedValueOnce(new Error('ERR_UPDATES_DISABLED'));

  await applyDirection({ from: 'ltr', to: 'rtl' });

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['rtl', 'en-US', true],
  ['ltr', 'ar-IQ', true],
  ['rtl', 'ar-IQ', false],
  ['ltr', 'en-US', false],
])('the slider follows a %s layout on a phone in %s', (direction, languageTag, isInvertedOnIos) => {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: direction === 'rtl' });
  getLocales.mockReturnValue([{ languageTag }]);

  expect(layoutDirection.isSliderInverted()).toBe(isInvertedOnIos && Platform.OS === 'ios');
});
