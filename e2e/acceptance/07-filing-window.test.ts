import { addDays, getKoreanDate } from '@yukgak/domain/dates';
import { FILING_TYPES, type Filing } from '@yukgak/domain/documents/feeds';
import { formatDate } from '@yukgak/domain/format';
import { TIER_LIMITS } from '@yukgak/domain/limits';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

/** One type keeps the list short enough to scroll to its end. */
const TYPE = FILING_TYPES.contract;

test('7. Filing window: a free user sees no row older than 7 days, and a row opens the original', async ({
  page,
  backend,
  text,
}) => {
  const { clockOffset } = await backend.callAction('getSession', null);
  const startDate = addDays(
    getKoreanDate(Date.now() + clockOffset),
    -TIER_LIMITS.free.filingDayCount,
  );
  const snapshot = await backend.firestore
    .collection('filings')
    .where('region', '==', 'KR')
    .where('isInPool', '==', true)
    .where('type', '==', TYPE)
    .orderBy('date', 'desc')
    .orderBy('receiptNo', 'desc')
    .get();
  const filings = snapshot.docs.map((document) => document.data() as Filing);
  const oldestInWindow = filings.findLast((filing) => filing.date >= startDate);
  if (!oldestInWindow) throw new Error(`No filing of type ${TYPE} is dated ${startDate} or later.`);
  expect(
    filings.some((filing) => filing.date < startDate),
    'older filings exist',
  ).toBe(true);

  await signIn(page, text, await backend.createUser('free'));
  await page.goto('/filings');
  await page.getByRole('button', { name: text.stock.filingTypes[TYPE], exact: true }).click();

  const list = page.getByTestId('filing-list');
  const lockedRow = page.getByRole('button', { name: /^Filings older than 7 days/ });
  await expect(async () => {
    await list.hover();
    await page.mouse.wheel(0, 10_000);
    await expect(lockedRow).toBeInViewport({ timeout: 500 });
  }).toPass();

  // Rows are recycled, so the last one is found by position and not by DOM order.
  const lastRow = page
    .locator('[data-testid="filing-row"]:above([aria-label^="Filings older"])')
    .first();
  await expect(lastRow).toHaveAccessibleName(
    new RegExp(`${formatDate(oldestInWindow.date, 'en', 'long')}$`),
  );
  await lastRow.click();
  await expect(page.getByTestId('document-viewer')).toContainText(oldestInWindow.url);
});
