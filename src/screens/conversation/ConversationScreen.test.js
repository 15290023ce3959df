import { act, fireEvent, screen } from '@testing-library/react-native';

import { LATER_TIMESTAMP } from '../../../test/conversationFactories';
import { getInput, renderConversation } from '../../../test/conversationScreen';
import { createConversation } from '../../../test/factories';

it('switches to another conversation without the first one’s typed text', async () => {
  const other = createConversation({ contactName: 'Nino Beridze' });
  const { navigation } = await renderConversation({
    routes: { [`GET /conversations/${other.id}`]: other },
  });
  fireEvent.changeText(getInput(), 'For Daniel');

  await act(async () => navigation.navigate('Conversation', { conversationId: other.id }));

  expect(await screen.findByText('Nino Beridze')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

it('closes the composer when the contact is erased', async () => {
  const { conversation, emit } = await renderConversation();
  const erased = { ...conversation, deleted: true, contactName: '', updatedAt: LATER_TIMESTAMP };

  await emit({ type: 'conversation.updated', conversation: erased });

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
  expect(screen.queryByTestId('composer-input')).not.toBeOnTheScreen();
});
