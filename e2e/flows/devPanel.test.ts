import { getButton, runDevAction } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

test('the dev panel grants and expires PRO, and cancels the next purchase', async ({
  page,
  backend,
  text,
}) => {
  const lockedRow = getButton(page, `${text.watchlist.digests}, needs PRO`);
  await signIn(page, text, await backend.createUser());
  await runDevAction(page, 'Grant PRO');
  await expect(getButton(page, text.watchlist.digests)).toBeVisible();
  await runDevAction(page, 'Expire PRO');
  await lockedRow.click();

  await page.getByTestId('dev-bar').click();
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await getButton(page, text.common.close).click();
  await getButton(page, text.paywall.subscribe).click();
  await expect(page.getByText(text.paywall.results.cancelled)).toBeVisible();
});

test('the dev panel switches between the test logins', async ({ page, text }) => {
  await page.goto('/watchlist');
  await runDevAction(page, 'PRO user');
  await expect(getButton(page, text.watchlist.digests)).toBeVisible();
  await runDevAction(page, 'Free user');
  await expect(getButton(page, `${text.watchlist.digests}, needs PRO`)).toBeVisible();
});
