import { screen, waitFor } from '@testing-library/react-native';

import { createDraft, createReply } from '../../../../../test/conversationFactories';
import {
  createWhatsAppChannel,
  getInput,
  renderConversation,
  sendText,
} from '../../../../../test/conversationScreen';
import { createId, createList } from '../../../../../test/factories';
import { createErrorResponse } from '../../../../../test/fakeServer';
import { pressButton } from '../../../../../test/userActions';

const draft = createDraft();

async function renderDraft(routes, options) {
  const context = await renderConversation({
    conversation: { pendingDraftId: draft.id },
    routes: { 'GET /drafts/:id': draft, ...routes },
    ...options,
  });
  await screen.findByTestId('draft-card');
  return context;
}

const waitUntilCardIsGone = () =>
  waitFor(() => expect(screen.queryByTestId('draft-card')).not.toBeOnTheScreen());

it('shows the confidence, the entry and why the reply was held', async () => {
  await renderDraft();

  expect(screen.getByText('60% confident')).toBeOnTheScreen();
  expect(screen.getByText('From “Bulk discounts”')).toBeOnTheScreen();
  expect(screen.getByText('The AI isn’t sure enough to send this')).toBeOnTheScreen();
});

it('turns an approved draft into the AI’s message', async () => {
  await renderDraft({
    'POST /drafts/:id/approve': createReply({ author: 'ai', text: draft.text }),
  });

  await pressButton('Approve');

  await waitUntilCardIsGone();
  expect(screen.getByText(draft.text)).toBeOnTheScreen();
});

it('disappears when it is discarded', async () => {
  await renderDraft({ 'POST /drafts/:id/discard': { ...draft, state: 'discarded' } });

  await pressButton('Discard');

  await waitUntilCardIsGone();
});

it('disappears when a newer customer message supersedes it', async () => {
  const { emit } = await renderDraft();

  await emit({ type: 'draft.superseded', draft: { ...draft, state: 'superseded' } });

  await waitUntilCardIsGone();
});

it('cannot be approved offline', async () => {
  const { setOnline } = await renderDraft();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();
});

it('gives way to a reply that is queued offline', async () => {
  const { setOnline } = await renderDraft();
  await setOnline(false);

  await sendText('Let me check.');

  expect(screen.queryByTestId('draft-card')).not.toBeOnTheScreen();
});

it('is edited in the composer', async () => {
  const route = 'POST /drafts/:id/edit';
  const { getBodies } = await renderDraft({ [route]: createReply() });
  await pressButton('Edit & send');
  expect(getInput()).toHaveDisplayValue(draft.text);

  await sendText('12% off for 40');

  await waitFor(() => expect(getInput()).toHaveDisplayValue(''));
  expect(getBodies(route)).toEqual([{ text: '12% off for 40' }]);
});

it('keeps the edited text when a teammate has already handled the draft', async () => {
  await renderDraft({ 'POST /drafts/:id/edit': createErrorResponse(409, 'draft_not_pending') });
  await pressButton('Edit & send');

  await sendText('12% off for 40');

  await screen.findByText('This draft has already been handled or replaced.');
  expect(getInput()).toHaveDisplayValue('12% off for 40');
  expect(screen.queryByTestId('composer-banner')).not.toBeOnTheScreen();
});

it('stays and offers a template when the reply window closed before the approval', async () => {
  await renderDraft(
    { 'POST /drafts/:id/approve': createErrorResponse(422, 'window_closed') },
    { channel: createWhatsAppChannel() },
  );

  await pressButton('Approve');

  expect(await screen.findByText('WhatsApp templates')).toBeOnTheScreen();
  expect(screen.getByText(draft.text, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('takes the answer of another entry', async () => {
  const entry = { id: createId(), title: 'Delivery', answers: { en: 'Delivery is free.' } };
  await renderDraft({
    'GET /knowledge': createList([entry]),
    'POST /drafts/:id/choose-answer': ({ body }) => ({
      ...draft,
      ...body,
      entryTitle: entry.title,
    }),
  });

  await pressButton('Choose another answer');
  await pressButton(/Delivery/);

  expect(await screen.findByText('From “Delivery”')).toBeOnTheScreen();
});

it('appears when the user asks the AI for a reply', async () => {
  await renderConversation({
    conversation: { mode: 'human' },
    routes: { 'POST /conversations/:id/suggestion': draft },
  });

  await pressButton('More options');
  await pressButton('Ask the AI for a reply');

  expect(await screen.findByText(draft.text)).toBeOnTheScreen();
});
