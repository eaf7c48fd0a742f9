import type { Locator, Page } from '@playwright/test';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Opens the dev panel and runs one of its actions, which closes the panel when it succeeds. */
export async function runDevAction(page: Page, name: string): Promise<void> {
  await page.getByTestId('dev-bar').click();
  await getButton(page, name).click();
  await page.getByText('Dev panel').waitFor({ state: 'detached', timeout: 90_000 });
}
