import { createFakeSocket } from '../../test/fakeSocket';
import { PING_INTERVAL_MS, RESPONSE_TIMEOUT_MS, startRealtimeClient } from './realtimeClient';

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function startOpenClient() {
  const socket = createFakeSocket();
  const getUrl = jest.fn(async () => 'wss://karwan.test/ws?token=first');
  const client = startRealtimeClient({
    createSocket: socket.createSocket,
    getUrl,
    onEvent: jest.fn(),
    onDisconnect: jest.fn(),
  });
  await jest.advanceTimersByTimeAsync(0);
  socket.open();
  return { client, socket, getUrl };
}

async function measureReconnectDelay(socket) {
  const closeTime = Date.now();
  socket.close();
  await jest.advanceTimersToNextTimerAsync();
  return Date.now() - closeTime;
}

test('sends a ping every 25 seconds', async () => {
  const { socket } = await startOpenClient();

  await jest.advanceTimersByTimeAsync(75_000);

  expect(socket.connections.map(({ sentFrames }) => sentFrames)).toEqual([
    ['ping', 'ping', 'ping'],
  ]);
});

test('replaces a socket that does not answer a ping', async () => {
  const { socket } = await startOpenClient();
  socket.answersPing = false;

  await jest.advanceTimersByTimeAsync(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS + 1000);

  expect(socket.connections.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('gives up on a handshake that never completes', async () => {
  const { socket } = await startOpenClient();
  await measureReconnectDelay(socket);

  await jest.advanceTimersByTimeAsync(RESPONSE_TIMEOUT_MS);

  expect(socket.connections[1].isClosed).toBe(true);
});

test('backs off from 1 to 30 seconds, and starts over after a success', async () => {
  const { socket } = await startOpenClient();
  const delays = [];

  for (let failureIndex = 0; failureIndex < 7; failureIndex += 1) {
    delays.push(await measureReconnectDelay(socket));
  }
  socket.open();
  delays.push(await measureReconnectDelay(socket));

  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000, 1000]);
});

test('keeps trying when no token can be had, and then uses the new one', async () => {
  const { socket, getUrl } = await startOpenClient();
  getUrl
    .mockRejectedValueOnce(new Error('offline'))
    .mockResolvedValue('wss://karwan.test/ws?token=second');

  socket.close(4001);
  await jest.advanceTimersByTimeAsync(3000);

  expect(socket.connections.at(-1).url).toContain('token=second');
});

test('checkConnection skips the backoff', async () => {
  const { client, socket } = await startOpenClient();
  socket.close();

  client.checkConnection();
  await jest.advanceTimersByTimeAsync(0);

  expect(socket.connections).toHaveLength(2);
});

test('does not reconnect after closeConnection', async () => {
  const { client, socket } = await startOpenClient();

  client.closeConnection();
  socket.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(socket.connections).toHaveLength(1);
});
