import { createCustomer, expect, test } from './support';
import { chooseChannel, openCampaigns } from './support/campaigns';

async function createCustomerWithLostDeal({ api }, name) {
  const customer = createCustomer({ name });
  await customer.sendMessage('Hello');
  const { contactId } = await customer.waitForConversation();
  await api.post('/deals', {
    contactId,
    title: 'Sofa',
    outcome: 'lost',
    sourceChannelType: 'email',
  });
  return { ...customer, contactId };
}

test('a manager sends a campaign, one customer replies and another opts out', async ({
  openApp,
}) => {
  const app = await openApp({ role: 'manager' });
  const buyer = await createCustomerWithLostDeal(app, 'Berivan Offer');
  const unsubscriber = await createCustomerWithLostDeal(app, 'Giorgi Offer');

  await openCampaigns(app);
  await app.getButton('New campaign').tap();
  await app.getField('Campaign name').fill('Second chance');
  await chooseChannel(app, 'telegram');
  await app.getField('Message').fill('Sofas are 20% off, ');
  await app.getButton('Name').tap();
  await app.tapRow('Deal outcome');
  await app.getButton('Lost').tap();
  await app.tapRow('Source channel');
  await app.tapRow('E-mail');
  await expect(app.getText('2 recipients')).toBeVisible();
  await app.getButton('Review and send').tap();
  await app.getButton('Send now').tap();

  await expect(app.getText('Completed')).toBeVisible();
  expect((await buyer.listMessages()).map(({ text }) => text)).toContain(
    'Sofas are 20% off, Berivan Offer',
  );

  await unsubscriber.sendMessage('STOP');
  await buyer.sendMessage('Great, I will come tomorrow');
  await expect(app.page.getByLabel('Reply rate: 50%')).toBeVisible();
  await expect
    .poll(async () => (await app.api.get(`/contacts/${unsubscriber.contactId}`)).optedOut)
    .toBe(true);
});
