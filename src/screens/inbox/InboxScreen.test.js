import { fireEvent, screen } from '@testing-library/react-native';

import { createConversation, createList } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { renderApp } from '../../../test/renderApp';
import { InboxScreen } from './InboxScreen';

test('deletes a conversation after confirmation', async () => {
  const conversation = createConversation();
  await renderScreen(InboxScreen, {
    routes: {
      'GET /conversations': createList([conversation]),
      'DELETE /conversations/:id': { ...conversation, deleted: true },
    },
  });

  fireEvent(await screen.findByTestId('conversation-row'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Delete chat' }));

  expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
});

test('opens on the inbox in Arabic', async () => {
  await renderApp({ locale: 'ar' });

  expect(await screen.findByRole('tab', { name: 'الوارد' })).toBeOnTheScreen();
});
