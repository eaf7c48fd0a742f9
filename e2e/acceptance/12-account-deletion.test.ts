import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { listUserDocumentIds, seedAlerts, seedWatchItems } from '../support/userData';

test('12. Account deletion: the watchlist and alerts are gone from the database and the device', async ({
  page,
  backend,
  text,
}) => {
  const user = await backend.createUser();
  const codes = (await backend.readHome()).cards.slice(0, 3).map(({ code }) => code);
  await seedWatchItems(
    backend,
    user.uid,
    codes.map((code) => ({ code, scoreAtAdd: 70 })),
  );
  await seedAlerts(backend, user.uid, codes);
  await signIn(page, text, user);
  await expect(page.getByTestId('watch-row')).toHaveCount(3);

  const { deletion } = text.account;
  await getButton(page, text.common.settings).click();
  await getButton(page, deletion.title).click();
  await page.getByLabel(deletion.passwordLabel).fill(user.password);
  await getButton(page, deletion.confirm).click();
  await expect(page.getByText(deletion.done)).toBeVisible();

  expect(await listUserDocumentIds(backend, user.uid, 'watch')).toEqual([]);
  expect(await listUserDocumentIds(backend, user.uid, 'alerts')).toEqual([]);
  await expect(backend.auth.getUser(user.uid)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.uid);
});
