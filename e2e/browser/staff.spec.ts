import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

const dialog = (page: Page, name: string) => page.getByRole('dialog', { name });

test('an administrator imports people, gives a number, and hands it on when its owner leaves @wide', async ({
  person,
  server,
}) => {
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor');
  const { page } = ana;
  const chat = await ben.api(routes.createConversation, { body: { kind: 'direct', memberIds: [ana.id] } });
  await ben.api(routes.postMessage, { params: chat, body: { body: 'The keys are in the drawer' } });

  await page.goto(`${server.url}/app/admin/users`);
  await button(page, 'Import').click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  const csv = `Name;E-mail;Phone\nZoë Hart;zoe.${ana.id}@example.com;\nAl Roy;al.${ana.id}@example.com;1.20256E+10`;
  await (await chooser).setFiles({ name: 'staff.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await expect(page.getByText(/turned the number into 1.20256E/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Invite 1 person').click();
  await button(page, 'Done').click();
  await button(page, 'Leave').click();
  await expect(button(page, /Zoë Hart/)).toContainText('Invited');
  await expectAccessible(page);

  await page.getByRole('searchbox', { name: /^Name, email or number/ }).fill('okafor');
  await button(page, /Ben Okafor/).click();
  await button(page, /^Business number/).click();
  await page.getByLabel('Phone number').fill('555');
  await button(page, 'Save').click();
  await expect(page.getByText(/is not a full phone number/)).toBeVisible();
  // Numbers are unique on the server, which other tests share.
  const line = String(parseInt(ben.id.slice(-6), 16) % 10_000).padStart(4, '0');
  await page.getByLabel('Phone number').fill(`+1 (303) 555-${line}`);
  await button(page, 'Save').click();
  await expect(button(page, /^Business number/)).toContainText(`+1 303 555 ${line}`);

  await button(page, /^Deactivate/).click();
  await button(page, /^Who takes over/).click();
  await dialog(page, 'Who takes over').getByText('Zoë Hart').click();
  await expect(page.getByText(`Zoë Hart gets +1 303 555 ${line}.`)).toBeVisible();
  await button(page, 'Deactivate').click();
  await expect(button(page, /^Reactivate/)).toBeVisible();
  await expect(ben.page.getByLabel('Work email')).toBeVisible();

  await page.goto(`${server.url}/app/admin/numbers`);
  await expect(button(page, /Zoë Hart/)).toContainText(line);
  await expect(button(page, /Ben Okafor/)).toBeHidden();

  await page.goto(`${server.url}/app/messages/${chat.id}`);
  await expect(page.getByText('Ben Okafor’s account is deactivated, so this chat can only be read.')).toBeVisible();
  await expect(page.getByText('The keys are in the drawer').last()).toBeVisible();
  await expect.poll(async () => (await ana.api(routes.getConversation, { params: chat })).unreadCount).toBe(0);
});

test('an invitation and single sign-on ask before what was typed is lost', async ({ person }) => {
  const { page } = await person('Ana Silva');
  const forms = [
    { from: '/app/admin/users', opener: 'Invite', label: 'Name', typed: 'Zoë Hart' },
    { from: '/app/admin', opener: /Single sign-on/, label: 'Client ID', typed: 'chat' },
  ];
  for (const { from, opener, label, typed } of forms) {
    await page.goto(from);
    await button(page, opener).click();
    const field = page.getByRole('textbox', { name: label, exact: true });
    await field.fill(typed);
    await page.keyboard.press('Escape');
    await button(page.getByRole('dialog'), 'Cancel').click();
    await expect(field).toBeFocused();
    await expect(field).toHaveValue(typed);
    await page.keyboard.press('Escape');
    await button(page.getByRole('dialog'), 'Discard').click();
    await expect(field).toBeHidden();
    await expect(button(page, opener)).toBeVisible();
  }
});
