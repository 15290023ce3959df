import { fireEvent, screen } from '@testing-library/react-native';

import { createId, createList, TIMESTAMP } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { LearnedExamplesScreen } from './LearnedExamplesScreen';

test('removes an example after confirmation', async () => {
  const example = {
    id: createId(),
    entryId: createId(),
    text: 'Do you ship pianos?',
    positive: false,
    createdAt: TIMESTAMP,
  };
  const examples = [example];
  await renderScreen(LearnedExamplesScreen, {
    role: 'manager',
    params: { entryId: example.entryId },
    routes: {
      [`GET /knowledge/${example.entryId}/examples`]: () => createList(examples),
      [`DELETE /learned-examples/${example.id}`]: () => void examples.pop(),
    },
  });

  fireEvent.press(await screen.findByLabelText('Remove example'));
  fireEvent.press(await screen.findByText('Remove'));

  expect(await screen.findByText('Nothing learned yet')).toBeOnTheScreen();
});
