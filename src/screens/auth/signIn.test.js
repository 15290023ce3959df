import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createSession } from '../../../test/factories';
import { createErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE } from '../../../test/fakeServer';
import { renderApp } from '../../../test/renderApp';

afterEach(() => jest.useRealTimers());

async function requestCode(email, routes) {
  const context = await renderApp({
    user: null,
    routes: { 'POST /auth/request-code': undefined, ...routes },
  });
  fireEvent.changeText(screen.getByLabelText('Work e-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return context;
}

async function enterCode(code, routes) {
  const context = await requestCode(' sara@zagros.example ', routes);
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  return context;
}

test('a code typed in Arabic-Indic digits signs in and opens the inbox', async () => {
  const session = createSession();

  const { server } = await enterCode('١٢٣ ٤٥٦', {
    'POST /auth/verify': session,
    'GET /me': session.user,
  });

  expect(await screen.findByText('No conversations yet.')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/verify')[0].body).toEqual({
    email: 'sara@zagros.example',
    code: '123456',
  });
});

test('the tokens go to the keychain and nowhere else', async () => {
  const session = createSession();

  const { store, services } = await enterCode('123456', {
    'POST /auth/verify': session,
    'GET /me': session.user,
  });
  await screen.findByText('No conversations yet.');

  expect(await services.tokenStorage.load()).toMatchObject({ refreshToken: session.refreshToken });
  expect(JSON.stringify([store.getState(), ...services.storage.values])).not.toContain(
    session.refreshToken,
  );
});

test.each([
  [createErrorResponse(404, 'account_not_found'), 'No account for this address, ask your admin'],
  [TIMEOUT_FAILURE, 'The server is taking too long. Try again.'],
])('a refused code request shows its reason', async (response, expectedMessage) => {
  await requestCode('dara@zagros.example', { 'POST /auth/request-code': response });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a malformed address is not sent', async () => {
  const { server } = await requestCode('dara');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/request-code')).toEqual([]);
});

test.each([
  ['a wrong code is cleared', createErrorResponse(401, 'code_invalid'), ''],
  ['a code that could not be sent is kept', NETWORK_FAILURE, '123456'],
])('%s', async (_name, response, expectedCode) => {
  await enterCode('123456', { 'POST /auth/verify': response });

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  await waitFor(() =>
    expect(screen.getByLabelText('Sign-in code')).toHaveProp('value', expectedCode),
  );
});

test('a new code can be requested after 30 seconds', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  const { server } = await requestCode('sara@zagros.example');
  await screen.findByText(/Send a new code in/);

  await act(() => jest.advanceTimersByTimeAsync(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('New code sent')).toBeOnTheScreen();
  expect(server.getRequests('POST /auth/request-code')).toHaveLength(2);
});

test('the language can be changed before signing in', async () => {
  await renderApp({ user: null });

  fireEvent.press(screen.getByRole('button', { name: 'English' }));
  fireEvent.press(screen.getByRole('button', { name: 'Türkçe' }));

  expect(await screen.findByRole('button', { name: 'Kod gönder' })).toBeOnTheScreen();
});
