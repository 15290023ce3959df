import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/render';
import { Text } from '../components';
import { renderErrorBoundary } from './ScreenErrorBoundary';

test('a screen that fails to render offers Retry', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Content = jest.fn(() => {
    throw new Error('render failure');
  });
  await renderScreen(({ navigation }) =>
    renderErrorBoundary({ navigation, children: <Content /> }),
  );
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
