import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { startRadicale } from '../../scripts/testing/radicale';
import { expectAccessible } from '../support/accessibility';
import { caller, incomingCall, press } from '../support/calls';
import { button } from '../support/entry';
import { test } from '../support/fixtures';

test('an address book names a call and its card, also in an outage @phone', async ({ privateServer, newTeam }) => {
  const [from, to] = ['+12025550143', '+12025550100'];
  const server = await privateServer({ settings: { OUTBOUND_ALLOW: '127.0.0.1' } });
  const ana = await caller(newTeam(server), 'Ana Silva', { path: '/app/settings' });
  const { page } = ana;
  const field = (name: string) => page.getByLabel(name, { exact: true });
  async function ringAndDecline() {
    await server.cli('carrier', 'ring', '--from', from, '--to', to);
    await expect(incomingCall(page)).toContainText('Dana Whitfield');
    await press(page, 'Decline');
    await expect(incomingCall(page)).toBeHidden();
  }
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: to } });
  const room = await ana.api(routes.createConversation, { body: { kind: 'room', name: 'Fit-out', memberIds: [] } });

  const radicale = await startRadicale();
  try {
    await radicale.put('dana', { name: 'Dana Whitfield', number: '(202) 555-0143', company: 'Harbour Bakery' });
    await button(page, /^Integrations/).click();
    await button(page, 'Connect CardDAV').click();
    await field('Address').fill(radicale.connection.url);
    await field('User name').fill(radicale.connection.username);
    await field('Password').fill('wrong');
    await button(page, 'Test and connect').click();
    await expect(page.getByRole('alert')).toContainText('did not accept the user name, password or key');
    await field('Password').fill(radicale.connection.password);
    await button(page, 'Test and connect').click();
    await expect(page.getByText(/^1 contact, synced/).filter({ visible: true })).toBeVisible();
    await field('Try a number').fill('202 555 0143');
    await button(page, 'Look up').click();
    await expect(page.getByText('Harbour Bakery')).toBeVisible();

    const [dana] = (await ana.api(routes.lookUpNumber, { query: { number: from } })).matches;
    const link = await ana.api(routes.linkCustomer, { params: room, body: { contactId: dana!.id } });
    await ana.api(routes.shareCalls, { params: link, body: { on: true } });
    await ringAndDecline();
  } finally {
    await radicale.stop();
  }

  await button(page, 'Sync now').click();
  await expect(page.getByRole('alert')).toContainText('The names that it gave before still show.');
  await expectAccessible(page);
  await ringAndDecline();

  await button(page, 'Disconnect').click();
  await press(page, 'Disconnect');
  await expect(button(page, 'Connect CardDAV')).toBeVisible();
  expect((await ana.api(routes.lookUpNumber, { query: { number: from } })).name).toBeNull();

  await page.goto(`/app/messages/${room.id}`);
  await expect(page.getByText('Missed call from Dana Whitfield', { exact: true })).toHaveCount(2);
});
