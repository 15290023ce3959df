import { createOrganization, expect, test } from './support';

async function openReports(openApp) {
  const app = await openApp({ role: 'manager' });
  await app.openTab('reports');
  return app;
}

async function chooseDay(app, label, date) {
  await app.getButton(label).tap();
  await app.page.getByTestId('date-time-input').fill(date);
  await app.getButton('Done').tap();
  await app.page.getByTestId('date-time-input').waitFor({ state: 'detached' });
}

test('won revenue is summed by source channel', async ({ openApp }) => {
  const app = await openApp({ email: await createOrganization() });
  const contact = await app.api.post('/contacts', { name: 'Dilan' });
  for (const [sourceChannelType, valueMinor] of [
    ['whatsapp_cloud', 50_000],
    ['whatsapp_qr', 50_000],
    ['email', 20_000],
  ]) {
    await app.api.post('/deals', {
      contactId: contact.id,
      title: 'Chairs',
      outcome: 'won',
      currency: 'USD',
      sourceChannelType,
      valueMinor,
    });
  }

  await app.openTab('reports');

  await expect(app.getButton(/^WhatsApp,/)).toHaveText('WhatsApp1,000.00');
  await expect(app.getButton(/^E-mail,/)).toHaveText('E-mail200.00');
});

test('a custom range is checked and then reported', async ({ openApp }) => {
  const app = await openReports(openApp);
  await app.getButton('Choose dates').tap();

  await chooseDay(app, 'Last day', '2025-03-09');
  await expect(app.getText('The last day can’t be before the first')).toBeVisible();
  await chooseDay(app, 'First day', '2025-03-01');
  await app.getButton('Show report').tap();

  await expect(app.getText('1 Mar 2025 – 9 Mar 2025')).toBeVisible();
  await expect(app.getText('No messages on these days.')).toBeVisible();
});

test('a tap on the trend shows the value of that day', async ({ openApp }) => {
  const app = await openReports(openApp);
  const chart = app.page.getByRole('slider');
  const lastDayText = await chart.getAttribute('aria-valuetext');

  await chart.tap({ position: { x: 20, y: 40 } });

  await expect(chart).not.toHaveAttribute('aria-valuetext', lastDayText);
});

test('AI replies lead to the AI timeline of a conversation', async ({ openApp }) => {
  const app = await openReports(openApp);

  await app.getText('AI replies').tap();
  await app.getText('AI conversations').waitFor();
  await app
    .getText(/^\d+\ssent/)
    .first()
    .tap();

  await expect(app.getText('Sent automatically').first()).toBeVisible();
});
