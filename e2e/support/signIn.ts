import { expect, type Page } from '@playwright/test';
import type { enResources } from '@yukgak/mobile/src/i18n/enResources';
import type { TestUser } from './backend';

type Text = Pick<typeof enResources, 'account'>;
type Credentials = Pick<TestUser, 'email' | 'password'>;

/** Fills and submits the open sign-in sheet. */
export async function submitSignIn(
  page: Page,
  { account }: Text,
  { email, password }: Credentials,
): Promise<void> {
  await page.getByLabel(account.email, { exact: true }).fill(email);
  const passwordField = page.getByLabel(account.password, { exact: true });
  await passwordField.fill(password);
  await passwordField.press('Enter');
}

/** Signs in on the Watchlist tab and waits until the user's tier is known. The session survives `page.goto`. */
export async function signIn(page: Page, text: Text, credentials: Credentials): Promise<void> {
  await page.goto('/watchlist');
  await page.getByRole('button', { name: text.account.signIn, exact: true }).click();
  const entitlementResponse = page.waitForResponse(
    (response) => response.request().postData()?.includes('/entitlements/') ?? false,
  );
  await submitSignIn(page, text, credentials);
  await entitlementResponse;
  await expect(page.getByLabel(text.account.password, { exact: true })).toBeHidden();
}
