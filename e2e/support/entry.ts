import { expect, type Locator, type Page } from '@playwright/test';

export const tab = (page: Page, name: string) => page.getByRole('navigation').getByRole('tab', { name });
export const button = (area: Page | Locator, name: string | RegExp) => area.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });

/** From the sign-in screen, through the server's password page. */
export async function signIn(page: Page, { email, password }: { email: string; password: string }) {
  await page.getByLabel('Work email').fill(email);
  await button(page, 'Continue').click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, 'Sign in').click();
}

export async function signOut(page: Page) {
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page).toHaveURL(/\/app\/sign-in$/);
}
