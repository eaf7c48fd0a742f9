import { expect, type Page, type Request } from '@playwright/test';
import { enResources } from './appText';

const { common } = enResources;

export async function openHome(page: Page): Promise<void> {
  await page.goto('/');
  await expect(page.getByTestId('score-card').first()).toBeVisible();
}

/** Scrolls to the disclaimer, so that every section has loaded, then returns to Home. */
export async function readStockPage(page: Page, cardIndex: number): Promise<void> {
  await page.getByTestId('score-card').nth(cardIndex).click();
  await page.getByTestId('part-bar').last().scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 10_000);
  await expect(page.getByRole('progressbar', { name: common.loading })).toHaveCount(0);
  await page.getByRole('button', { name: common.back }).click();
}

export async function openDiscover(page: Page): Promise<void> {
  await page.getByRole('tab', { name: common.tabs.Discover }).click();
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
}

/** Firestore bills one read per returned document, and one for a request that returns none. */
export async function countDocumentReads(requests: Request[]): Promise<number> {
  let readCount = 0;
  for (const request of requests) {
    const results: { found?: unknown; document?: unknown }[] = await (
      await request.response()
    )?.json();
    readCount += Math.max(1, results.filter(({ found, document }) => found ?? document).length);
  }
  return readCount;
}
