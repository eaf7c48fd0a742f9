import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';

test('filings and a document', async ({
  page,
  network,
  text,
  expectedConsoleErrors,
  captureScene,
}) => {
  const { scopes, watchlist, errorTitle } = text.filings;
  await page.goto('/filings');
  const firstRow = page.getByTestId('filing-row').first();
  await expect(firstRow).toBeVisible();
  await captureScene('filings');

  await firstRow.click();
  await expect(page.getByTestId('document-viewer')).toBeVisible();
  await captureScene('document');
  await getButton(page, text.common.back).click();

  await page.getByRole('radio', { name: scopes.watchlist }).click();
  await expect(page.getByText(watchlist.guestTitle)).toBeVisible();
  await captureScene('filings-watchlist-guest');

  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  await network.setState('failing');
  await page.getByRole('radio', { name: scopes.all }).click();
  await expect(page.getByText(errorTitle)).toBeVisible();
  await captureScene('filings-error');

  await network.setState('stalled');
  await page.getByRole('radio', { name: text.common.regions.US }).click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScene('filings-loading');
});
