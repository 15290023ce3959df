import { createCustomer, expect, test } from './support';

async function createUnassignedChat(name) {
  const customer = createCustomer({ name });
  await customer.sendMessage('Can you build a boat for me?');
  return { customer, conversation: await customer.waitForConversation() };
}

for (const locale of ['en', 'ar']) {
  test(`swiping a row and tapping Assign to me assigns the chat, in ${locale}`, async ({
    openApp,
  }) => {
    const { customer, conversation } = await createUnassignedChat(`Rebin Swipe ${locale}`);
    const app = await openApp({ locale });

    await app.swipeRow(customer.name);
    await app.getButton(app.t('inbox:actions.assign')).tap();

    await expect(app.getToast()).toHaveText(app.t('assignedToYou'));
    const avatarInitial = app.user.displayName[0];
    await expect(app.getRow(customer.name).getByTestId('assignee')).toHaveText(
      avatarInitial + app.t('you'),
    );
    expect(await app.api.get(`/conversations/${conversation.id}`)).toMatchObject({
      assigneeId: app.user.id,
    });
  });
}

test('a deleted chat returns when the customer writes again', async ({ openApp }) => {
  const { customer } = await createUnassignedChat('Tamar Deleted');
  const app = await openApp();
  await app.swipeRow(customer.name);
  await app.getButton('Delete').tap();
  await app.getButton('Delete chat').tap();
  await expect(app.getRow(customer.name)).toBeHidden();

  await customer.sendMessage('And a mast for it?');

  await expect(app.getRow(customer.name)).toBeInViewport();
});

test('a message that arrives while offline shows after the reconnect', async ({ openApp }) => {
  const app = await openApp();
  await expect(app.getRow().first()).toBeVisible();
  await app.page.context().setOffline(true);
  await expect(app.getText('Offline')).toBeVisible();
  const { customer } = await createUnassignedChat('Kerem Missed');

  await app.page.context().setOffline(false);

  await expect(app.getRow(customer.name)).toBeInViewport();
  await expect(app.getText('Offline')).toBeHidden();
});

test('search finds a name typed with other letter forms', async ({ openApp }) => {
  const { customer } = await createUnassignedChat('İbrahim IŞIKLI');
  const app = await openApp();

  await app.page.getByRole('searchbox').fill('ibrahim ışıklı');

  await expect(app.getRow()).toHaveCount(1);
  await expect(app.getRow(customer.name)).toBeVisible();
});
