import { fireEvent, screen } from '@testing-library/react-native';

import { createId } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { TryQuestionScreen } from './TryQuestionScreen';

async function askQuestion(match) {
  const context = await renderScreen(TryQuestionScreen, {
    role: 'manager',
    routes: { 'POST /knowledge/match': { language: 'en', ...match } },
  });
  fireEvent.changeText(screen.getByLabelText('Customer’s question'), 'Is there parking?');
  fireEvent.press(screen.getByLabelText('Ask'));
  await screen.findByText(match.text);
  return context;
}

test('shows the answer and confidence that a customer would get', async () => {
  await askQuestion({
    entryId: createId(),
    entryTitle: 'Parking',
    text: 'Behind the shop.',
    confidence: 0.93,
  });

  expect(screen.getByText('Would be sent automatically')).toBeOnTheScreen();
  expect(screen.getByText('93% confident')).toBeOnTheScreen();
});

const NO_MATCH = {
  entryId: null,
  entryTitle: null,
  text: 'We will check.',
  confidence: 0,
  holdReason: 'no_match',
};

test('says why a reply would wait', async () => {
  await askQuestion(NO_MATCH);

  expect(screen.getByText('No saved answer fits this question')).toBeOnTheScreen();
});

test('starts an entry from the question', async () => {
  const { navigations } = await askQuestion(NO_MATCH);

  fireEvent.press(screen.getByText('Write a new answer for this question'));

  expect(navigations[0].params.initialValues.questions).toEqual(['Is there parking?']);
});
