import { fireEvent, screen } from '@testing-library/react-native';

import { createId, createList, TIMESTAMP } from '../../../test/factories';
import { createKnowledgeEntry } from '../../../test/knowledgeFactories';
import { renderScreen } from '../../../test/render';
import { AdsScreen } from './AdsScreen';

const entry = createKnowledgeEntry({ title: 'Oslo sofa' });

function renderAds(link) {
  const ad = { id: createId(), headline: 'Winter sale', url: '', createdAt: TIMESTAMP, ...link };
  return renderScreen(AdsScreen, {
    role: 'manager',
    routes: {
      'GET /ads': createList([ad]),
      'GET /knowledge': createList([entry]),
      'PATCH /ads/:id': ad,
    },
  });
}

test('links an ad to an entry', async () => {
  const { server } = await renderAds({ entryId: null, entryTitle: null });

  fireEvent.press(await screen.findByText('Link an answer'));
  fireEvent.press(await screen.findByText('Oslo sofa'));

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /ads/:id')[0].body).toEqual({ entryId: entry.id });
});

test('unlinks an ad', async () => {
  const { server } = await renderAds({ entryId: entry.id, entryTitle: entry.title });

  fireEvent.press(await screen.findByLabelText('Unlink the answer'));

  await screen.findByText('Saved');
  expect(server.getRequests('PATCH /ads/:id')[0].body).toEqual({ entryId: null });
});
