import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { MailServer } from '../../scripts/testing/mailServer';
import { expectAccessible } from '../support/accessibility';
import { button, heading, signIn } from '../support/entry';
import { test } from '../support/fixtures';

const newPassword = 'plum ladder window';

test('a forgotten password is reset by mail @phone', async ({ privateServer, newTeam, page }) => {
  const smtp = await MailServer.start();
  try {
    const server = await privateServer({ settings: smtp.settings });
    const { email } = await newTeam(server).colleague('Ana Silva');
    await page.goto(server.url);
    await page.getByLabel('Work email').fill(email);
    await button(page, 'Continue').click();
    await page.getByRole('link', { name: 'Forgot password' }).click();
    await button(page, 'Send me a link').click();
    await expect(heading(page, 'Check your email')).toBeVisible();
    await expectAccessible(page);

    const link = () => smtp.mails.find(({ subject }) => subject?.includes('new password'))?.link;
    await expect.poll(link).toBeTruthy();
    await page.goto(link()!);
    await page.getByLabel('Choose a password').fill(newPassword);
    await button(page, 'Save and sign in').click();
    await expect(heading(page, 'Messages')).toBeVisible();
  } finally {
    await smtp.stop();
  }
});

test('my photo and title show to a colleague at once @wide', async ({ person }) => {
  const ana = await person('Ana Silva');
  const ben = await person('Ben Okafor');
  const room = await ana.api(routes.createConversation, { body: { kind: 'room', name: 'Vans', memberIds: [ben.id] } });
  await ana.api(routes.postMessage, { params: room, body: { body: 'Hello' } });
  await ben.page.goto(`/app/messages/${room.id}`);
  const sender = button(ben.page, 'Ana Silva');

  const { page } = ana;
  await page.goto('/app/settings/profile');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add a photo').click()]);
  const picture = sharp({ create: { width: 600, height: 400, channels: 3, background: 'teal' } });
  await chooser.setFiles({ name: 'me.jpg', mimeType: 'image/jpeg', buffer: await picture.jpeg().toBuffer() });
  await page.getByLabel('Job title').fill('Dispatcher');
  await expect(sender.locator('img')).toHaveJSProperty('naturalWidth', 256);
  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByRole('dialog').getByLabel('Search', { exact: true }).fill('Tokyo');
  await page.getByText('Asia/Tokyo').click();
  await button(page, 'Save').click();
  await sender.click();
  await expect(ben.page.getByRole('dialog').getByText('Dispatcher')).toBeVisible();
  expect((await ana.api(routes.getMe)).user.timeZone).toBe('Asia/Tokyo');

  await button(page, 'Remove photo').click();
  await expect(ben.page.getByRole('dialog').locator('img')).toHaveCount(0);
});

test('I sign a device out, am told of a reset, and change my password @phone', async ({ colleague, person, team }) => {
  const ada = await colleague('Ada Okafor');
  const ben = await person('Ben Reyes');
  const { page } = await team.anotherDevice(ben);
  await button(page, 'Settings').click();
  await page.getByRole('button', { name: /^Devices/ }).click();
  await expect(page.getByText('This device', { exact: true })).toBeVisible();
  await button(page, 'Sign out Chromium').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(ben.page.getByText('This device was signed out.')).toBeVisible();
  await expect(button(page, 'Sign out Chromium')).toBeHidden();

  const { resetUrl } = await ada.api(routes.createResetLink, { params: ben });
  const token = resetUrl.split('/').at(-1)!;
  await ada.api(routes.acceptLink, { body: { token, password: newPassword } });
  await signIn(ben.page, { email: ben.email, password: newPassword });
  await expect(ben.page.getByRole('region', { name: 'Your password was reset' })).toContainText('Ada Okafor made on');

  await button(ben.page, 'Review').click();
  await ben.page.getByRole('button', { name: /^Change password/ }).click();
  const sheet = ben.page.getByRole('dialog');
  await sheet.getByLabel('Current password').fill('a wrong guess');
  await sheet.getByLabel('New password').fill(ben.password);
  await sheet.getByRole('button', { name: 'Change password' }).click();
  await expect(sheet.getByRole('alert')).toHaveText('That is not your current password.');
  await sheet.getByLabel('Current password').fill(newPassword);
  await sheet.getByRole('button', { name: 'Change password' }).click();
  await expect(sheet).toBeHidden();
});
