import type { InboxNotification } from '@yukgak/domain/documents/users';
import type { Backend } from '../support/backend';
import { getButton, runDevAction } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';
import { listUserDocumentIds, seedAlerts } from '../support/userData';

/** Every browser has the same push token, so the messages of earlier tests' users would arrive too. */
async function clearPushTokens({ firestore }: Backend): Promise<void> {
  const { docs } = await firestore.collectionGroup('alerts').get();
  await Promise.all(docs.map(({ ref }) => ref.update({ pushToken: null })));
}

test('a score change reaches the device and the inbox, and opens its stock', async ({
  page,
  backend,
  text,
}) => {
  await clearPushTokens(backend);
  const user = await backend.createUser();
  const [firstCode = '', ...otherCodes] = (await backend.readHome()).cards
    .slice(0, 40)
    .map(({ code }) => code);
  // Tomorrow's movers are unknown, so enough alerts are set for some to fire.
  await seedAlerts(backend, user.uid, otherCodes, 1);
  await signIn(page, text, user);
  await page.goto(`/stock/${firstCode}`);
  await getButton(page, text.alerts.set).click();
  await getButton(page, text.alerts.save).click();
  await expect(getButton(page, text.alerts.edit)).toBeVisible();
  expect(await listUserDocumentIds(backend, user.uid, 'alerts')).toContain(firstCode);
  await getButton(page, text.common.back).click();

  await runDevAction(page, 'Publish the next day');
  await getButton(page, 'Open').click();

  const { date } = await backend.readHome();
  const notification = await backend.readDocument<InboxNotification>(
    `users/${user.uid}/notifications/KR_${date}`,
  );
  const [change] = notification.kind === 'scoreChange' ? notification.changes : [];
  const row = page
    .getByRole('button', { name: `${change?.name}, score ${change?.total}` })
    .filter({ hasText: text.stock.causes[change?.cause ?? 'peerChange'] });
  await row.click();
  await expect(page).toHaveURL(({ pathname }) => pathname === `/stock/${change?.code}`);
});
