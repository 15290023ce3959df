import { fireEvent, screen } from '@testing-library/react-native';

import { createList } from '../../../test/factories';
import { createKnowledgeEntry } from '../../../test/knowledgeFactories';
import { renderScreen } from '../../../test/render';
import { StarterTopicsScreen } from './StarterTopicsScreen';

const topic = { title: 'Opening hours', questions: ['When do you open?', 'متى تفتحون؟'] };

function renderTopics(entries) {
  return renderScreen(StarterTopicsScreen, {
    role: 'manager',
    routes: {
      'GET /knowledge/starters': createList([{ key: 'hours', ...topic }]),
      'GET /knowledge': createList(entries),
    },
  });
}

test('starts an entry with the questions of a topic', async () => {
  const { navigations } = await renderTopics([]);

  fireEvent.press(await screen.findByText('Opening hours'));

  expect(navigations[0].params).toEqual({ initialValues: topic });
});

test('opens the entry of a topic that was already added', async () => {
  const entry = createKnowledgeEntry(topic);
  const { navigations } = await renderTopics([entry]);

  fireEvent.press(await screen.findByText('Added'));

  expect(navigations[0].params).toEqual({ entryId: entry.id });
});
