import { fireEvent, screen } from '@testing-library/react-native';

import { createId, createList, TIMESTAMP } from '../../../test/factories';
import { createKnowledgeEntry } from '../../../test/knowledgeFactories';
import { renderScreen } from '../../../test/render';
import { UnansweredQuestionsScreen } from './UnansweredQuestionsScreen';

const entry = createKnowledgeEntry();
const questions = ['Can you bring it home?', 'Do you bring it to my house'];
const group = { questions, count: 2, draftIds: [createId(), createId()], lastAskedAt: TIMESTAMP };

function renderQuestions() {
  return renderScreen(UnansweredQuestionsScreen, {
    role: 'manager',
    routes: {
      'GET /knowledge/unanswered': createList([group]),
      'GET /knowledge': createList([entry]),
      'PATCH /knowledge/:id': entry,
      'POST /knowledge/unanswered/dismiss': undefined,
    },
  });
}

test('one tap starts an entry with the wordings of a group', async () => {
  const { navigations } = await renderQuestions();

  fireEvent.press(await screen.findByText('Write an answer'));

  expect(navigations).toEqual([
    { name: 'KnowledgeEntry', params: { initialValues: { title: questions[0], questions } } },
  ]);
});

test('adds the wordings to an existing entry', async () => {
  const { server } = await renderQuestions();

  fireEvent.press(await screen.findByText('Use an existing one'));
  fireEvent.press(await screen.findByText(entry.title));

  await screen.findByText(/^Added to/);
  expect(server.getRequests('PATCH /knowledge/:id')[0].body).toEqual({
    questions: [...entry.questions, ...questions],
  });
});

test('hides a group after confirmation', async () => {
  const { server } = await renderQuestions();
  fireEvent.press(await screen.findByLabelText('Hide question'));
  server.setRoutes({ 'GET /knowledge/unanswered': createList() });

  fireEvent.press(await screen.findByText('Hide'));

  await screen.findByText('No unanswered questions');
  expect(server.getRequests('POST /knowledge/unanswered/dismiss')[0].body).toEqual({
    ids: group.draftIds,
  });
});
