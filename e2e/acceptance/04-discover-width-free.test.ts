import { expect, test } from '../support/fixtures';
import { dragScoreThumb, getStockRows } from '../support/scoreRange';

test('4. Discover width, free: a drag to 50–60 stops at 20 points wide, with a toast', async ({
  page,
  network,
}) => {
  await page.goto('/discover');
  await expect(getStockRows(page).first()).toBeVisible();
  const requestCount = network.firestoreRequests.length;

  await dragScoreThumb(page, 'minimum', 50);
  await dragScoreThumb(page, 'maximum', 60);

  await expect(page.getByText('50 – 70')).toBeVisible();
  const toast = page.getByRole('alert').filter({ hasText: 'under 20 points' });
  await expect(toast.getByRole('button', { name: 'See PRO' })).toBeVisible();
  expect(network.firestoreRequests).toHaveLength(requestCount);
});
