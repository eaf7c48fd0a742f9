import type { Locator } from '@playwright/test';
import { getButtonByPrefix } from '../../support/buttonPrefix';
import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test as base } from '../../support/sceneFixtures';
import { signIn } from '../../support/signIn';
import { seedWatchItems } from '../../support/userData';

interface FallbackFixtures {
  /** Opens a screen while requests fail, captures its error and loading states, and goes back. */
  captureFallbacks(sceneName: string, opener: Locator): Promise<void>;
}

const test = base.extend<FallbackFixtures>({
  captureFallbacks: async (
    { page, network, expectedConsoleErrors, text, captureScene },
    provide,
  ) => {
    expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
    const retryButton = getButton(page, text.common.retry);
    await provide(async (sceneName, opener) => {
      await network.setState('failing');
      await opener.click();
      await expect(retryButton).toBeVisible();
      await captureScene(`${sceneName}-error`);
      await network.setState('stalled');
      await retryButton.click();
      await captureScene(`${sceneName}-loading`);
      await getButton(page, text.common.back).click();
    });
  },
});

test('screens under Market while failed and loading', async ({
  page,
  network,
  text: { common, revisions, stock },
  captureFallbacks,
}) => {
  await page.goto('/');
  const gauges = getButtonByPrefix(page, stock.marketIndexes.overheat);
  await expect(gauges).toBeVisible();
  await captureFallbacks('market-index', gauges);

  await network.setState('failing');
  await page.getByRole('tab', { name: common.tabs.Market }).click();
  await captureFallbacks('revisions', getButtonByPrefix(page, revisions.title));
});

test('score search by industry while offline', async ({
  page,
  expectedConsoleErrors,
  text: { market },
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await page.goto('/market');
  const opener = getButton(page, market.industrySearch.title);
  await expect(opener).toBeVisible();
  await page.context().setOffline(true);
  await opener.click();
  await getButton(page, market.openFull).click();
  await expect(getButton(page, market.openFull)).toBeHidden();
  await captureScene('industry-search-offline');
});

test('PRO screens while failed and loading', async ({ page, backend, text, captureFallbacks }) => {
  const user = await backend.createUser('pro');
  const cards = (await backend.readHome()).cards.slice(0, 1);
  await seedWatchItems(
    backend,
    user.uid,
    cards.map(({ code, total }) => ({ code, scoreAtAdd: total })),
  );
  await signIn(page, text, user);
  await expect(page.getByTestId('watch-row')).toBeVisible();
  await captureFallbacks('timeline', getButtonByPrefix(page, text.watchlist.timeline.title));
  await captureFallbacks('digests', getButtonByPrefix(page, text.watchlist.digests));
});
