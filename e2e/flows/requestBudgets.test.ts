import { countDocumentReads, openDiscover, openHome, readStockPage } from '../support/browsing';
import { expect, test } from '../support/fixtures';

test("a guest's Home costs one document read", async ({ page, network }) => {
  await openHome(page);
  expect(await countDocumentReads(network.firestoreRequests)).toBe(1);
});

test("a guest's stock page costs at most four requests", async ({ page, network }) => {
  await openHome(page);
  const homeRequestCount = network.firestoreRequests.length;
  await readStockPage(page, 0);
  expect(network.firestoreRequests.length - homeRequestCount).toBeLessThanOrEqual(4);
});

test('Home, three stocks and Discover cost at most 60 document reads', async ({
  page,
  network,
}) => {
  await openHome(page);
  for (const cardIndex of [0, 1, 2]) await readStockPage(page, cardIndex);
  await openDiscover(page);
  expect(await countDocumentReads(network.firestoreRequests)).toBeLessThanOrEqual(60);
});

test('a relaunch shows the cached cards while every request is stalled', async ({
  page,
  network,
}) => {
  await openHome(page);
  await page.waitForFunction(() =>
    Object.values(localStorage).some((value) => value.includes('shortSummary')),
  );
  await network.setState('stalled');
  await page.reload();
  await expect(page.getByTestId('score-card').first()).toBeVisible({ timeout: 8_000 });
});

test('Discover mounts no more rows after scrolling than a few screens hold', async ({ page }) => {
  await openHome(page);
  await openDiscover(page);
  for (let scrollIndex = 0; scrollIndex < 5; scrollIndex++) {
    await page
      .getByTestId('stock-row')
      .last()
      .evaluate((row) => row.scrollIntoView());
  }
  expect(await page.getByTestId('stock-row').count()).toBeLessThanOrEqual(40);
});
