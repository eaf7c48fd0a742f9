import type { Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/signIn';

const DIRECTIONS = ['up', 'down'];

/** Tall enough to mount both PRO lists. */
test.use({ viewport: { width: 390, height: 3000 } });

async function openRevisions(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Market' }).click();
  await page.getByRole('button', { name: /^Estimate revisions/ }).click();
}

test('6. Revision lists by tier: a free user sees exactly 5 up and 5 down', async ({
  page,
  backend,
  text,
}) => {
  await signIn(page, text, await backend.createUser('free'));
  await openRevisions(page);

  for (const direction of DIRECTIONS) {
    await expect(page.getByTestId(`revision-${direction}`)).toHaveCount(5);
  }
});

test('6. Revision lists by tier: PRO sees up to 20 of each', async ({ page, backend, text }) => {
  const { date } = await backend.readHome();
  const { docs } = await backend.firestore.collection('revisions').where('date', '==', date).get();
  await signIn(page, text, await backend.createUser('pro'));
  await openRevisions(page);

  for (const direction of DIRECTIONS) {
    const listedCount = docs.filter(
      (revision) => revision.get('direction') === direction && revision.get('listRank') !== null,
    ).length;
    expect(listedCount).toBeGreaterThan(5);
    expect(listedCount).toBeLessThanOrEqual(20);
    await expect(page.getByTestId(`revision-${direction}`)).toHaveCount(listedCount);
  }
});
