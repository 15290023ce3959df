import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createAttachment,
  createMessage,
  createReply,
} from '../../../../../test/conversationFactories';
import { renderConversation } from '../../../../../test/conversationScreen';
import { TIMESTAMP } from '../../../../../test/factories';
import { pressButton } from '../../../../../test/userActions';

function renderAttachments(...attachments) {
  return renderConversation({
    messages: [createMessage({ text: '', contentType: attachments[0].kind, attachments })],
  });
}

it.each([
  ['Unsupported message', { contentType: 'unsupported', text: '' }],
  ['Story reply', { contentType: 'story_reply' }],
  ['Deleted message', { contentType: 'deleted', text: '', deletedAt: TIMESTAMP }],
  ['Spring sale', { ad: { headline: 'Spring sale', url: 'https://shop.example' } }],
  ['Citadel', { location: { latitude: 36.19, longitude: 44.01, name: 'Citadel', address: '' } }],
  ['+9647501234567', { sharedContacts: [{ name: 'Dana', phone: '+9647501234567' }] }],
  [
    'This file isn’t available',
    { attachments: [createAttachment({ state: 'unavailable', url: '' })] },
  ],
])('shows “%s” for its kind of content', async (expectedText, fields) => {
  await renderConversation({ messages: [createMessage(fields)] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('tags the AI’s reply', async () => {
  await renderConversation({ messages: [createReply({ author: 'ai', origin: 'automatic' })] });

  expect(screen.getByTestId('ai-tag')).toBeOnTheScreen();
});

it('labels an away message in place of the AI tag', async () => {
  await renderConversation({ messages: [createReply({ author: 'ai', origin: 'away' })] });

  expect(screen.getByText('Away message')).toBeOnTheScreen();
  expect(screen.queryByTestId('ai-tag')).not.toBeOnTheScreen();
});

it('gives each message its own direction in a right-to-left layout', async () => {
  const texts = ['نرخی iPhone 15 چەندە؟', 'Call +964 750 123 4567'];
  await renderConversation({
    locale: 'ckb',
    messages: texts.map((text) => createMessage({ text })),
  });

  expect(screen.getByText(texts[0])).toHaveStyle({ writingDirection: 'rtl' });
  expect(screen.getByText(texts[1])).toHaveStyle({ writingDirection: 'ltr' });
});

it('opens a tapped link', async () => {
  const { services } = await renderConversation({
    messages: [createMessage({ text: 'See www.example.com/sofa' })],
  });

  fireEvent.press(screen.getByRole('link'));

  expect(services.linking.openUrl).toHaveBeenCalledWith('https://www.example.com/sofa');
});

it('shows the full text of a trimmed e-mail on request', async () => {
  await renderConversation({
    messages: [createMessage({ subject: 'Quote', hasFullText: true })],
    routes: { 'GET /messages/:id/full-text': { text: '> earlier mail' } },
  });

  await pressButton('Show full text');

  expect(await screen.findByText('> earlier mail')).toBeOnTheScreen();
});

it('steps from a photo to a video in the viewer', async () => {
  const video = createAttachment({ kind: 'video' });
  await renderAttachments(createAttachment(), video);

  await pressButton('Photo');
  await pressButton('Next');

  expect(screen.getByTestId('video-player')).toHaveProp('url', video.url);
});

it('hands a tapped document to the share sheet', async () => {
  const file = { url: 'https://karwan.test/files/1', name: 'quote.pdf', mime: 'application/pdf' };
  const { services } = await renderAttachments(createAttachment({ kind: 'document', ...file }));

  await pressButton(/quote\.pdf/);

  expect(services.files.shareUrl).toHaveBeenCalledWith(file);
});

it('shows the position of a playing voice note', async () => {
  const { audio } = (
    await renderAttachments(createAttachment({ kind: 'voice', durationMs: 18_000 }))
  ).services;
  expect(screen.getByText('0:18')).toBeOnTheScreen();

  await pressButton('Play');
  const reportStatus = audio.createPlayer.mock.calls[0][1];
  act(() => reportStatus({ playing: true, currentTime: 4, duration: 18 }));

  expect(screen.getByText('0:04')).toBeOnTheScreen();
});

it('releases the player when the conversation is closed', async () => {
  const { navigation, services } = await renderAttachments(createAttachment({ kind: 'voice' }));
  await pressButton('Play');

  await act(async () => navigation.goBack());

  expect(services.audio.player.release).toHaveBeenCalledTimes(1);
});

it('removes a photo’s placeholder once the photo has loaded', async () => {
  await renderConversation({ messages: [createMessage({ attachments: [createAttachment()] })] });
  const placeholder = screen.getByTestId('photo-placeholder');

  fireEvent(screen.getByTestId('photo'), 'load', { nativeEvent: {} });

  expect(placeholder).not.toBeOnTheScreen();
});
