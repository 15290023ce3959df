import { STORAGE_KEYS } from '../../dev/services/storageKeys';
import { i18n } from '../../src/i18n';
import { getLanguage } from '../../src/i18n/languages';
import { getUrls } from './environment';
import { dragBy } from './gestures';
import { createSession } from './simulator';

const SWIPE_DISTANCE = 170;

// redux-persist stores a slice as a JSON object whose values are JSON strings.
function serializeSlice(state) {
  const entries = Object.entries(state).map(([key, value]) => [key, JSON.stringify(value)]);
  return JSON.stringify(Object.fromEntries(entries));
}

function createStorageState({ session, locale, pushPermission, showsBanners }) {
  const values = {
    [STORAGE_KEYS.direction]: getLanguage(locale).direction,
    [STORAGE_KEYS.pushPermission]: pushPermission,
    [STORAGE_KEYS.showsBanners]: String(showsBanners),
    'persist:preferences': serializeSlice({ locale }),
  };
  if (session) {
    const { accessToken, refreshToken, user } = session;
    values[STORAGE_KEYS.tokens] = JSON.stringify({ accessToken, refreshToken });
    values['persist:session'] = serializeSlice({ user });
  }
  const localStorage = Object.entries(values).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: getUrls().app, localStorage }] };
}

/** Locators match exactly, and skip the screens that stay mounted below the visible one. */
function createDriver(page, locale) {
  const t = i18n.getFixedT(locale);
  const getRow = (text) => page.getByTestId('conversation-row').filter({ hasText: text });
  const swipeOffset = getLanguage(locale).direction === 'rtl' ? SWIPE_DISTANCE : -SWIPE_DISTANCE;
  return {
    page,
    locale,
    t,
    getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (name) => page.getByRole('textbox', { name, exact: true }),
    getToast: () => page.getByTestId('toast'),
    getRow,
    /** Taps the button whose name contains `text`: rows and tiles also hold counts and previews. */
    tapRow: (text) => page.getByRole('button', { name: text }).first().tap(),
    swipeRow: (text) => dragBy(getRow(text), { dx: swipeOffset }),
    /** @param {'inbox' | 'contacts' | 'pipeline' | 'reports' | 'settings'} tab */
    openTab: (tab) => page.getByRole('tab', { name: t(`tabs.${tab}`), exact: true }).tap(),
    openConversation: (conversationId) =>
      page.goto(`${getUrls().app}/?link=karwan://conversations/${conversationId}`),
  };
}

/**
 * Opens the app on a phone of its own, as the seeded user with `role` or as `email`. Resolves with
 * the driver above, the `user`, and `api`, an HTTP client for that user.
 */
export async function openApp(
  browser,
  {
    role = 'agent',
    email,
    locale,
    isSignedIn = true,
    pushPermission = 'granted',
    showsBanners = false,
  },
) {
  const session = isSignedIn ? await createSession({ role, email }) : null;
  const storageState = createStorageState({ session, locale, pushPermission, showsBanners });
  const context = await browser.newContext({ storageState });
  const page = await context.newPage();
  await page.goto(getUrls().app);
  return { ...createDriver(page, locale), user: session?.user, api: session?.api };
}
