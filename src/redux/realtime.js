import { startRealtimeClient } from '../api/realtimeClient';
import { api } from './api';
import { foregroundChanged, reachabilityChanged, selectIsOnline } from './connectionSlice';
import {
  catchUpRequested,
  realtimeConnected,
  realtimeEventReceived,
  registerListener,
} from './listeners';

const CATCH_UP_INTERVAL_MS = 120_000;

/** Tracks the server time of the last catch-up. */
function createCheckpoint() {
  const startTime = Date.now();
  let checkpointAt = null;
  return {
    isDue: (serverTime) =>
      Date.parse(serverTime) - Date.parse(checkpointAt) >= CATCH_UP_INTERVAL_MS,
    advance(serverTime) {
      // The phone's clock gives only the elapsed time, so its offset from the server is harmless.
      const startedAt = new Date(Date.parse(serverTime) - (Date.now() - startTime));
      const since = checkpointAt ?? startedAt.toISOString();
      checkpointAt = serverTime;
      return { since };
    },
  };
}

/** Opens the socket and dispatches its events. The thunk returns a function that closes it. */
export function connectRealtime() {
  return (dispatch, _getState, { services, apiClient }) => {
    const checkpoint = createCheckpoint();
    let latestProbe = null;
    let token;

    async function getUrl(isTokenRejected) {
      const { getAccessToken, refreshAccessToken } = apiClient.tokenManager;
      token = await (isTokenRejected ? refreshAccessToken(token) : getAccessToken());
      return `${services.apiUrl.replace(/^http/, 'ws')}/ws?token=${token}`;
    }

    function handleEvent(event) {
      if (event.type === 'ready') {
        latestProbe = null;
        dispatch(realtimeConnected(checkpoint.advance(event.at)));
      } else if (event.type !== 'pong') {
        dispatch(realtimeEventReceived(event));
      } else if (checkpoint.isDue(event.at)) {
        dispatch(catchUpRequested(checkpoint.advance(event.at)));
      }
    }

    // A failed handshake does not tell its reason. An HTTP request does: it shows whether the
    // server is reachable, and renews a rejected token or ends a revoked session.
    async function probeServer() {
      const probe = apiClient.sendRequest({ url: '/me' }).then(
        () => true,
        () => false,
      );
      latestProbe = probe;
      const isReachable = await probe;
      if (latestProbe === probe) {
        dispatch(reachabilityChanged(isReachable));
      }
    }

    const client = startRealtimeClient({
      createSocket: services.createSocket,
      getUrl,
      onEvent: handleEvent,
      onDisconnect: probeServer,
    });
    const unsubscribeNetwork = services.network.subscribe((hasNetwork) =>
      hasNetwork ? client.checkConnection() : client.closeConnection(),
    );
    const unsubscribeAppState = services.appState.subscribe((isForeground) => {
      dispatch(foregroundChanged(isForeground));
      if (isForeground) {
        client.checkConnection();
      }
    });

    return () => {
      latestProbe = null;
      unsubscribeNetwork();
      unsubscribeAppState();
      client.closeConnection();
    };
  };
}

function retryFailedQueries({ dispatch, getState }) {
  Object.values(getState()[api.reducerPath].queries)
    .filter(({ status }) => status === 'rejected')
    .forEach(({ endpointName, originalArgs }) => {
      const options = { subscribe: false, forceRefetch: true };
      dispatch(api.endpoints[endpointName].initiate(originalArgs, options));
    });
}

registerListener({
  predicate: (action, state, previousState) =>
    realtimeConnected.match(action) || (selectIsOnline(state) && !selectIsOnline(previousState)),
  effect: (_action, listenerApi) => {
    // Refetches each mounted query that has not opted out with `refetchOnReconnect: false`.
    listenerApi.dispatch(api.internalActions.onOnline());
    retryFailedQueries(listenerApi);
  },
});
