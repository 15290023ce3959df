import { createCustomer, expect, test } from './support';

test('a manager’s assignment reaches the agent live, with its confirmation', async ({
  openApp,
}) => {
  const customer = createCustomer({ name: 'Shilan Assigned' });
  await customer.sendMessage('Can you build a boat for me?');
  const agent = await openApp({ role: 'agent' });
  const manager = await openApp({ role: 'manager' });
  const assignee = agent.getRow(customer.name).getByTestId('assignee');
  await expect(assignee).toHaveText('Unassigned');
  await manager.getRow(customer.name).tap();
  await manager.getButton('Assignee: Unassigned').tap();

  await Promise.all([
    agent.getText('Assigned to you').waitFor(),
    manager.page.getByRole('button', { name: agent.user.displayName }).tap(),
  ]);

  await expect(assignee).toContainText('You');
});

test('tapping the notification of a customer’s message opens the conversation', async ({
  openApp,
}) => {
  const app = await openApp({ showsBanners: true });
  // Until the app has acknowledged older notifications, a new one would join their summary.
  await expect.poll(async () => (await app.api.get('/notifications')).items).toEqual([]);
  const customer = createCustomer({ name: 'Giorgi Notified' });
  await customer.sendMessage('Can you build a boat for me?');

  await app.page.getByTestId('notification-banner').filter({ hasText: customer.name }).tap();

  await expect(app.getButton('Assignee: Unassigned')).toBeVisible();
  await expect(app.getText(customer.name)).toBeVisible();
});
