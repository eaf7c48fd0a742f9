import type { Locator, Page } from '@playwright/test';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';
import { dragScoreThumb, getStockRows } from '../../support/scoreRange';

/** Matches the start of the label, which may go on to a count or a description. */
function getButton(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}`) });
}

test('Discover', async ({ page, text: { discover }, captureScene }) => {
  await page.goto('/discover');
  await expect(getStockRows(page).first()).toBeAttached();
  await captureScene('discover');

  await getButton(page, discover.revenueGrowthAbove.title).click();
  await captureScene('discover-condition');
  await getButton(page, discover.revenueGrowthAbove.option.replace('{{percent}}', '10%')).click();
  await dragScoreThumb(page, 100, 70);
  await captureScene('discover-range-limit');

  await getButton(page, discover.screens.title).click();
  await page.getByLabel(discover.screens.nameLabel).fill(discover.revenueGrowthAbove.title);
  await getButton(page, discover.screens.save).click();
  await captureScene('discover-screens');
  await getButton(page, discover.presets.lowValuation.name).click();

  await getButton(page, discover.parts.title).click();
  await captureScene('discover-parts');
  await getButton(
    page,
    discover.parts.showResults_other.replace(/{{\w+}}/, '\\d+').replace(/s$/, ''),
  ).click();
  await dragScoreThumb(page, 100, 20);
  await page.getByText(discover.empty.title).scrollIntoViewIfNeeded();
  await captureScene('discover-empty');
});

test('Search', async ({ page, backend, text: { common, search }, captureScene }) => {
  const { cards } = await backend.readHome();
  await page.goto('/discover');
  await page.getByRole('button', { name: common.search, exact: true }).click();
  const field = page.getByLabel(search.prompt);
  await field.fill(cards[0]?.nameKo.slice(0, 2) ?? '');
  await captureScene('search-results');

  await getStockRows(page).first().click();
  await getButton(page, common.back).click();
  await field.fill('');
  await captureScene('search-recent');

  await field.fill('qzqzq');
  await captureScene('search-empty');
});

test('Discover without data', async ({
  page,
  network,
  expectedConsoleErrors,
  text: { common },
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.goto('/discover');
  await getButton(page, common.retry).scrollIntoViewIfNeeded();
  await captureScene('discover-error');

  await network.setState('stalled');
  await getButton(page, common.retry).click();
  await captureScene('discover-loading');
});
