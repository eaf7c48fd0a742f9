import type { WatchItem } from '@yukgak/domain/documents/users';
import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { submitSignIn } from '../support/signIn';

test('2. Sign-in for watchlist: the star asks a guest to sign in, then adds the stock with its score', async ({
  page,
  backend,
  network,
  text,
}) => {
  const user = await backend.createUser();
  const [card] = (await backend.readHome()).cards;
  await page.goto('/');
  await page.getByTestId('score-card').first().click();

  await getButton(page, text.watchlist.add).click();
  await expect(page.getByText(text.account.reasons.watch)).toBeVisible();
  expect(network.authRequests).toEqual([]);
  await submitSignIn(page, text, user);

  await expect(getButton(page, text.watchlist.remove)).toBeVisible();
  await getButton(page, text.common.back).click();
  await page.getByRole('tab', { name: text.common.tabs.Watchlist }).click();
  const row = page.getByTestId('watch-row').filter({ hasText: card?.name });
  await expect(row).toContainText(`Added at ${card?.total} · 14 days left`);
  const item = await backend.readDocument<WatchItem>(`users/${user.uid}/watch/${card?.code}`);
  expect(item.scoreAtAdd).toBe(card?.total);
});
