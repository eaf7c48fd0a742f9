import type { Locator, Page } from '@playwright/test';
import type { DailyScore } from '@yukgak/domain/documents/scores';
import type { StockDocument } from '@yukgak/domain/documents/stocks';
import { formatDate } from '@yukgak/domain/format';
import { expect, test } from '../support/fixtures';

const STEP_COUNT = 10;

/** Drags one finger from the centre of `locator`. Playwright's own touch API only taps. */
async function dragByTouch(
  page: Page,
  locator: Locator,
  offset: { x: number; y: number },
): Promise<void> {
  const box = await locator.boundingBox();
  if (!box) throw new Error('The element to drag is not visible.');
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step++) {
    const x = box.x + box.width / 2 + (offset.x * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (offset.y * step) / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page, backend }) => {
  const { cards } = await backend.readHome();
  await page.goto(`/stock/${cards[0]?.code}`);
  await page.getByRole('slider').scrollIntoViewIfNeeded();
});

test('a horizontal drag on the chart shows the stored summary of an earlier day', async ({
  page,
  backend,
}) => {
  const { cards } = await backend.readHome();
  const { history } = await backend.readDocument<StockDocument>(`stocks/${cards[0]?.code}`);
  const chart = page.getByRole('slider');

  await dragByTouch(page, chart, { x: -60, y: 4 });

  const comparison = page.getByTestId('day-comparison');
  await expect(comparison).toBeVisible();
  const selection = await chart.getAttribute('aria-valuetext');
  const point = history.find(({ date }) => selection?.startsWith(`${formatDate(date, 'en')},`));
  const { summary } = await backend.readDocument<DailyScore>(
    `dailyScores/${cards[0]?.code}_${point?.date}`,
  );
  await expect(comparison.getByTestId('earlier-summary')).toContainText(summary);
});

test('a vertical drag on the chart scrolls the page and selects nothing', async ({ page }) => {
  const chart = page.getByRole('slider');
  const initialBox = await chart.boundingBox();

  await dragByTouch(page, chart, { x: 4, y: -120 });

  await expect
    .poll(async () => (await chart.boundingBox())?.y)
    .toBeLessThan(Number(initialBox?.y) - 50);
  await expect(page.getByTestId('day-comparison')).toBeHidden();
});
