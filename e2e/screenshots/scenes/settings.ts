import { test } from '../../support/sceneFixtures';

test('Settings and its pages', async ({ page, text, captureScene }) => {
  const pressButton = (name: string): Promise<void> => page.getByRole('button', { name }).click();
  await page.goto('/settings');
  await page.getByText(text.settings.display, { exact: true }).waitFor();
  await captureScene('settings');

  await page.getByText(text.settings.version, { exact: true }).scrollIntoViewIfNeeded();
  await captureScene('settings-about');

  await pressButton(text.methodology.title);
  await captureScene('methodology');
  await pressButton(`${text.stock.parts.priceAppeal},`);
  await page.getByText(text.methodology.stepsTitle).scrollIntoViewIfNeeded();
  await captureScene('methodology-metrics');
  await pressButton(text.common.back);

  await pressButton(text.settings.dataSources.title);
  await captureScene('data-sources');
  await pressButton(text.common.back);

  await pressButton(text.settings.disclaimer.title);
  await captureScene('disclaimer');
  await pressButton(text.common.back);

  await pressButton(text.settings.licenses.title);
  await captureScene('licenses');
  await pressButton('@expo-google-fonts/jetbrains-mono');
  await captureScene('license-text');
});
