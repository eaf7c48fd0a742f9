import { getButton, runDevAction } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { seedWatchItems } from '../support/userData';

test('3. Free watchlist expiry: a 15-day-old item is hidden, and returns on subscribing', async ({
  page,
  backend,
  text,
}) => {
  const user = await backend.createUser();
  const cards = (await backend.readHome()).cards.slice(0, 1);
  await seedWatchItems(
    backend,
    user.uid,
    cards.map(({ code }) => ({ code, scoreAtAdd: 70 })),
  );
  await signIn(page, text, user);
  const row = page.getByTestId('watch-row');
  await expect(row).toBeVisible();

  await runDevAction(page, 'Age watchlist 15 days');
  await expect(row).toBeHidden();

  await page.getByRole('button', { name: '1 stock hidden after 14 days' }).click();
  await getButton(page, text.paywall.subscribe).click();
  await expect(row).toContainText('Added at 70');
});
