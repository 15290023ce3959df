import { fireEvent, screen } from '@testing-library/react-native';

import { createList } from '../../../test/factories';
import { createKnowledgeEntry } from '../../../test/knowledgeFactories';
import { renderScreen } from '../../../test/render';
import { KnowledgeScreen } from './KnowledgeScreen';

const entry = createKnowledgeEntry({ answers: { en: 'Delivery is free.', ar: 'التوصيل مجاني.' } });

function renderKnowledge(routes, options) {
  return renderScreen(KnowledgeScreen, {
    role: 'manager',
    routes: {
      'GET /knowledge': createList([entry]),
      'GET /knowledge/unanswered': createList(),
      ...routes,
    },
    ...options,
  });
}

test('previews each answer in the language of the app', async () => {
  await renderKnowledge({}, { locale: 'ar' });

  expect(await screen.findByText('التوصيل مجاني.')).toBeOnTheScreen();
});

test('searches on the server', async () => {
  await renderKnowledge({
    'GET /knowledge': ({ params }) => createList(params.q === 'parking' ? [] : [entry]),
  });

  fireEvent.changeText(screen.getByRole('searchbox'), 'parking');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});

test('offers the starter topics when there is no entry', async () => {
  const { navigations } = await renderKnowledge({ 'GET /knowledge': createList() });

  fireEvent.press(await screen.findByText('Start from a topic'));

  expect(navigations).toEqual([{ name: 'StarterTopics' }]);
});

test('shows the skipped rows of an import', async () => {
  const skippedRows = [{ row: 3, code: 'missing_value', value: 'Parking' }];
  const { services } = await renderKnowledge({
    'POST /knowledge/import': { importedCount: 12, skippedCount: 1, skippedRows },
  });
  services.files.pickDocument.mockResolvedValue({
    uri: 'file:///faq.csv',
    name: 'faq.csv',
    mime: 'text/csv',
  });

  fireEvent.press(screen.getByLabelText('Import answers'));
  fireEvent.press(await screen.findByText('Choose a file'));

  expect(await screen.findByText('12')).toBeOnTheScreen();
  expect(screen.getByText('Parking')).toBeOnTheScreen();
});
