import { screen } from '@testing-library/react-native';
import { I18nManager, Platform } from 'react-native';

import { renderScreen } from '../../test/render';
import { Text } from './Text';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['Şişli', 'Inter_400Regular'],
  ['نرخی iPhone', 'Vazirmatn_400Regular'],
  ['ნინო', 'NotoSansGeorgian_400Regular'],
])('"%s" is drawn in %s', async (text, fontFamily) => {
  await renderScreen(() => <Text>{text}</Text>);

  expect(screen.getByText(text)).toHaveStyle({ fontFamily });
});

// In a right-to-left layout React Native draws `left` on the right.
test.each([
  ['ckb', 'نرخی iPhone 15 چەندە؟', { writingDirection: 'rtl', textAlign: 'left' }],
  ['ckb', 'Call +964 750 123 4567', { writingDirection: 'ltr', textAlign: 'right' }],
  ['en', 'نرخی iPhone 15 چەندە؟', { writingDirection: 'rtl', textAlign: 'right' }],
  ['en', 'Call +964 750 123 4567', { writingDirection: 'ltr', textAlign: 'left' }],
])('in %s, the message "%s" keeps its own direction', async (locale, text, expectedStyle) => {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: locale === 'ckb' });

  await renderScreen(() => <Text align="content">{text}</Text>, { locale });

  expect(screen.getByText(text)).toHaveStyle(expectedStyle);
});

test('a phone number keeps the order of its digit groups in a right-to-left layout', async () => {
  jest.spyOn(I18nManager, 'getConstants').mockReturnValue({ isRTL: true });

  await renderScreen(() => <Text>+964 750 123 4567</Text>, { locale: 'ar' });

  const mark = Platform.select({ android: '\u200E', ios: '' });
  expect(screen.getByText(`${mark}+964 750 123 4567`)).toHaveStyle({ writingDirection: 'ltr' });
});
