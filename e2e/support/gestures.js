const MOVE_COUNT = 12;
// Chromium drops moves within 15 points of the touch, so the first one is longer than the rest.
const FIRST_MOVE_INDEX = 2;
const LONG_PRESS_MS = 800;
// Lifting a moving finger starts a fling, and Chromium takes the next tap as the end of that fling.
export const RELEASE_DELAY_MS = 200;

/** Touches the centre of `locator`, waits `holdMs`, moves by `dx` and `dy` points, and lifts. */
export async function dragBy(locator, { dx = 0, dy = 0, holdMs = 0, endEvent = 'touchEnd' }) {
  const page = locator.page();
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const getPoint = (progress) => ({
    x: box.x + box.width / 2 + dx * progress,
    y: box.y + box.height / 2 + dy * progress,
  });

  const moveTouch = (moveIndex) => dispatchTouch('touchMove', [getPoint(moveIndex / MOVE_COUNT)]);
  const touchStart = dispatchTouch('touchStart', [getPoint(0)]);
  if (holdMs > 0) {
    await touchStart;
    // The page's own timer, so that a busy page has also seen the time pass.
    await page.evaluate((ms) => new Promise((resolve) => setTimeout(resolve, ms)), holdMs);
  }
  if (dx !== 0 || dy !== 0) {
    // The first move is sent along with the touch, or a busy page would see a long press.
    await Promise.all([touchStart, moveTouch(FIRST_MOVE_INDEX)]);
    for (let moveIndex = FIRST_MOVE_INDEX + 1; moveIndex <= MOVE_COUNT; moveIndex += 1) {
      await moveTouch(moveIndex);
    }
    await page.waitForTimeout(RELEASE_DELAY_MS);
  }
  await dispatchTouch(endEvent, []);
  await session.detach();
}

export function longPress(locator) {
  // Headless Chromium follows a lifted long press with a click on whatever opened under the finger.
  return dragBy(locator, { holdMs: LONG_PRESS_MS, endEvent: 'touchCancel' });
}
