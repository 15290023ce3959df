// Draws the app's icons into assets/ from src/theme/logo.json. Run it after changing the logo.
const path = require('node:path');
const { chromium } = require('@playwright/test');

const logo = require('../src/theme/logo.json');
const { findChromium } = require('./findChromium');

const ACCENT = '#17CBE8';
const GRADIENT = 'linear-gradient(#0B3A48, #020406)';

// Android masks an adaptive icon down to a circle of 61% of its width.
const ICONS = [
  { name: 'icon', size: 1024, logoRatio: 0.68, color: ACCENT, background: GRADIENT },
  { name: 'adaptive-icon', size: 1024, logoRatio: 0.48, color: ACCENT },
  { name: 'splash-icon', size: 1024, logoRatio: 1, color: ACCENT },
  { name: 'notification-icon', size: 96, logoRatio: 1, color: 'white' },
];

function renderHtml({ size, logoRatio, color, background = 'transparent' }) {
  return `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${background}">
    <svg width="${size * logoRatio}" viewBox="0 0 ${logo.size} ${logo.size}">
      <path d="${logo.bubblePath}${logo.humpsPath}" fill="none" stroke="${color}"
        stroke-width="${logo.strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
    </svg>
  </body>`;
}

async function drawIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
    await page.setContent(renderHtml(icon));
    await page.screenshot({
      path: path.join(__dirname, '..', 'assets', `${icon.name}.png`),
      omitBackground: !icon.background,
    });
  }
  await browser.close();
}

drawIcons();
