import type { Locator, Page } from '@playwright/test';
import { expect, test } from '../support/fixtures';

const RED = 'rgb(255, 112, 137)';
const GREEN = 'rgb(43, 211, 155)';

function getGains(page: Page): Locator {
  return page.getByText(/^▲\d/).filter({ visible: true });
}

async function expectGainColor(page: Page, color: string): Promise<void> {
  await expect(getGains(page).first()).toBeVisible();
  const colors = await getGains(page).evaluateAll((elements) =>
    elements.map((element) => getComputedStyle(element).color),
  );
  expect(new Set(colors)).toEqual(new Set([color]));
}

test('10. Colour mode: Western shows gains in green on Home, Stock Detail and Market', async ({
  page,
  backend,
  text,
}) => {
  const rows = await backend.readScreenerRows();
  const gainer = rows.find(({ delta }) => delta !== null && delta > 0);
  await page.goto('/');
  await expectGainColor(page, RED);

  await page.getByRole('button', { name: text.common.settings }).click();
  await page.getByRole('radio', { name: text.settings.colorMode.west }).click();
  await page.getByRole('button', { name: text.common.back }).click();
  await expectGainColor(page, GREEN);

  await page.goto(`/stock/${gainer?.code}`);
  await expectGainColor(page, GREEN);

  await page.goto('/market');
  await expectGainColor(page, GREEN);
});
