import { randomUUID } from 'node:crypto';

import { createOrganization, createSession, expect, listMail, test, waitForValue } from './support';

async function requestCode(app, email) {
  await app.getField('Work e-mail').fill(email);
  await app.getButton('Send code').tap();
}

function waitForCode(email) {
  return waitForValue(async () => {
    const [newestMail] = await listMail(email);
    return /(?<![\w-])\d{6}(?![\w@])/.exec(newestMail?.text ?? '')?.[0];
  });
}

test('a new admin signs in with the mailed code and is led through the setup', async ({
  openApp,
}) => {
  const email = await createOrganization();
  const app = await openApp({ isSignedIn: false });

  await requestCode(app, email);
  await app.getField('Sign-in code').fill(await waitForCode(email));

  await expect(app.getText('No conversations yet.')).toBeVisible();
  await expect(app.getButton('Add your first channel')).toBeVisible();
});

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
