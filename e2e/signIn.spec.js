import { randomUUID } from 'node:crypto';

import { createOrganization, createSession, expect, test } from './support';
import { requestCode } from './support/signIn';

test('an unknown address is told to ask the admin', async ({ openApp }) => {
  const app = await openApp({ isSignedIn: false });

  await requestCode(app, 'nobody@zagros.example');

  await expect(app.getText('No account for this address, ask your admin')).toBeVisible();
});

test('a deactivated user is signed out', async ({ openApp }) => {
  const { api } = await createSession({ email: await createOrganization() });
  const user = await api.post('/users', { email: `${randomUUID()}@zagros.example`, role: 'agent' });
  const app = await openApp({ email: user.email });
  await expect(app.getText('No conversations yet.')).toBeVisible();

  await api.patch(`/users/${user.id}`, { active: false });

  await expect(app.getText('Your session has ended. Sign in again to continue.')).toBeVisible();
});
