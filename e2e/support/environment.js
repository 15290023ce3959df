import path from 'node:path';

export const ROOT_DIRECTORY = path.join(__dirname, '..', '..');

/**
 * The host that the bundle calls. Metro caches the inlined EXPO_PUBLIC_API_URL, so it is constant,
 * and Chromium maps it to the port of this run's server.
 */
export const BUNDLED_API_HOST = 'api.karwan.localhost';

/** The URLs `{app, api, simulator}` that the global setup passes to the workers. */
export function getUrls() {
  return JSON.parse(process.env.E2E_URLS);
}

export function setUrls(urls) {
  process.env.E2E_URLS = JSON.stringify(urls);
}
