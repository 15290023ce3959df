export const PING_INTERVAL_MS = 25_000;
export const RESPONSE_TIMEOUT_MS = 15_000;
const TOKEN_REJECTED_CLOSE_CODE = 4001;
const MIN_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const MAX_JITTER_RATIO = 0.25;

/** Doubles from 1 s to 30 s, with jitter so that phones do not all return at once after a restart. */
function getBackoffMs(failureCount) {
  const jitter = 1 + Math.random() * MAX_JITTER_RATIO;
  return Math.min(MIN_BACKOFF_MS * 2 ** failureCount * jitter, MAX_BACKOFF_MS);
}

/**
 * Keeps one WebSocket open until `closeConnection` is called.
 *
 * @param {object} options
 * @param {(isTokenRejected: boolean) => Promise<string>} options.getUrl Called for each attempt.
 * @param {(event: import('./schema').components['schemas']['RealtimeEvent']) => void} options.onEvent
 * @param {() => void} options.onDisconnect Called when the socket or an attempt fails.
 */
export function startRealtimeClient({ createSocket, getUrl, onEvent, onDisconnect }) {
  let attempt = null;
  let failureCount = 0;
  let timer;

  // The client waits for one thing at a time: the next attempt, the next ping or a response.
  function setTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeConnection() {
    const socket = attempt?.socket;
    attempt = null;
    clearTimeout(timer);
    socket?.close();
  }

  function handleFailure() {
    closeConnection();
    setTimer(startAttempt, getBackoffMs(failureCount));
    failureCount += 1;
    onDisconnect();
  }

  function handleClose({ code }) {
    // Android runs no timers in the background, so an expired token is replaced without one.
    if (code === TOKEN_REJECTED_CLOSE_CODE && attempt.isReady) {
      startAttempt(true);
    } else {
      handleFailure();
    }
  }

  function sendPing() {
    attempt.socket.send('ping');
    setTimer(handleFailure, RESPONSE_TIMEOUT_MS);
  }

  function handleEvent(event) {
    if (event.type === 'ready') {
      attempt.isReady = true;
      failureCount = 0;
    }
    if (event.type === 'ready' || event.type === 'pong') {
      setTimer(sendPing, PING_INTERVAL_MS);
    }
    onEvent(event);
  }

  async function startAttempt(isTokenRejected = false) {
    const current = { socket: null, isReady: false };
    const bindToAttempt = (callback) => (value) => attempt === current && callback(value);
    attempt = current;
    clearTimeout(timer);

    function openSocket(url) {
      current.socket = createSocket(url);
      current.socket.onmessage = bindToAttempt(({ data }) => handleEvent(JSON.parse(data)));
      current.socket.onclose = bindToAttempt(handleClose);
      setTimer(handleFailure, RESPONSE_TIMEOUT_MS);
    }
    await getUrl(isTokenRejected)
      .then(bindToAttempt(openSocket))
      .catch(bindToAttempt(handleFailure));
  }

  /** Tests an open socket, or skips the backoff, after the network or the app state changed. */
  function checkConnection() {
    if (attempt?.isReady) {
      sendPing();
    } else if (!attempt) {
      failureCount = 0;
      startAttempt();
    }
  }

  startAttempt();
  return { checkConnection, closeConnection };
}
