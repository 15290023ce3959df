import { fireEvent, screen } from '@testing-library/react-native';

import { createId, createList } from '../../../test/factories';
import { renderScreen } from '../../../test/render';
import { SavedRepliesScreen } from './SavedRepliesScreen';
import { SavedReplyFormScreen } from './SavedReplyFormScreen';

const createReply = (title, text) => ({
  id: createId(),
  title,
  text,
  attachments: [],
  createdBy: createId(),
});
const createPhoto = (name) => ({ uri: `file:///${name}`, name, mime: 'image/jpeg' });

async function renderReplies(role) {
  const replies = [
    createReply('Delivery', 'İstanbul içi ücretsiz'),
    createReply('Greeting', 'Hello {name}'),
  ];
  const uploadNames = ['front.jpg', 'side.jpg'];
  const context = await renderScreen(SavedRepliesScreen, {
    role,
    screens: { SavedReplyForm: SavedReplyFormScreen },
    routes: {
      'GET /saved-replies': () => createList(replies),
      'POST /saved-replies': ({ body }) => void replies.push(createReply(body.title, body.text)),
      'DELETE /saved-replies/:id': () => void replies.pop(),
      'POST /files': () => {
        const name = uploadNames.shift();
        return { fileId: `id-${name}`, kind: 'image', name, url: `https://karwan.test/${name}` };
      },
    },
  });
  await screen.findByText('Greeting');
  return context;
}

function startReply(title) {
  fireEvent.press(screen.getByLabelText('New saved reply'));
  fireEvent.changeText(screen.getByLabelText('Title'), title);
}

test('search matches equivalent letters in the text', async () => {
  await renderReplies('agent');

  fireEvent.changeText(screen.getByLabelText('Search'), 'istanbul');

  expect(screen.getByText('Delivery')).toBeOnTheScreen();
  expect(screen.queryByText('Greeting')).toBeNull();
});

test('a reply can hold several photos and no text', async () => {
  const { server, services } = await renderReplies('agent');
  services.files.pickMedia.mockResolvedValue([createPhoto('front.jpg'), createPhoto('side.jpg')]);
  startReply('Blue sofa');

  fireEvent.press(screen.getByText('Photos'));
  await screen.findByLabelText('Remove side.jpg');
  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));

  expect(await screen.findByText('Blue sofa')).toBeOnTheScreen();
  expect(server.getRequests('POST /saved-replies')[0].body.fileIds).toEqual([
    'id-front.jpg',
    'id-side.jpg',
  ]);
});

test('a reply needs a message or a file', async () => {
  await renderReplies('agent');
  startReply('Empty');

  fireEvent.press(screen.getByText('Save'));

  expect(await screen.findByText('Write a message or add a file')).toBeOnTheScreen();
});

test('an agent cannot open a teammate’s reply', async () => {
  await renderReplies('agent');

  fireEvent.press(screen.getByText('Greeting'));

  expect(screen.queryByText('Edit saved reply')).toBeNull();
});

test('deleting a reply that was being edited asks only once', async () => {
  await renderReplies('manager');
  fireEvent.press(screen.getByText('Greeting'));
  fireEvent.changeText(screen.getByLabelText('Title'), 'Changed');

  fireEvent.press(screen.getByLabelText('Delete'));
  fireEvent.press(screen.getByText('Delete'));

  expect(await screen.findByText('Delivery')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});
