import type { Page } from '@playwright/test';
import { addSchemaVersion } from '@yukgak/domain/documents/stored';
import { DIGEST_ALERT_CODE, type InboxNotification } from '@yukgak/domain/documents/users';
import { buildWeeklyDigests } from '@yukgak/functions/digests/buildWeeklyDigests';
import { findLatestPublishedWeek } from '@yukgak/functions/digests/publishedWeek';
import type { Backend } from '../../support/backend';
import { getButton } from '../../support/controls';
import { expect, FAILED_REQUEST_ERROR } from '../../support/fixtures';
import { test } from '../../support/sceneFixtures';
import { signIn, submitSignIn } from '../../support/signIn';
import { seedAlerts, seedWatchItems } from '../../support/userData';

const AGE_DAY_COUNTS = [1, 3, 8, 12, 20];
const CHANGES_SINCE_ADDED = [-1, 0, 6, 13, 4];

async function seedUserData(backend: Backend, uid: string): Promise<void> {
  const cards = (await backend.readHome()).cards.slice(0, AGE_DAY_COUNTS.length);
  await seedWatchItems(
    backend,
    uid,
    cards.map(({ code, total }, index) => ({
      code,
      scoreAtAdd: total - (CHANGES_SINCE_ADDED[index] ?? 0),
      ageDayCount: AGE_DAY_COUNTS[index],
    })),
  );
  await seedAlerts(backend, uid, [DIGEST_ALERT_CODE, ...cards.slice(0, 3).map(({ code }) => code)]);
}

async function seedInbox(backend: Backend, uid: string): Promise<void> {
  const { firestore } = backend;
  const { clockOffset } = await backend.callAction('getSession', null);
  const clock = (): number => Date.now() + clockOffset;
  await buildWeeklyDigests(
    { firestore, pushSender: null, clock },
    (await findLatestPublishedWeek(firestore)) ?? '',
  );

  const { date, movers } = await backend.readHome();
  const notification: InboxNotification = {
    kind: 'scoreChange',
    region: 'KR',
    date,
    createdAt: new Date(clock()).toISOString(),
    ...{ title: '', titleKo: '', body: '', bodyKo: '' },
    changes: movers
      .slice(0, 3)
      .map((mover) => ({ ...mover, part: 'consensus', cause: 'estimateChange' })),
  };
  await firestore.doc(`users/${uid}/notifications/KR_${date}`).set(addSchemaVersion(notification));
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, distance);
}

test('a guest signs in as a free user', async ({
  page,
  backend,
  text,
  captureScene,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const { account, watchlist, paywall, common } = text;
  const user = await backend.createUser();
  await seedUserData(backend, user.uid);
  await page.goto('/watchlist');
  await expect(page.getByText(watchlist.guest.title)).toBeVisible();
  await captureScene('watchlist-guest');
  await getButton(page, text.alerts.inbox.title).click();
  await captureScene('inbox-guest');
  await getButton(page, common.back).click();

  await getButton(page, account.signIn).click();
  await captureScene('sign-in');
  await submitSignIn(page, text, { ...user, password: 'wrong-password' });
  await expect(page.getByText(account.errors.invalidCredentials)).toBeVisible();
  await captureScene('sign-in-refused');
  await getButton(page, account.switchToCreate).click();
  await submitSignIn(page, text, { email: 'name@example', password: 'short' });
  await captureScene('create-account-invalid');
  await getButton(page, account.switchToSignIn).click();

  await submitSignIn(page, text, user);
  await expect(page.getByTestId('watch-row').first()).toBeVisible();
  await captureScene('watchlist');
  await getButton(page, watchlist.edit).click();
  await captureScene('watchlist-editing');

  await page.getByRole('button', { name: watchlist.timeline.title }).click();
  await expect(getButton(page, paywall.subscribe)).toBeEnabled();
  await captureScene('paywall');
  await getButton(page, paywall.legal.terms.title).click();
  await captureScene('paywall-terms');
  await getButton(page, common.close).click();
  await expect(page.getByText(paywall.legal.terms.sections.service.body)).toBeHidden();
  await getButton(page, common.close).click();

  await getButton(page, text.alerts.inbox.title).click();
  await expect(page.getByText(text.alerts.inbox.empty.title)).toBeVisible();
  await captureScene('inbox-empty');

  await page.goto(`/report/${(await backend.readHome()).date}`);
  await expect(page.getByText(paywall.gateTitle)).toBeVisible();
  await captureScene('report-locked');
});

test('a subscriber', async ({ page, backend, text, captureScene }) => {
  const { account, alerts, watchlist, paywall, common } = text;
  const user = await backend.createUser();
  await seedUserData(backend, user.uid);
  await backend.callAction('grantPro', { uid: user.uid });
  await seedInbox(backend, user.uid);
  await signIn(page, text, user);
  await expect(page.getByTestId('watch-row').first()).toBeVisible();
  await captureScene('watchlist-pro');

  await getButton(page, watchlist.timeline.title).click();
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
  await captureScene('timeline');
  await getButton(page, common.back).click();

  await getButton(page, watchlist.digests).click();
  await expect(page.getByTestId('digest-card')).toBeVisible();
  await captureScene('digests');
  await page.getByTestId('digest-card').click();
  await expect(page.getByRole('link').first()).toBeVisible();
  await captureScene('report');
  await scrollDown(page, 1800);
  await captureScene('report-scrolled');
  await getButton(page, common.back).click();
  await getButton(page, common.back).click();

  await page.getByRole('button', { name: alerts.inbox.title }).click();
  await expect(page.getByTestId('stock-row').first()).toBeVisible();
  await captureScene('inbox');
  await getButton(page, alerts.title).click();
  await expect(page.getByRole('switch')).toHaveCount(4);
  await captureScene('alert-settings');
  await page
    .getByRole('button', { name: new RegExp(alerts.editThreshold.replace('{{name}}', '.+')) })
    .first()
    .click();
  await captureScene('alert-sheet');

  await page.goto('/pro');
  await expect(page.getByText(paywall.activeTitle)).toBeVisible();
  await captureScene('subscription');
  await getButton(page, common.close).click();
  await getButton(page, common.settings).click();
  await captureScene('settings-signed-in');
  await getButton(page, account.deletion.title).click();
  await captureScene('delete-account');
});

test('a new user without data, permission or a connection', async ({
  page,
  backend,
  text,
  captureScene,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(FAILED_REQUEST_ERROR);
  const { account, alerts, watchlist, common } = text;
  const user = await backend.createUser();
  await page.goto('/watchlist');
  await getButton(page, account.signIn).click();
  const firestoreUrl = `**:${backend.ports.firestore}/**`;
  await page.route(firestoreUrl, (route) => route.abort());
  await submitSignIn(page, text, user);
  await expect(page.getByText(watchlist.errorTitle)).toBeVisible();
  await captureScene('watchlist-error');
  await page.unroute(firestoreUrl);
  await getButton(page, common.retry).click();
  await expect(page.getByText(watchlist.empty.title)).toBeVisible();
  await captureScene('watchlist-empty');

  await page.getByTestId('dev-bar').click();
  await page.getByRole('switch', { name: 'Deny push permission' }).click();
  await page.getByRole('switch', { name: 'Offline' }).click();
  await captureScene('dev-panel');
  await getButton(page, common.close).click();
  await page.getByRole('button', { name: watchlist.digests }).click();
  await page.getByText(text.paywall.offline).scrollIntoViewIfNeeded();
  await captureScene('paywall-offline');
  await getButton(page, common.close).click();
  await getButton(page, common.settings).click();
  await page.getByRole('button', { name: alerts.title }).click();
  await expect(page.getByText(alerts.permissionDenied).last()).toBeVisible();
  await captureScene('alert-settings-denied-offline');
});
