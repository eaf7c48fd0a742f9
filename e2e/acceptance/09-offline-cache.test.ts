import { formatDate } from '@yukgak/domain/format';
import { expect, FAILED_REQUEST_ERROR, test } from '../support/fixtures';

test('9. Offline cache: a relaunch in airplane mode shows the cached Home, and the star is disabled', async ({
  page,
  backend,
  network,
  text,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const home = await backend.readHome();
  const firstCard = page.getByTestId('score-card').first();
  await page.goto('/');
  await expect(firstCard).toBeVisible();
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('poolSize')),
  );

  // A phone has its bundle on disk, so only the bundle's server stays reachable.
  await network.setState('failing');
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { value: false }));
  await page.reload();

  await expect(page.getByText(`Last updated ${formatDate(home.date, 'en')}`)).toBeVisible();
  await expect(firstCard).toContainText(`${home.cards[0]?.name}`);
  await firstCard.click();
  const star = page.getByRole('button', { name: text.watchlist.add });
  await expect(star).toBeDisabled();
  await star.click({ force: true });
  await expect(page.getByText(text.watchlist.offline)).toBeVisible();
});
