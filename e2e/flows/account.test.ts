import { randomUUID } from 'node:crypto';
import { getButton, runDevAction } from '../support/controls';
import { expect, FAILED_REQUEST_ERROR, test } from '../support/fixtures';
import { signIn, submitSignIn } from '../support/signIn';
import { seedWatchItems } from '../support/userData';

test('a Google account signs in, survives a relaunch, and is deleted after confirming with Google', async ({
  page,
  backend,
  text,
}) => {
  const { account } = text;
  await page.goto('/settings');
  await page.getByRole('button', { name: account.signInHint }).click();
  await getButton(page, account.continueWithGoogle).click();
  await expect(page.getByText(account.providers.google)).toBeVisible();
  const { uid, providerData } = await backend.auth.getUserByEmail('google@example.com');
  expect(providerData).toMatchObject([{ providerId: 'google.com' }]);

  await page.reload();
  await getButton(page, account.deletion.title).click();
  await getButton(page, account.deletion.confirmWithGoogle).click();
  await expect(page.getByText(account.deletion.done)).toBeVisible();
  await expect(backend.auth.getUser(uid)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

test('a user whose password is refused can ask for a reset link', async ({
  page,
  backend,
  text,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const { account } = text;
  const user = await backend.createUser();
  await page.goto('/watchlist');
  await getButton(page, account.signIn).click();
  await submitSignIn(page, text, { ...user, password: 'wrong-password' });
  await expect(page.getByText(account.errors.invalidCredentials)).toBeVisible();

  await getButton(page, account.forgotPassword).click();
  await getButton(page, account.modes.resetPassword.submit).click();
  await expect(page.getByText(`If ${user.email} has an account`)).toBeVisible();
});

test('an account is created only for an unused email', async ({
  page,
  backend,
  text,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const { account } = text;
  const user = await backend.createUser();
  await page.goto('/watchlist');
  await getButton(page, account.signIn).click();
  await getButton(page, account.switchToCreate).click();
  await submitSignIn(page, text, user);
  await expect(page.getByText(account.errors.emailInUse)).toBeVisible();

  await submitSignIn(page, text, { ...user, email: `${randomUUID()}@example.com` });
  await expect(page.getByText(text.watchlist.empty.title)).toBeVisible();
});

test('the next account on the device gets neither the watchlist, the tier nor the receipt', async ({
  page,
  backend,
  text,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const [buyer, nextUser] = [await backend.createUser(), await backend.createUser()];
  const cards = (await backend.readHome()).cards.slice(0, 1);
  await seedWatchItems(
    backend,
    buyer.uid,
    cards.map(({ code }) => ({ code, scoreAtAdd: 70 })),
  );
  const lockedRow = page.getByRole('button', { name: `${text.watchlist.digests}, needs PRO` });
  await signIn(page, text, buyer);
  await lockedRow.click();
  await getButton(page, text.paywall.subscribe).click();
  await expect(page.getByText(text.paywall.results.purchased)).toBeVisible();

  await getButton(page, text.common.settings).click();
  await getButton(page, text.account.signOut).click();
  await page.getByRole('button', { name: text.account.signInHint }).click();
  await submitSignIn(page, text, nextUser);
  await getButton(page, text.common.back).click();

  await expect(page.getByText(text.watchlist.empty.title)).toBeVisible();
  await lockedRow.click();
  await getButton(page, text.paywall.restore).click();
  await expect(page.getByText(text.paywall.results.receiptInUse)).toBeVisible();
});

test('a 500-item watchlist paints from one query and the screener', async ({
  page,
  backend,
  network,
  text,
}) => {
  const user = await backend.createUser('pro');
  const rows = (await backend.readScreenerRows())
    .filter(({ total }) => total !== null)
    .slice(0, 500);
  await seedWatchItems(
    backend,
    user.uid,
    rows.map(({ code }) => ({ code, scoreAtAdd: 50 })),
  );
  await signIn(page, text, user);
  await expect(page.getByTestId('watch-row').first().locator('circle')).toBeVisible();

  const countRequests = (substring: string): number =>
    network.firestoreRequests.filter((request) => request.postData()?.includes(substring)).length;
  await expect(
    page.getByText(new RegExp(`^${text.watchlist.summary.count}\\s*500$`)),
  ).toBeVisible();
  expect([countRequests('"watch"'), countRequests('/screeners/')]).toEqual([1, 1]);
  expect(countRequests('/stocks/')).toBeLessThan(30);
});

test('the watchlist draws its rows again after it was emptied behind another screen', async ({
  page,
  backend,
  text,
}) => {
  const user = await backend.createUser();
  const cards = (await backend.readHome()).cards.slice(0, 5);
  await seedWatchItems(
    backend,
    user.uid,
    cards.map(({ code }) => ({ code, scoreAtAdd: 70 })),
  );
  await signIn(page, text, user);
  await page.getByTestId('watch-row').first().click();
  await runDevAction(page, 'Age watchlist 15 days');
  await getButton(page, text.common.back).click();
  await getButton(page, text.common.settings).click();
  await getButton(page, text.common.back).click();

  await runDevAction(page, 'Grant PRO');
  await expect(page.getByTestId('watch-row')).toHaveCount(cards.length);
});
