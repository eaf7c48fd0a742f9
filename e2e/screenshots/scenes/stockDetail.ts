import type { Locator } from '@playwright/test';
import type { UnscoredReason } from '@yukgak/domain/documents/stocks';
import type { Region } from '@yukgak/domain/markets';
import type { Backend } from '../../support/backend';
import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';
import { signIn } from '../../support/signIn';

/** `scrollIntoView` would also scroll the page, and push the header out of the picture. */
async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => {
    let scroller = element.parentElement;
    while (scroller && getComputedStyle(scroller).overflowY !== 'auto')
      scroller = scroller.parentElement;
    if (scroller)
      scroller.scrollTop +=
        element.getBoundingClientRect().top - scroller.getBoundingClientRect().top;
  });
}

/** The best-ranked card whose score changed, so that the page has every section. */
async function findMovedCode(backend: Backend, region: Region = 'KR'): Promise<string> {
  const card = (await backend.readHome(region)).cards.find(({ delta }) => delta);
  if (!card) throw new Error(`No card of homeSnapshots/${region} has a delta.`);
  return card.code;
}

test('stock detail and compare as a guest', async ({ page, backend, text, captureScene }) => {
  const { stockDetail } = text;
  const getHeading = (name: string): Locator => page.getByRole('heading', { name, exact: true });
  await page.goto(`/stock/${await findMovedCode(backend)}`);
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
  await captureScene('stock-detail');

  await page.getByTestId('part-bar').nth(1).click();
  await scrollToTop(getHeading(stockDetail.breakdown.title));
  await captureScene('stock-detail-breakdown');

  await page.getByRole('slider').tap({ position: { x: 80, y: 60 } });
  await expect(page.getByTestId('day-comparison')).toBeVisible();
  await page.waitForResponse(
    (response) => response.request().postData()?.includes('/dailyScores/') ?? false,
  );
  await scrollToTop(page.getByRole('radiogroup', { name: stockDetail.history.period }));
  await captureScene('stock-detail-history');

  await scrollToTop(getHeading(stockDetail.quarters.title));
  await captureScene('stock-detail-quarters');
  await scrollToTop(getHeading(stockDetail.flow.title));
  await captureScene('stock-detail-feeds');

  await page.getByRole('button', { name: stockDetail.peers.compare }).click();
  await expect(getHeading(text.compare.parts)).toBeVisible();
  await captureScene('compare');
  await scrollToTop(getHeading(stockDetail.figures.title));
  await captureScene('compare-figures');
});

test('stock detail as PRO', async ({ page, backend, text, captureScene }) => {
  await signIn(page, text, await backend.createUser('pro'));
  await page.goto(`/stock/${await findMovedCode(backend)}`);
  await expect(page.getByRole('slider')).toBeVisible();
  await scrollToTop(page.getByRole('radiogroup', { name: text.stockDetail.history.period }));
  await captureScene('stock-detail-pro-history');
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await scrollToTop(page.getByRole('heading', { name: text.stockDetail.flow.title }));
  await captureScene('stock-detail-pro-flow');
});

test('a US stock', async ({ page, backend, text, captureScene }) => {
  await page.goto(`/stock/${await findMovedCode(backend, 'US')}`);
  await expect(page.getByText(text.stockDetail.breakdown.usNote)).toBeVisible();
  await captureScene('stock-detail-us');

  await getButton(page, text.stockDetail.compare).click();
  await expect(page.getByText(text.compare.hint)).toBeVisible();
  await captureScene('compare-single');
});

for (const reason of ['preferredShare', 'halted'] satisfies UnscoredReason[]) {
  test(`a stock without a score: ${reason}`, async ({ page, backend, text, captureScene }) => {
    const row = (await backend.readScreenerRows()).find(
      ({ unscoredReason }) => unscoredReason === reason,
    );
    await page.goto(`/stock/${row?.code}`);
    await expect(page.getByText(text.stockDetail.unscored[reason])).toBeVisible();
    await expect(page.getByText(text.common.disclaimerFull)).toBeAttached();
    await captureScene(`stock-detail-${reason === 'halted' ? 'halted' : 'preferred'}`);
  });
}

test('stock detail that cannot load', async ({
  page,
  network,
  text,
  expectedConsoleErrors,
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.goto('/stock/NOSUCH');
  await expect(page.getByText(text.stockDetail.errorTitle)).toBeVisible();
  await captureScene('stock-detail-error');

  await network.setState('available');
  await page.getByRole('button', { name: text.common.retry }).click();
  await expect(page.getByText(text.stockDetail.notFound.message)).toBeVisible();
  await captureScene('stock-detail-unknown');
});

test('stock detail while loading', async ({ page, network, text, captureScene }) => {
  await network.setState('stalled');
  await page.goto('/stock/NOSUCH');
  await expect(page.getByRole('progressbar', { name: text.common.loading })).toBeVisible();
  await captureScene('stock-detail-loading');
});
