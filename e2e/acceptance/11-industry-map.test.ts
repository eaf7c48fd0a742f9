import type { Industry } from '@yukgak/domain/documents/market';
import { INDUSTRY_IDS } from '@yukgak/domain/markets';
import { expect, test } from '../support/fixtures';

test('11. Industry map: a summary opens first, then 15 tiles with their 4-week change', async ({
  page,
  backend,
}) => {
  const tiles = page.getByTestId('industry-tile');
  await page.goto('/market');

  await page.getByRole('button', { name: /^Industry map/ }).click();
  await expect(page.getByText(/of 15 industries rose over 4 weeks/)).toBeVisible();
  await expect(tiles).toHaveCount(0);
  await page.getByRole('button', { name: 'Open full' }).click();

  await expect(tiles).toHaveCount(15);
  for (const industryId of INDUSTRY_IDS) {
    const { name, change4w } = await backend.readDocument<Industry>(`industries/${industryId}`);
    expect(change4w, `change4w of ${industryId}`).not.toBeNull();
    await expect(tiles.filter({ hasText: name })).toContainText(Math.abs(change4w ?? 0).toFixed(1));
  }
});
