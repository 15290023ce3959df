import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';
import { LANGUAGES } from '../src/i18n/languages';

const VIEWPORTS = [
  { width: 360, height: 780 },
  { width: 390, height: 844 },
];

export default defineConfig(baseConfig, {
  testDir: 'screenshots',
  testMatch: '*.js',
  projects: LANGUAGES.flatMap(({ locale }) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale}-${viewport.width}`,
      use: { appLocale: locale, viewport },
    })),
  ),
});
