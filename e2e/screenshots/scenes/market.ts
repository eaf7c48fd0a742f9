import type { Locator } from '@playwright/test';
import { getButtonByPrefix } from '../../support/buttonPrefix';
import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';

test('Market and Revisions', async ({
  page,
  network,
  expectedConsoleErrors,
  text,
  captureScene,
}) => {
  const { common, market, revisions } = text;
  const backButton = getButton(page, common.back);
  const sectionTitles = {
    'market-index': market.index.title,
    'industry-map': market.industries.title,
    'investor-flow': market.flow.title,
    'industry-search': market.industrySearch.title,
  };
  await page.goto('/market');
  await expect(page.getByRole('tab').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureScene('market');

  for (const [sceneName, title] of Object.entries(sectionTitles)) {
    await getButtonByPrefix(page, title).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScene(`${sceneName}-summary`);
    await page.getByRole('button', { name: market.openFull }).click();
    await expect(page.getByRole('progressbar')).toHaveCount(0);
    await captureScene(sceneName);
    await backButton.click();
  }

  await getButtonByPrefix(page, revisions.title).click();
  await expect(page.getByTestId('revision-up').first()).toBeVisible();
  await captureScene('revisions');

  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.goto('/market');
  await expect(page.getByRole('button', { name: common.retry })).toBeVisible();
  await captureScene('market-offline');
  await getButtonByPrefix(page, market.flow.title).click();
  await getButton(page, market.openFull).click();
  await captureScene('investor-flow-offline');
});

test('screens under Market while loading, failed and offline', async ({
  page,
  network,
  expectedConsoleErrors,
  text: { common, market, revisions, stock },
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const retryButton = getButton(page, common.retry);
  await page.goto('/');
  const gauges = getButtonByPrefix(page, stock.marketIndexes.overheat);
  await expect(gauges).toBeVisible();

  async function captureFallbacks(sceneName: string, opener: Locator): Promise<void> {
    await network.setState('failing');
    await opener.click();
    await expect(retryButton).toBeVisible();
    await captureScene(`${sceneName}-error`);
    await network.setState('stalled');
    await retryButton.click();
    await captureScene(`${sceneName}-loading`);
    await getButton(page, common.back).click();
  }

  await captureFallbacks('market-index', gauges);
  await page.getByRole('tab', { name: common.tabs.Market }).click();
  await captureFallbacks('revisions', getButtonByPrefix(page, revisions.title));

  await network.setState('available');
  await page.context().setOffline(true);
  await getButton(page, market.industrySearch.title).click();
  await getButton(page, market.openFull).click();
  await expect(getButton(page, market.openFull)).toBeHidden();
  await captureScene('industry-search-offline');
});

test('Market without data', async ({
  page,
  network,
  expectedConsoleErrors,
  text: { common },
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.goto('/market');
  const retryButton = getButton(page, common.retry);
  await expect(retryButton).toBeVisible();
  await captureScene('market-error');

  await network.setState('stalled');
  await retryButton.click();
  await captureScene('market-loading');
});
