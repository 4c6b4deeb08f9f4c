const MOVE_STEP_COUNT = 12;
// A finger that rests before it lifts leaves no velocity, so nothing keeps scrolling afterwards.
const REST_DURATION_MS = 150;

function interpolatePoint(from, to, fraction) {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

// Playwright's touchscreen can only tap, so moving fingers go through the DevTools protocol.
async function moveFingers(page, paths, holdMs) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: paths.map(({ from, to }, id) => ({
        id,
        ...interpolatePoint(from, to, fraction),
      })),
    });

  await dispatchTouch('touchStart', 0);
  await page.waitForTimeout(holdMs);
  for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', step / MOVE_STEP_COUNT);
  }
  await page.waitForTimeout(REST_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** The center of `locator` as `{ x, y }` in viewport coordinates. */
export async function getCenterPoint(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags one finger between two viewport points, after holding it still for `holdMs`. */
export function dragTouch(page, from, to, { holdMs = 0 } = {}) {
  return moveFingers(page, [{ from, to }], holdMs);
}

/** Moves two fingers, level with `center`, from `fromDistance` apart to `toDistance` apart. */
export function pinchTouch(page, center, { fromDistance, toDistance }) {
  const paths = [-0.5, 0.5].map((side) => ({
    from: { x: center.x + side * fromDistance, y: center.y },
    to: { x: center.x + side * toDistance, y: center.y },
  }));
  return moveFingers(page, paths, 0);
}
