import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button, heading, signIn, signOut, tab } from '../support/entry';
import { test } from '../support/fixtures';

async function expectLook(page: Page, look: 'light' | 'dark') {
  const [ground, text] = look === 'dark' ? ['36, 36, 36', '229, 229, 229'] : ['255, 255, 255', '10, 10, 10'];
  await expect(page.locator('html')).toHaveCSS('background-color', `rgb(${ground})`);
  await expect(page.getByRole('heading').first()).toHaveCSS('color', `rgb(${text})`);
}

test('a new organisation starts empty on every tab, each with its own address', async ({
  page,
  colleague,
  isMobile,
}) => {
  await page.goto('/');
  await signIn(page, await colleague('Ana Silva'));
  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  await expectAccessible(page);
  const tabs = [
    ['Calls', 'calls', 'No calls yet.Search for a colleague or contact, or dial a number.'],
    ['Meetings', 'meetings', 'No upcoming meetings.Start one now, or schedule one.'],
    ['Texts/Fax', 'texts', 'No texts yet.'],
    ['Tasks', 'tasks', 'No tasks yet.'],
  ] as const;
  for (const [name, path, empty] of tabs) {
    await tab(page, name).click();
    await expect(page.getByText(empty)).toBeVisible();
    await expect(page).toHaveURL(`/app/${path}`);
    await expect(page).toHaveTitle(`${name} · Business Phone Chat`);
  }
  await expectAccessible(page);
  await page.goBack();
  await expect(heading(page, 'Texts/Fax')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Tasks')).toBeVisible();

  await page.goto('/app/admin/users/invite');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/settings');
  if (isMobile) {
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/app/messages');
  }
  await page.goto('/app/no/such/page');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await button(page, 'Go to Messages').click();
  await expect(page).toHaveURL('/app/messages');
});

test('the theme follows the system, and a choice applies at once and lasts', async ({ person }) => {
  const ana = await person('Ana Silva', { browser: { colorScheme: 'dark' } });
  const { page } = ana;
  await button(page, 'Settings').click();
  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expectLook(page, 'dark');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'light' });
  await expectLook(page, 'light');
  await page.emulateMedia({ colorScheme: 'dark' });

  await ana.goOffline();
  await page.getByRole('radio', { name: 'Light' }).press('Space');
  await expectLook(page, 'light');
  await expect(page.getByText('Offline').filter({ visible: true })).toBeVisible();
  await expectAccessible(page);
  await ana.goOnline();
  await expect.poll(async () => (await ana.api(routes.getMe)).user.theme).toBe('light');

  await page.goto('/app/');
  await signOut(page);
  await page.reload();
  await expectLook(page, 'light');
});

test('Back retraces conversations, of which only one is mounted', async ({ person, isMobile }) => {
  const { page, api } = await person('Ana Silva', { blank: true });
  const room = (name: string) => api(routes.createConversation, { body: { kind: 'room', name, memberIds: [] } });
  const [dispatch, workshop] = [await room('Dispatch'), await room('Workshop')];
  await page.goto(`/app/messages/${dispatch.id}`);
  await expect(heading(page, 'Dispatch')).toBeVisible();
  await expect(tab(page, 'Calls')).toBeVisible({ visible: !isMobile });
  if (isMobile) await button(page, 'Back').click();
  await page.getByText('Workshop', { exact: true }).click();
  await expect(page).toHaveURL(`/app/messages/${workshop.id}`);
  await expect(page.locator('textarea')).toHaveCount(1);
  await page.goBack();
  await expect(page).toHaveURL(isMobile ? '/app/messages' : `/app/messages/${dispatch.id}`);
  await expect(heading(page, isMobile ? 'Messages' : 'Dispatch')).toBeVisible();
});

test('signing out with an unsent message asks first @wide', async ({ person }) => {
  const ana = await person('Ana Silva', { blank: true });
  const { page } = ana;
  const room = await ana.api(routes.createConversation, { body: { kind: 'room', name: 'Dispatch', memberIds: [] } });
  await page.goto(`/app/messages/${room.id}`);
  await expect(heading(page, 'Dispatch')).toBeVisible();
  await ana.goOffline();
  await page.locator('textarea').fill('Van two is late');
  await page.keyboard.press('Enter');
  await expect(page.locator('textarea')).toHaveValue('');
  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('has not reached the server');
  await expectAccessible(page);
  await button(page, 'Cancel').click();
  await ana.goOnline();
  await tab(page, 'Messages').click();
  await expect(page).toHaveURL(`/app/messages/${room.id}`);
  const sent = () => ana.api(routes.listMessages, { params: { id: room.id }, query: {} });
  await expect.poll(async () => (await sent()).items.at(-1)?.body).toBe('Van two is late');
});
