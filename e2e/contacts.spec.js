import { createCustomer, createOrganization, expect, test } from './support';

test('a photographed card becomes a listed contact with source card', async ({ openApp }) => {
  const app = await openApp({ email: await createOrganization() });
  await app.openTab('contacts');
  await app.getButton('Add').tap();
  await app.getButton('Scan card').tap();

  await app.getButton('Take photo').tap();
  await expect(app.getField('Name')).toHaveValue('Lana Karim', { timeout: 90_000 });
  await app.getButton('Save').tap();
  await expect(app.page.getByTestId('contact-detail')).toBeVisible();
  await app.getButton('Back').tap();

  await expect(app.page.getByTestId('contact-row')).toContainText(/Lana Karim.*from card/);
  expect((await app.api.get('/contacts')).items).toMatchObject([
    {
      source: 'card',
      company: 'Zagros Trading',
      title: 'Sales director',
      phone: '+9647700000118',
      email: 'lana@zagros.example',
    },
  ]);
});

test('a customer’s introduction fills the contact, and Undo clears each field', async ({
  openApp,
}) => {
  const app = await openApp();
  await app.openTab('contacts');
  await app.page.getByRole('searchbox', { name: 'Search name, company or phone' }).fill('Kestrel');
  await expect(app.getText('No results')).toBeVisible();

  await createCustomer({ name: 'nadia_f' }).sendMessage(
    'Hello, my name is Nadia Farouk and I work at Kestrel Hotel.',
  );
  await app.page.getByTestId('contact-row').filter({ hasText: 'Nadia Farouk' }).tap();
  const detail = app.page.getByTestId('contact-detail');
  await expect(detail.getByText('from chat')).toHaveCount(2);

  await app.getButton('Undo: Company').tap();
  await expect(detail.getByText('Kestrel Hotel', { exact: true })).toBeHidden();
  await app.getButton('Undo: Name').tap();

  await expect(detail.getByRole('heading', { name: 'nadia_f' })).toBeVisible();
  await expect(detail.getByText('from chat')).toHaveCount(0);
});
