import { expect, test } from '../support/fixtures';
import { dragScoreThumb, getStockRows } from '../support/scoreRange';
import { signIn } from '../support/signIn';

/** Tall enough to mount every match. */
test.use({ viewport: { width: 390, height: 4000 } });

test('5. Discover width, PRO: 70–75 lists exactly the stocks with totals 70–75', async ({
  page,
  backend,
  text,
}) => {
  const expectedStocks = (await backend.readScreenerRows())
    .filter(({ rank, total }) => rank !== null && total !== null && total >= 70 && total <= 75)
    .map(({ name, total }) => `${name}, score ${total}`);
  expect(expectedStocks).not.toHaveLength(0);
  await signIn(page, text, await backend.createUser('pro'));
  await page.getByRole('tab', { name: 'Discover' }).click();

  await dragScoreThumb(page, 'minimum', 70);
  await dragScoreThumb(page, 'maximum', 75);

  await expect(page.getByText('70 – 75')).toBeVisible();
  await expect(getStockRows(page)).toHaveCount(expectedStocks.length);
  const listedStocks = await getStockRows(page).evaluateAll((rows) =>
    rows.map((row) => row.ariaLabel?.match(/^.*?, score \d+/)?.[0]),
  );
  expect(listedStocks.sort()).toEqual(expectedStocks.sort());
});
