import { getPartMetricIds } from '@yukgak/domain/metrics';
import { PART_IDS } from '@yukgak/domain/parts';
import { expect, test } from '../support/fixtures';

const EXPECTED_WEIGHTS = [20, 15, 20, 15, 15, 15];

test('8. Score breakdown: six parts expand, and the weighted formula reproduces the total', async ({
  page,
  backend,
  text,
}) => {
  const [card] = (await backend.readHome()).cards;
  if (!card) throw new Error('homeSnapshots/KR has no cards.');
  await page.goto(`/stock/${card.code}`);

  const bars = page.getByTestId('part-bar');
  await expect(bars).toHaveCount(6);
  let weightedSum = 0;
  for (const [index, partId] of PART_IDS.entries()) {
    const bar = bars.nth(index);
    await bar.click();
    await expect(bar).toContainText(text.stock.parts[partId]);
    for (const metricId of getPartMetricIds(partId)) {
      await expect(
        page.getByText(text.stock.metrics[metricId], { exact: true }).first(),
      ).toBeVisible();
    }

    const [, weight, points, value] =
      /×(\d+)% = (\d+\.\d\d)\s+(\d+)/.exec(await bar.innerText()) ?? [];
    const hundredths = Number(weight) * Number(value);
    expect(Number(weight)).toBe(EXPECTED_WEIGHTS[index]);
    expect(Math.round(100 * Number(points))).toBe(hundredths);
    weightedSum += hundredths;
  }

  const total = Math.round(weightedSum / 100);
  expect(total).toBe(card.total);
  await expect(page.getByTestId('detail-total')).toHaveText(String(total));
  await expect(
    page.getByLabel(`Total ${(weightedSum / 100).toFixed(2)}, rounded to ${total}`),
  ).toBeVisible();
});
