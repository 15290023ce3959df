import { CONVERSATION_ID, createDraft } from '../../test/conversationFactories';
import { createConversation, createList } from '../../test/factories';
import { longPress, test } from '../support';
import { createSamples } from '../support/conversationSamples';

/**
 * Opens a scripted conversation on the seeded WhatsApp Business channel. No single real chat reaches
 * every state, so its own routes are answered here.
 */
async function openSample(app, timelineNames, conversationFields) {
  const { api, page, user } = app;
  const channel = (await api.get('/channels')).items.find(({ type }) => type === 'whatsapp_cloud');
  const teammate = (await api.get('/users')).items.find(({ id }) => id !== user.id);
  const stage = (await api.get('/stages')).items.at(-2);
  const samples = createSamples(app.locale, { ownId: user.id, teammateId: teammate.id });
  const draft = createDraft(samples.draftFields);
  const conversation = createConversation({
    id: CONVERSATION_ID,
    channelId: channel.id,
    channelType: channel.type,
    ...(timelineNames[0] === 'draft'
      ? { pendingDraftId: draft.id }
      : { mode: 'human', assigneeId: user.id }),
    ...conversationFields,
  });
  const createdAt = new Date().toISOString();
  const messages = timelineNames
    .flatMap((name) => samples.timelines[name])
    .map((message) => ({ ...message, createdAt }));
  const responses = {
    [`/conversations/${CONVERSATION_ID}`]: conversation,
    [`/conversations/${CONVERSATION_ID}/messages`]: createList(messages.reverse()),
    [`/drafts/${draft.id}`]: draft,
    [`/contacts/${conversation.contactId}`]: { company: 'Citadel Hotel' },
    '/deals': createList([
      { title: '40 chairs', stageId: stage.id, valueMinor: 480_000, currency: 'USD' },
    ]),
  };
  for (const [path, json] of Object.entries(responses)) {
    await page.route(
      ({ pathname }) => pathname === path,
      (route) => route.fulfill({ json }),
    );
  }
  await app.openConversation(CONVERSATION_ID);
  await app.getButton(app.t('actions.more')).waitFor();
  return { ...samples, tapButton: (key) => app.getButton(app.t(key)).first().tap() };
}

test('a draft and the message actions', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { answer, tapButton } = await openSample(app, ['draft']);
  await app.page.getByTestId('draft-card').waitFor();
  await saveScreenshot(app, 'draft');

  await tapButton('conversation:draft.chooseAnswer');
  await saveScreenshot(app, 'answers');
  await app.page.keyboard.press('Escape');

  await tapButton('conversation:draft.edit');
  await saveScreenshot(app, 'edit-draft');
  await tapButton('actions.cancel');

  await longPress(app.getText(answer));
  await saveScreenshot(app, 'actions');

  await tapButton('conversation:actions.reply');
  await app.page.context().setOffline(true);
  await app.page.getByTestId('composer-input').fill('750,000 IQD');
  await saveScreenshot(app, 'reply');

  await tapButton('conversation:composer.send');
  await app.page.getByRole('tab', { name: app.t('conversation:kinds.note') }).tap();
  await saveScreenshot(app, 'queued');
});

test('bubbles', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  for (const name of ['replies', 'cards', 'origins', 'media']) {
    await openSample(app, [name]);
    await saveScreenshot(app, name);
  }
  await app.getButton(app.t('contentTypes.image')).first().tap();
  await saveScreenshot(app, 'viewer');

  await openSample(app, ['replies', 'media', 'cards', 'origins']);
  await app.page.getByTestId('message').nth(15).scrollIntoViewIfNeeded();
  await app.getButton(app.t('conversation:timeline.jumpToLatest')).waitFor();
  await saveScreenshot(app, 'jump-to-latest');
});

test('sheets', async ({ openApp, saveScreenshot }) => {
  const app = await openApp({ role: 'manager' });
  const { page, t } = app;
  const { tapButton } = await openSample(app, ['replies']);
  const buttonKeysBySheet = {
    menu: ['actions.more'],
    reminder: ['actions.more', 'conversation:menu.remind'],
    'reminder-time': ['actions.more', 'conversation:menu.remind', 'conversation:reminder.custom'],
    attach: ['conversation:attach.title'],
    'saved-replies': ['conversation:savedReplies.title'],
    'microphone-denied': ['conversation:voice.record'],
  };
  for (const [name, buttonKeys] of Object.entries(buttonKeysBySheet)) {
    for (const key of buttonKeys) {
      await tapButton(key);
    }
    await saveScreenshot(app, name);
    await page.keyboard.press('Escape');
  }

  await app.getButton(t('conversation:assignee.label', { name: t('you') })).tap();
  await saveScreenshot(app, 'assignee');
});

test('attaching and recording', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  await app.page.context().grantPermissions(['microphone']);
  const { tapButton } = await openSample(app, []);
  await tapButton('conversation:voice.record');
  await app.page.getByRole('timer').waitFor();
  await saveScreenshot(app, 'recording');
  await tapButton('conversation:voice.discard');

  const file = { name: 'Quote.txt', mimeType: 'text/plain', buffer: Buffer.from('40 chairs') };
  app.page.once('filechooser', (chooser) => chooser.setFiles(file));
  await tapButton('conversation:attach.title');
  await tapButton('contentTypes.document');
  await app.getText(file.name).waitFor();
  await saveScreenshot(app, 'attached');
});

test('a closed reply window', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  const { tapButton } = await openSample(app, ['origins'], { replyWindowEndsAt: new Date(0) });
  await saveScreenshot(app, 'closed-window');

  await tapButton('conversation:templates.choose');
  const template = app.page.getByRole('button', { name: /\{\{/ }).first();
  await template.waitFor();
  await saveScreenshot(app, 'templates');

  await template.tap();
  await app.page.getByRole('textbox').first().fill('Daniel');
  await saveScreenshot(app, 'template-form');
});

test('loading and failing', async ({ openApp, saveScreenshot }) => {
  const app = await openApp();
  const [conversation] = (await app.api.get('/conversations')).items;
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await app.page.route('**/messages*', (route) => failure.then(() => route.abort()));
  await app.openConversation(conversation.id);
  await app.getButton(app.t('actions.more')).waitFor();
  await saveScreenshot(app, 'loading');

  failRequests();
  await app.getButton(app.t('actions.retry')).waitFor();
  await saveScreenshot(app, 'error');
});
