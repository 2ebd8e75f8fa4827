import type { Locator } from '@playwright/test';

const DRAG_STEP_COUNT = 12;

/** Drags a finger by `offset` from the centre of `target`. A mouse drag would also fire its `onPress`. */
export async function dragTouch(target: Locator, offset: { x: number; y: number }): Promise<void> {
  await target.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await target.boundingBox())!;
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step += 1) {
    const progress = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x: x + width / 2 + offset.x * progress, y: y + height / 2 + offset.y * progress }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags from the centre of `target` to the left edge of the screen. */
export async function swipeLeft(target: Locator): Promise<void> {
  const { x, width } = (await target.boundingBox())!;
  await dragTouch(target, { x: 1 - (x + width / 2), y: 0 });
}
