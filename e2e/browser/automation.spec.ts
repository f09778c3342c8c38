import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { startReceiver } from '../../server/test/automation/receiver';
import { expectAccessible } from '../support/accessibility';
import { button, signIn } from '../support/entry';
import { test } from '../support/fixtures';
import { createRoom } from '../support/rooms';

test('a phone link survives sign-in, and webhooks and a token are added and used @wide', async ({
  page,
  privateServer,
  newTeam,
}) => {
  const server = await privateServer({ settings: { OUTBOUND_ALLOW: '127.0.0.1' } });
  const receiver = await startReceiver();
  const ana = await newTeam(server).colleague('Ana Silva');
  const room = await createRoom(ana, 'Releases');
  const row = (name: string) => page.getByRole('button', { name: new RegExp(`^${name}`) });
  const field = (name: string) => page.getByRole('dialog').getByLabel(name, { exact: true });
  async function takeSecret(label: string) {
    const secret = await field(label).inputValue();
    await button(page, 'Done').click();
    return secret;
  }

  const { protocol_handlers: handlers } = await (await fetch(`${server.url}/app/manifest.json`)).json();
  await page.goto(server.url + handlers[0].url.replace('%s', encodeURIComponent('tel:+1-202-555-0143;ext=2')));
  await signIn(page, ana);
  await expect(page.getByRole('textbox', { name: 'Number to call' })).toHaveValue('+1-202-555-0143 x2');
  expect((await ana.api(routes.listCalls, { query: {} })).items).toEqual([]);

  await page.goto(`${server.url}/app/settings/integrations`);
  await button(page, 'Open here').click();
  await row('API tokens').click();
  await row('Make a token').click();
  await field('Name').fill('Report');
  await button(page, 'Make token').click();
  const headers = { authorization: `Bearer ${await takeSecret('API token')}` };
  const statusOfToken = async () => (await fetch(`${server.url}/me`, { headers })).status;
  expect(await statusOfToken()).toBe(200);
  await button(page, 'Revoke Report').click();
  await button(page, 'Revoke').click();
  await expect.poll(statusOfToken).toBe(401);

  await button(page, 'Back').click();
  await row('Incoming webhooks').click();
  await button(page, 'Releases').click();
  await row('Add an incoming webhook').click();
  await field('Name').fill('Builds');
  await button(page, 'Add webhook').click();
  const address = await takeSecret('Webhook address');
  await row('Add an outgoing webhook').click();
  await field('Name').fill('Archive');
  await field('Address').fill(receiver.url);
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();
  await expect(field('Name')).toHaveValue('Archive');
  await button(page, 'Add webhook').click();
  const secret = await takeSecret('Signing secret');
  await row('Archive\\s*Sends').click();
  await button(page, 'Edit').click();
  await field('Name').fill('Vault');
  await button(page, 'Save changes').click();
  await expect(page.getByRole('dialog', { name: 'Vault' })).toBeVisible();
  await button(page, 'Send a test event').click();
  await expect(page.getByText(/^Delivered/)).toBeVisible();
  expect(receiver.verified(secret)).toMatchObject([{ type: 'test' }]);
  receiver.close();
  await expectAccessible(page);

  await fetch(address, { method: 'POST', body: JSON.stringify({ text: '<https://example.com/7|Build 7> *passed*' }) });
  await page.goto(`${server.url}/app/messages/${room.id}`);
  await expect(page.getByRole('link', { name: /Build 7/ })).toBeVisible();
  await expect(page.getByText('App', { exact: true })).toBeVisible();
  await expect(page.getByText(/^You added the webhook “Archive”/)).toBeVisible();
});
