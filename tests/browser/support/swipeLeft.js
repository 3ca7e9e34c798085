const SWIPE_DISTANCE = 200;
const STEP_COUNT = 10;

/** Uses touch events, because a mouse drag ends in a click and a finger's does not. */
export async function swipeLeft(page, locator) {
  const { x, y, height } = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    client.send("Input.dispatchTouchEvent", { type, touchPoints });
  const getPoint = (step) => ({
    x: x + SWIPE_DISTANCE * (1 - step / STEP_COUNT),
    y: y + height / 2,
  });

  await dispatchTouch("touchStart", [getPoint(0)]);
  for (let step = 1; step <= STEP_COUNT; step += 1) {
    await dispatchTouch("touchMove", [getPoint(step)]);
  }
  await dispatchTouch("touchEnd", []);
  await client.detach();
}
