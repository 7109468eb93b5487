import type { Page } from '@playwright/test';

/** Drags with the mouse, and runs `held` before letting go. */
export async function drag(
  page: Page,
  by: { x: number; y: number },
  { from = { x: 195, y: 400 }, held = async () => {} } = {},
) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(from.x + by.x, from.y + by.y, { steps: 12 });
  await held();
  await page.mouse.up();
}

export async function spreadFingers(page: Page, { x, y } = { x: 195, y: 420 }) {
  const browser = await page.context().newCDPSession(page);
  for (let step = 0; step <= 10; step++) {
    await browser.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-1, 1].map((side, id) => ({
        id,
        x: x + side * (30 + 9 * step),
        y,
      })),
    });
  }
  await browser.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
