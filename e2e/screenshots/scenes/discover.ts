import { getButtonByPrefix } from '../../support/buttonPrefix';
import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';
import { dragScoreThumb, getStockRows } from '../../support/scoreRange';

test('Discover', async ({ page, text: { common, discover }, captureScene }) => {
  await page.goto('/discover');
  await expect(getStockRows(page).first()).toBeAttached();
  await captureScene('discover');

  await getButtonByPrefix(page, discover.revenueGrowthAbove.title).click();
  await captureScene('discover-condition');
  await getButtonByPrefix(
    page,
    discover.revenueGrowthAbove.option.replace('{{percent}}', '10%'),
  ).click();

  await getButtonByPrefix(page, discover.screens.title).click();
  await page.getByLabel(discover.screens.nameLabel).fill(discover.revenueGrowthAbove.title);
  await getButtonByPrefix(page, discover.screens.save).click();
  await captureScene('discover-screens');
  await getButtonByPrefix(
    page,
    discover.screens.delete.replace('{{name}}', discover.revenueGrowthAbove.title),
  ).click();
  await getButtonByPrefix(page, common.undo).click();
  await getButtonByPrefix(page, discover.presets.lowValuation.name).click();

  await getButtonByPrefix(page, discover.parts.title).click();
  await captureScene('discover-parts');
  await getButtonByPrefix(
    page,
    discover.parts.showResults_other.replace(/{{\w+}}/, '\\d+').replace(/s$/, ''),
  ).click();
  await dragScoreThumb(page, 'maximum', 20);
  await page.getByText(discover.empty.title).scrollIntoViewIfNeeded();
  await captureScene('discover-empty');

  await getButton(page, discover.empty.widen).click();
  await dragScoreThumb(page, 'minimum', 90);
  await captureScene('discover-range-limit');
});

test('Search', async ({ page, backend, text: { common, search }, captureScene }) => {
  const { cards } = await backend.readHome();
  await page.goto('/discover');
  await getButton(page, common.search).click();
  const field = page.getByLabel(search.prompt);
  await field.fill(cards[0]?.nameKo.slice(0, 2) ?? '');
  await expect(getStockRows(page).first()).toBeVisible();
  await captureScene('search-results');

  await getStockRows(page).first().click();
  await getButtonByPrefix(page, common.back).click();
  await field.fill('');
  await captureScene('search-recent');

  await field.fill('qzqzq');
  await captureScene('search-empty');
});

test('Discover and Search without data', async ({
  page,
  network,
  expectedConsoleErrors,
  text: { common },
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.goto('/discover');
  await getButtonByPrefix(page, common.retry).scrollIntoViewIfNeeded();
  await captureScene('discover-error');
  await getButton(page, common.search).click();
  await expect(getButton(page, common.retry)).toBeVisible();
  await captureScene('search-error');

  await network.setState('stalled');
  await getButtonByPrefix(page, common.retry).click();
  await captureScene('search-loading');
  await getButton(page, common.back).click();
  await captureScene('discover-loading');
});
