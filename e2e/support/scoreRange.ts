import type { Locator, Page } from '@playwright/test';
import { getTrackX } from '@yukgak/mobile/src/components/screening/trackGeometry';

const DRAG_STEP_COUNT = 6;

/** Drags the thumb at score `from` to score `to` on the visible screen. */
export async function dragScoreThumb(page: Page, from: number, to: number): Promise<void> {
  const slider = page.getByTestId('score-range').filter({ visible: true });
  // Waits until no closing sheet covers the slider.
  await slider.hover();
  const box = await slider.boundingBox();
  if (!box) throw new Error('The score range slider has no bounding box.');
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + getTrackX(from, box.width), y);
  await page.mouse.down();
  await page.mouse.move(box.x + getTrackX(to, box.width), y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}

export function getStockRows(page: Page): Locator {
  return page.getByTestId('stock-row').filter({ visible: true });
}
