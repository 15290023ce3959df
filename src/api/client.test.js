import { createAccessToken, createSession } from '../../test/factories';
import {
  createErrorResponse,
  createFakeServer,
  NETWORK_FAILURE,
  TIMEOUT_FAILURE,
} from '../../test/fakeServer';
import { createFakeServices, createFakeTokenStorage } from '../../test/fakeServices';
import { createFakeSocket } from '../../test/fakeSocket';
import { toApiError } from './apiError';
import { createApiClient } from './client';

const UNAUTHORIZED = createErrorResponse(401, 'unauthorized');

afterEach(() => jest.restoreAllMocks());

/** A client whose stored access token the server rejects, and whose refreshed one it accepts. */
function createTestClient({ accessToken = createAccessToken(), session = createSession() } = {}) {
  const server = createFakeServer({
    'POST /auth/refresh': session,
    'GET /me': ({ headers }) =>
      headers.Authorization === `Bearer ${session.accessToken}` ? session.user : UNAUTHORIZED,
  });
  const tokenStorage = createFakeTokenStorage({ accessToken, refreshToken: 'stored' });
  const services = { ...createFakeServices({ server, socket: createFakeSocket() }), tokenStorage };
  const onExpire = jest.fn();
  const client = createApiClient({ services, onRefresh: jest.fn(), onExpire });
  const getUser = () => client.sendRequest({ url: '/me' }).catch(toApiError);
  return { client, server, session, tokenStorage, onExpire, getUser };
}

test('concurrent requests share one refresh and are then repeated', async () => {
  const { server, session, getUser } = createTestClient();

  const users = await Promise.all([getUser(), getUser(), getUser()]);

  expect(users).toEqual([session.user, session.user, session.user]);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('stores the rotated tokens', async () => {
  const { session, tokenStorage, getUser } = createTestClient();

  await getUser();

  expect(await tokenStorage.load()).toEqual({
    accessToken: session.accessToken,
    refreshToken: session.refreshToken,
  });
});

test('refreshes an expired token before it sends the request', async () => {
  const { server, getUser } = createTestClient({
    accessToken: createAccessToken({ lifetimeSeconds: 0 }),
  });

  await getUser();

  expect(server.getRequests('GET /me')).toHaveLength(1);
});

test('a phone whose clock is hours ahead does not refresh before each request', async () => {
  const session = createSession({ accessToken: createAccessToken({ lifetimeSeconds: -7200 }) });
  const { server, getUser } = createTestClient({ session });

  await getUser();
  await getUser();

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

test('a 401 on refresh ends the session', async () => {
  const { server, tokenStorage, onExpire, getUser } = createTestClient();
  server.setRoutes({ 'POST /auth/refresh': UNAUTHORIZED });

  await getUser();

  expect(onExpire).toHaveBeenCalledTimes(1);
  expect(await tokenStorage.load()).toBeNull();
});

test.each([
  ['network', NETWORK_FAILURE],
  ['timeout', TIMEOUT_FAILURE],
  ['internal', createErrorResponse(500, 'internal')],
  ['rate_limited', createErrorResponse(429, 'rate_limited')],
])('the session survives a refresh that fails with %s', async (code, failure) => {
  const { server, session, onExpire, getUser } = createTestClient();
  server.setRoutes({ 'POST /auth/refresh': failure });
  expect(await getUser()).toMatchObject({ code });

  server.setRoutes({ 'POST /auth/refresh': session });

  expect(await getUser()).toEqual(session.user);
  expect(onExpire).not.toHaveBeenCalled();
});

test('a refresh that completes after sign-out stores nothing', async () => {
  const { client, server, session, tokenStorage, getUser } = createTestClient();
  server.setRoutes({
    'POST /auth/refresh': () => client.tokenManager.clearTokens().then(() => session),
  });

  await getUser();

  expect(await tokenStorage.load()).toBeNull();
});

test('uploads a file as the multipart field "file"', async () => {
  const { client, server } = createTestClient();
  server.setRoutes({ 'POST /files': {} });

  await client.sendRequest({ url: '/files', method: 'POST', file: { uri: 'file:///card.jpg' } });

  expect(server.getRequests('POST /files')[0].body.getAll('file')).toEqual(['file:///card.jpg']);
});

test('an error page of a proxy becomes an error code', () => {
  const error = { isAxiosError: true, message: '502', response: { status: 502, data: '<html>' } };

  expect(toApiError(error)).toMatchObject({ status: 502, code: 'unavailable' });
});

test('a network error that comes only after the timeout is a timeout', async () => {
  const { server, getUser } = createTestClient();
  const getNow = jest.spyOn(Date, 'now');
  server.setRoutes({
    'GET /me': () => {
      getNow.mockReturnValue(Date.now() + 30_000);
      return NETWORK_FAILURE;
    },
  });

  expect(await getUser()).toMatchObject({ code: 'timeout' });
});
