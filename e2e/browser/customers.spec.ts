import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { caller, callScreen, incomingCall, press } from '../support/calls';
import { button } from '../support/entry';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';
import { createRoom, listRow } from '../support/rooms';

test('a linked customer rings: the card, a note, a missed call and a call back @phone', async ({
  privateServer,
  newTeam,
}) => {
  test.slow();
  const server = await privateServer();
  const team = newTeam(server);
  const ana = await caller(team, 'Ana Silva');
  const ben = await team.colleague('Ben Okafor');
  const { page } = ana;
  const [to, from] = ['+12025550100', '+12025550143'];
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: to } });
  const dana = { name: 'Dana Whitfield', title: 'Owner', company: 'Harbour Bakery', numbers: [{ number: from }] };
  await ana.api(routes.createContact, { body: dana });
  const room = await createRoom(ana, 'Bakery fit-out', ben);
  const cardsForBen = async () =>
    (await ben.api(routes.listMessages, { params: room, query: {} })).items.flatMap(({ card }) => card ?? []);
  const ring = () => server.cli('carrier', 'ring', '--from', from, '--to', to);

  await test.step('link the room, and choose to share', async () => {
    await untilLive(page);
    await listRow(page, 'Bakery fit-out').click();
    await button(page, 'Room settings').click();
    await page.getByRole('button', { name: /^Link a contact or company/ }).click();
    await page.getByRole('button', { name: /^Dana Whitfield/ }).click();
    await expect(page.getByRole('switch', { name: /^Share my calls and texts with Dana/ })).not.toBeChecked();
    await page.goBack();
    await expect(page.getByText('You linked the room to Dana Whitfield')).toBeVisible();
    await expect(button(page, 'Call Dana Whitfield')).toBeVisible();
    await button(page, 'Share calls and texts').click();
    await expect(button(page, 'Share calls and texts')).toBeHidden();
  });

  const note = page.getByRole('textbox', { name: 'Note on this call' });
  await test.step('a note outlasts a lost connection, and is private until shared', async () => {
    await ring();
    await expect(incomingCall(page)).toContainText(/Dana Whitfield.*Owner · Harbour Bakery.*Bakery fit-out/);
    await press(page, 'Accept');
    await expect(callScreen(page)).toContainText(/\d:\d\d/);
    await page.route('**/calls/*/note', (request) => request.abort());
    await note.fill('Wants the counter in oak');
    await page.waitForEvent('requestfailed', (request) => request.url().endsWith('/note'));
    await callScreen(page)
      .getByRole('button', { name: /^Bakery fit-out/ })
      .click();
    await expect(callScreen(page)).toBeHidden();
    const [call] = (await ana.api(routes.summariseCalls)).live;
    await ana.api(routes.endCall, { params: call });
    await page.goto(`/app/calls/${call.id}`);
    await expect(note).toHaveValue('Wants the counter in oak');
    await page.unroute('**/calls/*/note');
    await note.fill('Wants the counter in oak, by Friday');
    await expect(page.getByText('Saved. Only you see it')).toBeVisible();
    expect(await cardsForBen()).toEqual([]);
    await button(page, 'Share in Bakery fit-out').click();
    await expect(button(page, 'Shared in Bakery fit-out')).toBeDisabled();
    await expectAccessible(page);
    await page.getByRole('button', { name: /^Bakery fit-out.*Linked room/ }).click();
    await expect(page.getByRole('group', { name: 'Call with Dana Whitfield' })).toContainText('in oak, by Friday');
  });

  await test.step('the next ring recalls it, and the missed call is returned from its card', async () => {
    await ring();
    await expect(incomingCall(page)).toContainText(/They called you.*in oak, by Friday.*Your note/);
    await press(page, 'Decline');
    const missed = page.getByRole('group', { name: 'Missed call from Dana Whitfield' });
    await expect(missed).toContainText('Simulated line');
    await expectAccessible(page);
    await missed.getByRole('button', { name: 'Call back' }).click();
    await expect
      .poll(cardsForBen)
      .toContainEqual(expect.objectContaining({ note: null, calledBack: expect.objectContaining({ userId: ana.id }) }));
    await press(page, 'End call');
    await expect(missed).toContainText('You called back');
  });
});
