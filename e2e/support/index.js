import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';

import { findChromium } from '../../dev/findChromium';
import { openApp } from './app';
import { BUNDLED_API_HOST, getUrls, ROOT_DIRECTORY } from './environment';

export { expect };
export * from './gestures';
export * from './simulator';

const ANIMATION_DELAY_MS = 500;

export const test = baseTest.extend({
  appLocale: ['en', { option: true }],

  launchOptions: async ({ launchOptions }, provide) => {
    const args = [
      `--host-resolver-rules=MAP ${BUNDLED_API_HOST} ${new URL(getUrls().api).host}`,
      '--use-fake-device-for-media-stream',
    ];
    await provide({ ...launchOptions, executablePath: findChromium(), args });
  },

  /** `openApp(options)` of ./app.js. An uncaught error in any of its pages fails the test. */
  openApp: async ({ browser, appLocale }, provide) => {
    const pages = [];
    await provide(async (options) => {
      const app = await openApp(browser, { locale: appLocale, ...options });
      pages.push(app.page);
      return app;
    });
    const errors = await Promise.all(pages.map((page) => page.pageErrors()));
    await Promise.all(pages.map((page) => page.context().close()));
    expect(errors.flat()).toEqual([]);
  },

  /** `saveScreenshot(app, name)` writes screenshots/<test file>/<name>.<locale>-<width>.png. */
  saveScreenshot: async ({ viewport }, provide, testInfo) => {
    const directory = path.join(ROOT_DIRECTORY, 'screenshots', path.parse(testInfo.file).name);
    await provide(async ({ page, locale }, name) => {
      await page.waitForTimeout(ANIMATION_DELAY_MS);
      await page.screenshot({
        path: path.join(directory, `${name}.${locale}-${viewport.width}.png`),
      });
    });
  },
});
