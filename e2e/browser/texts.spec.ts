import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { storedIn } from '../support/browsers';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';

test('texts: the length limit, delivery, an answer, an opt-out and a downgrade @phone', async ({
  privateServer,
  newTeam,
}) => {
  test.slow();
  const server = await privateServer();
  const ana = await newTeam(server).person('Ana Silva');
  const { page, context } = ana;
  const [mine, danas] = ['+12025550100', '+12025550143'];
  const receive = (from: string, body: string) =>
    server.cli('carrier', 'text', '--from', from, '--to', mine, '--body', body);
  const tab = page.getByRole('tab', { name: /^Texts\/Fax/ });
  const field = page.getByRole('textbox', { name: 'Text message' });
  const thread = page.getByRole('region', { name: /^Texts with/ });
  const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name},`) });
  await ana.api(routes.createContact, { body: { name: 'Dana Whitfield', numbers: [{ number: danas }] } });

  await test.step('with no number, there is nothing to send from', async () => {
    await untilLive(page);
    await tab.click();
    await expect(page.getByText('You have no business number')).toBeVisible();
    await expect(button(page, 'New text')).toBeHidden();
    await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: mine } });
  });

  await test.step('1,700 characters are too long', async () => {
    await button(page, 'New text').click();
    await page.getByRole('searchbox', { name: 'Contact or number' }).fill('Dana');
    await page.getByRole('button', { name: /^Text Dana Whitfield/ }).click();
    await field.fill('a'.repeat(1700));
    await expect(page.getByText('Too long (max 10 segments)')).toBeVisible();
    await expect(button(page, 'Send')).toBeDisabled();
    await field.fill('a'.repeat(1600));
    await expect(page.getByText('10 segments', { exact: true })).toBeVisible();
  });

  await test.step('typed text outlasts a reload and a failed send, and is delivered', async () => {
    await field.fill('Your order is ready');
    await expect.poll(storedIn(context)).toContain('Your order is ready');
    await page.reload();
    await untilLive(page);
    await ana.goOffline();
    await button(page, 'Send').click();
    await expect(page.getByRole('alert').filter({ hasText: /Not sent/ })).toBeVisible();
    // There is no thread yet, so only this row leads back to it.
    await button(page, 'Back').click();
    await expect(row('Dana Whitfield')).toContainText('Not sent: Your order is ready');
    await button(page, 'Settings').click();
    await button(page, 'Sign out').click();
    await expect(page.getByText(/^One message or change has not reached the server/)).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Back').click();
    await row('Dana Whitfield').click();
    await ana.goOnline();
    await untilLive(page);
    await button(page, 'Send').click();
    await expect(thread.getByText(/Delivered$/)).toBeVisible();
    await expect(field).toHaveValue('');
    await expect(page.getByText('From +1 202 555 0100 · Simulated line')).toBeVisible();
    await expectAccessible(page);
  });

  await test.step('STOP closes the thread', async () => {
    await receive(danas, 'Stop.');
    await expect(thread.getByText('Stop.')).toBeVisible();
    await expect(page.getByText(/^This number has opted out/)).toBeVisible();
    await expect(field).toBeHidden();
    await expect.poll(() => ana.api(routes.summariseTexts)).toMatchObject({ unseen: 0 });
    await button(page, 'Back').click();
  });

  await test.step('a failed text is sent again', async () => {
    await button(page, 'New text').click();
    await page.getByRole('searchbox', { name: 'Contact or number' }).fill('202 555 0197');
    await page.getByRole('button', { name: 'Text +1 202 555 0197' }).click();
    await field.fill('Second time lucky');
    await button(page, 'Send').click();
    await button(page, 'Retry').click();
    await expect(thread.getByText(/Delivered$/)).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step('a named sender counts in the badge, and takes no reply', async () => {
    await receive('ACMEBANK', 'Your code is <b>4417</b>. See https://example.com/a?b=1, not ftp://example.com');
    await expect(tab).toHaveAccessibleName('Texts/Fax, 1 unread');
    await expectAccessible(page);
    await expect(page.getByText(/^Simulated line:/)).toBeVisible();
    await row('ACMEBANK').click();
    await expect(thread.getByRole('link')).toHaveAttribute('href', 'https://example.com/a?b=1');
    await expect(thread.getByText('Your code is <b>4417</b>')).toBeVisible();
    await expect(page.getByText(/cannot take replies/)).toBeVisible();
    await button(page, 'Back').click();
    await expect(tab).toHaveAccessibleName('Texts/Fax');
  });

  await test.step('on Basic, old texts can be read and no more', async () => {
    await server.cli('org', 'set', (await ana.api(routes.getMe)).organisation.id, '--plan', 'basic');
    await expect(button(page, 'New text')).toBeHidden();
    await expect(page.getByRole('tab', { name: 'Fax', exact: true })).toBeHidden();
    await page.getByRole('button', { name: /Second time lucky/ }).click();
    await expect(thread.getByText('Second time lucky')).toBeVisible();
    await expect(field).toBeHidden();
  });
});
