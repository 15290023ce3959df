import { createCustomer, createSession, expect, test } from './support';

const AWAY_MESSAGE = 'We are closed now and open at nine.';

let api;
let originalSettings;

/** Needs reply lists the longest wait first, so the day ends with nobody waiting. */
async function dismissWaitingConversations() {
  const { items, nextCursor } = await api.get('/conversations?filter=needs_reply');
  for (const { id } of items) {
    await api.post(`/conversations/${id}/dismiss`);
  }
  if (nextCursor) {
    await dismissWaitingConversations();
  }
}

test.beforeEach(async () => {
  ({ api } = await createSession());
  const { workingHours, awayMessages } = await api.get('/organization');
  originalSettings = { workingHours, awayMessages };
  // The shop opens only three days from now, so it is closed in every time zone.
  const weekday = (new Date().getUTCDay() + 3) % 7;
  await api.patch('/organization', {
    workingHours: [{ weekday, opensAt: '09:00', closesAt: '18:00' }],
    awayMessages: { en: AWAY_MESSAGE },
  });
  await dismissWaitingConversations();
});

test.afterEach(() => api.patch('/organization', originalSettings));

test('an unknown question at night gets one away message and is first under Needs reply', async ({
  openApp,
}) => {
  const customer = createCustomer({ name: 'Shilan Night' });
  const laterCustomer = createCustomer({ name: 'Kerem Dawn' });
  const countAwayMessages = async () =>
    (await customer.listMessages()).filter(({ text }) => text === AWAY_MESSAGE).length;
  await customer.sendMessage('Can you tune my piano?');
  await expect.poll(countAwayMessages).toBe(1);
  await customer.sendMessage('It is a very old piano');
  await customer.waitForConversation('a very old piano');
  await laterCustomer.sendMessage('Can you restring my harp?');
  await laterCustomer.waitForConversation();

  const app = await openApp();
  await app.tapRow('Needs reply');

  await expect(app.getRow().first()).toContainText(customer.name);
  await expect(app.getRow().nth(1)).toContainText(laterCustomer.name);
  await app.getRow(customer.name).tap();
  await expect(app.getButton('Approve')).toBeVisible();
  expect(await countAwayMessages()).toBe(1);
});
