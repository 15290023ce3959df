import { jwtDecode } from 'jwt-decode';

/** @typedef {import('./schema').components['schemas']['Session']} Session */

const EXPIRY_MARGIN_MS = 30_000;

function isExpiring(accessToken) {
  return jwtDecode(accessToken).exp * 1000 - Date.now() < EXPIRY_MARGIN_MS;
}

/**
 * Holds the tokens and rotates them. Only a 401 on refresh, or tokens missing from the keychain,
 * end the session; after any other failure the refresh token is kept and is still valid.
 *
 * @param {object} options
 * @param {(refreshToken: string) => Promise<Session>} options.requestRefresh
 */
export function createTokenManager({ tokenStorage, requestRefresh, onRefresh, onExpire }) {
  let tokens;
  let pendingRefresh = null;
  let isClockAhead = false;

  async function loadTokens() {
    if (tokens === undefined) {
      const storedTokens = await tokenStorage.load();
      // A sign-in or sign-out during the read is newer than the stored value.
      tokens = tokens === undefined ? storedTokens : tokens;
    }
    return tokens;
  }

  async function requireTokens() {
    if (!(await loadTokens())) {
      onExpire();
      throw new Error('the request needs a session, but no tokens are stored');
    }
    return tokens;
  }

  async function saveTokens({ accessToken, refreshToken }) {
    tokens = { accessToken, refreshToken };
    // When a new token looks expired the phone's clock is wrong, and only a 401 shows expiry.
    isClockAhead = isExpiring(accessToken);
    await tokenStorage.save(tokens);
  }

  async function clearTokens() {
    tokens = null;
    await tokenStorage.clear();
  }

  async function rotateTokens(usedTokens) {
    try {
      const session = await requestRefresh(usedTokens.refreshToken);
      if (tokens !== usedTokens) {
        throw new Error('the session ended while its tokens were being refreshed');
      }
      await saveTokens(session);
      onRefresh(session.user);
      return session.accessToken;
    } catch (error) {
      if (error.response?.status === 401 && tokens === usedTokens) {
        await clearTokens();
        onExpire();
      }
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Returns a successor of `staleToken`. Concurrent callers share one refresh request. */
  async function refreshAccessToken(staleToken) {
    const currentTokens = await requireTokens();
    if (currentTokens.accessToken !== staleToken) {
      // Using the successor before it is stored would let a crash leave a revoked token behind.
      return pendingRefresh ?? currentTokens.accessToken;
    }
    pendingRefresh ??= rotateTokens(currentTokens);
    return pendingRefresh;
  }

  async function getAccessToken() {
    const { accessToken } = await requireTokens();
    return !isClockAhead && isExpiring(accessToken) ? refreshAccessToken(accessToken) : accessToken;
  }

  return { loadTokens, saveTokens, clearTokens, getAccessToken, refreshAccessToken };
}
