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
