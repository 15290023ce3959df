import { expect } from '@playwright/test';

import { getLanguage } from '../../src/i18n/languages';
import { RELEASE_DELAY_MS } from './gestures';

const MOVE_COUNT = 6;

export const getColumn = (app, index) => app.page.getByTestId(`board-column-${index}`);

/**
 * Holds the card of the deal called `title` until it lifts. Unlike dragBy, it leaves the finger down:
 * `moveToEndEdge(distance)` moves it to `distance` points from the end edge, and `dropDeal` lifts it.
 */
export async function liftDeal({ page, locale }, title) {
  const card = page.getByTestId('deal-card').filter({ hasText: title });
  await expect(card).toBeInViewport();
  const box = await card.boundingBox();
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [point]);
  await expect(page.getByTestId('drag-preview')).toBeVisible();

  return {
    async moveToEndEdge(distance) {
      const isRightToLeft = getLanguage(locale).direction === 'rtl';
      const targetX = isRightToLeft ? distance : page.viewportSize().width - distance;
      for (let remainingCount = MOVE_COUNT; remainingCount > 0; remainingCount -= 1) {
        point.x += (targetX - point.x) / remainingCount;
        await sendTouch('touchMove', [point]);
      }
    },
    async dropDeal() {
      await page.waitForTimeout(RELEASE_DELAY_MS);
      await sendTouch('touchEnd', []);
    },
  };
}
