import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CONVERSATION_ID, createAttachment } from '../../../../../test/conversationFactories';
import {
  createWhatsAppChannel,
  getInput,
  renderConversation,
  SEND_ROUTE,
  sendText,
} from '../../../../../test/conversationScreen';
import { createId, createList } from '../../../../../test/factories';
import { createErrorResponse } from '../../../../../test/fakeServer';
import { stopApp } from '../../../../../test/testStore';
import { pressButton } from '../../../../../test/userActions';
import { selectComposition } from '../../../../redux/composerSlice';

const TEMPLATE = {
  name: 'order_ready',
  language: 'en',
  category: 'UTILITY',
  text: 'Order {{1}} is ready.',
  variables: ['1'],
};

const createPhoto = (name) => ({ uri: `file:///${name}`, name, mime: 'image/jpeg', size: 2048 });

async function openTemplateForm() {
  const context = await renderConversation({
    channel: createWhatsAppChannel(),
    conversation: { replyWindowEndsAt: '2020-01-01T00:00:00Z' },
    routes: { 'GET /channels/:id/templates': createList([TEMPLATE]) },
  });
  await pressButton('Choose a template');
  await pressButton(/order ready/);
  return context;
}

it('shows the bubble and clears the input before the server answers', async () => {
  await renderConversation({ routes: { [SEND_ROUTE]: () => new Promise(() => {}) } });

  await sendText('Tomorrow');

  expect(screen.getByText('Tomorrow')).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue('');
});

it('sends a note to the team and not to the customer', async () => {
  const { getBodies } = await renderConversation();
  fireEvent.press(screen.getByRole('tab', { name: 'Note' }));
  fireEvent.changeText(getInput(), 'Repeat buyer');

  await pressButton('Add note');

  await waitFor(() =>
    expect(getBodies('POST /conversations/:id/notes')).toMatchObject([{ text: 'Repeat buyer' }]),
  );
  expect(getBodies(SEND_ROUTE)).toEqual([]);
});

it('keeps unsent text across a restart', async () => {
  const firstApp = await renderConversation();
  fireEvent.changeText(getInput(), 'Half a sentence');

  await renderConversation(await stopApp(firstApp));

  expect(getInput()).toHaveDisplayValue('Half a sentence');
});

it('sends the picked photos that were not removed in one message', async () => {
  const { getBodies, services } = await renderConversation();
  services.files.pickMedia.mockResolvedValue(['a.jpg', 'b.jpg', 'c.jpg'].map(createPhoto));
  await pressButton('Attach');
  await pressButton('Photos and videos');
  await pressButton('Remove b.jpg');

  await sendText('Our sofas');

  const fileIds = [expect.any(String), expect.any(String)];
  await waitFor(() =>
    expect(getBodies(SEND_ROUTE)).toMatchObject([{ text: 'Our sofas', fileIds }]),
  );
});

it('refuses a document over the size limit before uploading it', async () => {
  const { services } = await renderConversation();
  services.files.pickDocument.mockResolvedValue({ ...createPhoto('plan.pdf'), size: 30_000_000 });

  await pressButton('Attach');
  await pressButton('Document');

  expect(await screen.findByText('A file must be under 25 MB.')).toBeOnTheScreen();
  expect(services.files.persistFile).not.toHaveBeenCalled();
});

it('uploads a recording as a voice note', async () => {
  const { getBodies, server } = await renderConversation();

  await pressButton('Record a voice message');
  await pressButton('Send');

  await waitFor(() => expect(getBodies(SEND_ROUTE)).toHaveLength(1));
  expect(server.getRequests('POST /files')).toMatchObject([{ params: { voice: true } }]);
});

it('leads to the system settings when the microphone is denied', async () => {
  const { services } = await renderConversation();
  services.audio.requestMicrophonePermission.mockResolvedValue(false);

  await pressButton('Record a voice message');
  await pressButton('Open settings');

  expect(services.linking.openSettings).toHaveBeenCalled();
});

it('sends a saved reply found by search with the contact’s name and its files', async () => {
  const attachment = createAttachment();
  const replies = [
    { id: createId(), title: 'Catalogue', text: 'Here it is, {name}.', attachments: [attachment] },
    { id: createId(), title: 'Hours', text: 'Here from 9 to 6.', attachments: [] },
  ];
  const { getBodies } = await renderConversation({
    routes: { 'GET /saved-replies': createList(replies) },
  });
  await pressButton('Saved replies');
  fireEvent.changeText(screen.getByPlaceholderText('Search'), 'catal');

  await pressButton(/Here/);
  await pressButton('Send');

  const expectedBody = { text: 'Here it is, Daniel Morris.', fileIds: [attachment.fileId] };
  await waitFor(() => expect(getBodies(SEND_ROUTE)).toMatchObject([expectedBody]));
});

it('takes only notes once the reply window has closed', async () => {
  await renderConversation({ conversation: { replyWindowEndsAt: '2020-01-01T00:00:00Z' } });
  expect(screen.getByText('The reply window is closed')).toBeOnTheScreen();
  expect(screen.queryByTestId('composer-input')).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: 'Note' }));

  expect(getInput()).toBeOnTheScreen();
});

it('keeps the text and offers a template when the window closed while a reply was queued', async () => {
  const { setOnline } = await renderConversation({
    channel: createWhatsAppChannel(),
    routes: { [SEND_ROUTE]: createErrorResponse(422, 'window_closed') },
  });
  await setOnline(false);
  await sendText('Still interested?');

  await setOnline(true);

  expect(await screen.findByRole('button', { name: 'Choose a template' })).toBeOnTheScreen();
  expect(screen.getByText('Still interested?')).toBeOnTheScreen();
});

it('previews a template and sends it with its values and no text', async () => {
  const { getBodies } = await openTemplateForm();
  fireEvent.changeText(screen.getByLabelText(/Value for/), '1042');
  expect(screen.getByTestId('template-preview')).toHaveTextContent('Order 1042 is ready.');

  await pressButton('Send template');

  const template = { name: 'order_ready', language: 'en', values: ['1042'] };
  await waitFor(() =>
    expect(getBodies(SEND_ROUTE)).toEqual([{ clientId: expect.any(String), template }]),
  );
});

it('asks for a template’s missing value', async () => {
  await openTemplateForm();

  await pressButton('Send template');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

it('asks before closing a template whose values were typed', async () => {
  await openTemplateForm();
  fireEvent.changeText(screen.getByLabelText(/Value for/), '1042');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText(/Value for/)).toHaveDisplayValue('1042');
});

it('keeps a running recording in the composer when the user goes back', async () => {
  const { navigation, store } = await renderConversation();
  await pressButton('Record a voice message');

  await act(async () => navigation.goBack());

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Previous'));
  expect(selectComposition(store.getState(), CONVERSATION_ID).attachments).toMatchObject([
    { kind: 'voice' },
  ]);
});
