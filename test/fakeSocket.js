import { TIMESTAMP } from './factories';

/** The server's end of the WebSocket. It replays scripted events on the newest connection. */
export function createFakeSocket() {
  const connections = [];

  function emit(...events) {
    const connection = connections.at(-1);
    if (!connection || connection.isClosed) {
      throw new Error('the app has no open socket to emit an event on');
    }
    events.forEach((event) =>
      connection.onmessage({ data: JSON.stringify({ at: TIMESTAMP, ...event }) }),
    );
  }

  const socket = {
    connections,
    answersPing: true,
    emit,
    /** Completes the handshake, which makes the app catch up. */
    open: (at = TIMESTAMP) => emit({ type: 'ready', at }),
    close(code = 1006) {
      const connection = connections.at(-1);
      connection.isClosed = true;
      connection.onclose({ code });
    },
    createSocket(url) {
      const connection = {
        url,
        sentFrames: [],
        isClosed: false,
        send(frame) {
          connection.sentFrames.push(frame);
          Promise.resolve().then(
            () => socket.answersPing && !connection.isClosed && emit({ type: 'pong' }),
          );
        },
        close() {
          connection.isClosed = true;
        },
      };
      connections.push(connection);
      return connection;
    },
  };
  return socket;
}
