import type { Page } from '@playwright/test';
import { SCHEMA_VERSION } from '@yukgak/domain/documents/stored';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';
import { signIn } from '../../support/signIn';

async function waitForCards(page: Page): Promise<void> {
  await page.getByTestId('score-card').first().waitFor();
}

test('Home and movers as a guest', async ({ page, text, captureScene }) => {
  await page.goto('/');
  await waitForCards(page);
  await captureScene('home');

  await page.getByRole('button', { name: text.common.seeAll }).click();
  await expect(page.getByTestId('stock-row').first()).toContainText(/ · /);
  await captureScene('movers');

  await page.getByRole('button', { name: text.common.back }).click();
  await page.getByRole('radio', { name: text.common.regions.US }).click();
  await page.getByRole('radio', { name: text.stock.usGroups.quality }).waitFor();
  await captureScene('home-us');

  await page.getByRole('button', { name: text.methodology.title }).scrollIntoViewIfNeeded();
  await captureScene('home-end');
});

test('Home while loading, failed and cached', async ({
  page,
  text,
  network,
  expectedConsoleErrors,
  captureScene,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR, /@firebase\/firestore/);
  const retryButton = page.getByRole('button', { name: text.common.retry });
  await network.setState('failing');
  await page.goto('/');
  await retryButton.waitFor();
  await captureScene('home-error');

  await network.setState('stalled');
  await retryButton.click();
  await captureScene('home-loading');

  await network.setState('available');
  await page.reload();
  await waitForCards(page);
  await page.context().setOffline(true);
  await retryButton.waitFor();
  await captureScene('home-offline');

  await page.getByRole('radio', { name: text.common.regions.US }).click();
  await captureScene('home-offline-uncached');
});

test('a crash caused by a corrupt cache', async ({
  page,
  text,
  expectedConsoleErrors,
  captureScene,
}) => {
  expectedConsoleErrors.push(/TypeError/);
  const corruptCache = JSON.stringify({
    entries: JSON.stringify([{ id: 'KR', data: { date: 0 } }]),
    _persist: JSON.stringify({ version: SCHEMA_VERSION }),
  });
  await page.addInitScript(
    (value) => localStorage.setItem('persist:cache.homeSnapshots', value),
    corruptCache,
  );
  await page.goto('/');
  await page.getByText(text.common.crash.title, { exact: true }).waitFor();
  await captureScene('crash');

  await page.getByRole('button', { name: text.common.crash.restart }).click();
  await waitForCards(page);
});

test('movers with PRO', async ({ page, text, backend, captureScene }) => {
  await signIn(page, text, await backend.createUser('pro'));
  await page.getByRole('tab', { name: text.common.tabs.Home }).click();
  await page.getByRole('button', { name: text.common.seeAll }).click();
  await page.getByTestId('stock-row').nth(6).waitFor();
  await captureScene('movers-pro');
});
