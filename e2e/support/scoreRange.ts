import type { Locator, Page } from '@playwright/test';

const DRAG_STEP_COUNT = 6;

/** The drawn thumbs, minimum first. The sliders that take the touches have no value text. */
function readThumbs(slider: Locator): Promise<{ score: number; x: number; y: number }[]> {
  return slider.locator('[aria-valuetext]').evaluateAll((thumbs) =>
    thumbs.map((thumb) => {
      const { x, y, width, height } = thumb.getBoundingClientRect();
      return { score: Number(thumb.ariaValueNow), x: x + width / 2, y: y + height / 2 };
    }),
  );
}

/** Drags one thumb of the visible score range to the position of `score`. */
export async function dragScoreThumb(
  page: Page,
  bound: 'minimum' | 'maximum',
  score: number,
): Promise<void> {
  const slider = page.getByTestId('score-range').filter({ visible: true });
  // Waits until no closing sheet covers the slider.
  await slider.hover();
  const [minimum, maximum] = await readThumbs(slider);
  if (!minimum || !maximum) throw new Error('The score range does not have two thumbs.');

  const thumb = { minimum, maximum }[bound];
  const pixelsPerPoint = (maximum.x - minimum.x) / (maximum.score - minimum.score);
  await page.mouse.move(thumb.x, thumb.y);
  await page.mouse.down();
  await page.mouse.move(thumb.x + (score - thumb.score) * pixelsPerPoint, thumb.y, {
    steps: DRAG_STEP_COUNT,
  });
  await page.mouse.up();
}

export function getStockRows(page: Page): Locator {
  return page.getByTestId('stock-row').filter({ visible: true });
}
