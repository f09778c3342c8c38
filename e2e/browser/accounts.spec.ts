import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button, heading, signIn, signOut, tab } from '../support/entry';
import { test } from '../support/fixtures';

const ada = { email: 'ada@example.com', password: 'plum ladder window' };

async function invite(page: Page, name: string, email: string) {
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Admin/ }).click();
  await page.getByRole('button', { name: /^Users/ }).click();
  await button(page, 'Invite').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByLabel('Work email').fill(email);
  await button(page, 'Create link').click();
  await expect(page.getByRole('img', { name: 'QR code of the link' })).toBeVisible();
  return page.getByText(/\/app\/invite\//).innerText();
}

async function join(page: Page) {
  await page.getByLabel('Choose a password').fill('another long phrase');
  await button(page, 'Join').click();
  await expect(heading(page, 'Messages')).toBeVisible();
}

test('first run over HTTPS: set up, invite a colleague, sign out and in', async ({ privateServer, page, browsers }) => {
  const server = await privateServer({ httpsHost: 'chat.northgate.test' });
  const setUpLink = await server.setUpLink();
  await page.goto(setUpLink);
  await expect(page.getByRole('radio', { name: 'Premium' })).toBeChecked();
  await expect(page.getByText(/are simulated/)).toBeVisible();
  await page.getByLabel('Organisation name').fill('Northgate Joinery');
  await button(page, 'Country: United States').click();
  await page.getByRole('searchbox').fill('portug');
  await button(page, 'Portugal').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Your name').fill('Ada Okafor');
  await page.getByLabel('Work email').fill(ada.email);
  await page.getByLabel('Choose a password').fill('short');
  await button(page, 'Create organisation').click();
  await expect(page.getByRole('alert')).toHaveText('Use at least 10 characters.');
  await expect(button(page, 'Country: Portugal')).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Choose a password').fill(ada.password);
  await button(page, 'Create organisation').click();
  await expect(page).toHaveURL(`${server.url}/app/messages`);

  const link = await invite(page, 'Ben Reyes', 'ben@example.com');
  expect(link).toContain(server.url);
  await expect(page.getByText(/works only on/)).toBeHidden();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await page.goto(`${server.url}/app/admin/users`);
  const benRow = page.getByRole('button', { name: /Ben Reyes/ });
  await expect(benRow).toContainText('Invited');

  const ben = await browsers.open({});
  await ben.page.goto(link);
  await expect(heading(ben.page, 'Join Northgate Joinery')).toBeVisible();
  await expectAccessible(ben.page);
  await join(ben.page);
  await expect(benRow).not.toContainText('Invited');
  for (const used of [link, setUpLink]) {
    await ben.page.goto(used);
    await expect(heading(ben.page, 'This link no longer works')).toBeVisible();
  }

  await page.goto(server.url);
  await signOut(page);
  await page.reload();
  await expect(page.getByLabel('Work email')).toBeVisible();
  await expectAccessible(page);
  await signIn(page, { ...ada, password: 'not her password' });
  await expect(page.getByText('That email and password do not match.')).toBeVisible();
  await page.getByLabel('Password', { exact: true }).fill(ada.password);
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Messages')).toBeVisible();
});

test('a link survives sign-in, on a plain-HTTP address too @wide', async ({ page, server, colleague }) => {
  const ana = await colleague('Ana Silva');
  const office = server.url.replace('localhost', 'office.test');
  await page.goto(`${office}/app/tasks`);
  expect(await page.evaluate(() => crypto.subtle)).toBeUndefined();
  await signIn(page, ana);
  await expect(tab(page, 'Tasks')).toHaveAttribute('aria-selected', 'true');
  await expect(page).toHaveURL(`${office}/app/tasks`);
});

test('a sign-in code that this tab did not ask for is not used @wide', async ({ page }) => {
  await page.goto('/app/signed-in?code=abc&state=def');
  await expect(heading(page, 'Sign-in did not finish')).toBeVisible();
  await button(page, 'Go to sign-in').click();
  await expect(page.getByLabel('Work email')).toBeVisible();
});

test('a link on localhost says so, and opening it while signed in asks first @phone', async ({ person }) => {
  const { page, email } = await person('Ana Silva');
  const link = await invite(page, 'Ben Reyes', email.replace('ana.silva', 'ben'));
  await expect(page.getByText(/works only on/)).toBeVisible();
  await expect(page.getByText(/PUBLIC_URL/)).toBeVisible();
  await page.goto(link);
  await expect(heading(page, 'You are already signed in')).toBeVisible();
  await button(page, 'Sign out and continue').click();
  await join(page);
  await button(page, 'Settings').click();
  await expect(page.getByRole('button', { name: /Ben Reyes/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Admin/ })).toBeHidden();
});

test('a name that could not be saved stays in its form @phone', async ({ person }) => {
  const ana = await person('Ana Silva');
  const { page } = ana;
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /Edit your profile/ }).click();
  await ana.goOffline();
  await page.getByLabel('Your name', { exact: true }).fill('Ana Costa');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await ana.goOnline();
  await button(page, 'Save').click();
  await expect.poll(async () => (await ana.api(routes.getMe)).user.displayName).toBe('Ana Costa');
});

test('a reset link sets a new password, also while signed in @wide', async ({ person, server }) => {
  const { page, email } = await person('Ana Silva', { blank: true });
  const { resetUrl } = await server.cli<{ resetUrl: string }>('user', 'reset', email);
  await page.goto(resetUrl);
  await expect(page.locator('form:has([type=password]) [autocomplete=username]')).toHaveValue(email);
  await page.getByLabel('Choose a password').fill(ada.password);
  await button(page, 'Save and sign in').click();
  await expect(page).toHaveURL('/app/messages');
  await signOut(page);
  await signIn(page, { email, password: ada.password });
  await expect(heading(page, 'Messages')).toBeVisible();
});
