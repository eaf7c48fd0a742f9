import type { Locator, Page } from '@playwright/test';

/** For a label that goes on to a count or a summary. `prefix` is a regular expression source. */
export function getButtonByPrefix(page: Page, prefix: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${prefix}`) });
}
