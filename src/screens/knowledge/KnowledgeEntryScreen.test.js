import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse } from '../../../test/fakeServer';
import { createKnowledgeEntry } from '../../../test/knowledgeFactories';
import { renderScreen } from '../../../test/render';
import { pressButton } from '../../../test/userActions';
import { KnowledgeEntryScreen } from './KnowledgeEntryScreen';

const entry = createKnowledgeEntry({ questions: ['One?', 'Two?', 'Three?', 'Four?', 'Five?'] });

async function renderForm(params, routes) {
  const context = await renderScreen(KnowledgeEntryScreen, {
    role: 'manager',
    params,
    routes: {
      'GET /knowledge/:id': entry,
      'POST /knowledge': entry,
      'PATCH /knowledge/:id': entry,
      'DELETE /knowledge/:id': undefined,
      ...routes,
    },
  });
  await screen.findByLabelText('Title');
  return context;
}

const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

test('creates an entry with an answer in two languages', async () => {
  const { server } = await renderForm();

  typeText('Title', 'Hours');
  typeText('Question 1', 'When do you open?');
  await pressButton('Add a question');
  typeText('Question 2', 'Kaçta açılıyorsunuz?');
  typeText('Answer', 'At nine.');
  await pressButton('Türkçe');
  typeText('Answer', 'Dokuzda.');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('POST /knowledge')[0].body).toEqual({
    title: 'Hours',
    questions: ['When do you open?', 'Kaçta açılıyorsunuz?'],
    answers: { en: 'At nine.', tr: 'Dokuzda.' },
  });
});

test('asks for a question and an answer until they are written', async () => {
  await renderForm({ initialValues: { title: 'Hours' } });
  await pressButton('Save');
  await screen.findByText('Write at least one question');
  await screen.findByText('Write the answer in at least one language');

  typeText('Question 1', 'When do you open?');
  typeText('Answer', 'At nine.');

  await waitFor(() => expect(screen.queryAllByRole('alert')).toHaveLength(0));
});

test('keeps the collapsed questions when one is removed', async () => {
  const { server } = await renderForm({ entryId: entry.id });

  await pressButton('Remove question 2');
  await pressButton('Save');

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /knowledge/:id')[0].body.questions).toEqual([
    'One?',
    'Three?',
    'Four?',
    'Five?',
  ]);
});

test('opens on the language that has the answer', async () => {
  await renderForm({ initialValues: { answers: { ka: 'უფასოა.' } } });

  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('უფასოა.');
});

test('keeps the typed answer when saving fails', async () => {
  await renderForm(
    { entryId: entry.id },
    { 'PATCH /knowledge/:id': createErrorResponse(500, 'internal') },
  );

  typeText('Answer', 'Five dollars.');
  await pressButton('Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Answer')).toHaveDisplayValue('Five dollars.');
});

test('leaves after a deletion without asking about unsaved changes', async () => {
  const { server, navigation } = await renderForm({ entryId: entry.id });
  typeText('Title', 'Shipping');

  await pressButton('Delete answer');
  fireEvent.press(await screen.findByLabelText('Delete'));

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  expect(server.getRequests('DELETE /knowledge/:id')).toHaveLength(1);
});
