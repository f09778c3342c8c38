// The twelve checks that a release must pass, each as a person would make it. `bench/` times those with a time limit.
import { routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { caller, callScreen, dial, expectReleased, expectSound, incomingCall, press } from '../support/calls';
import { chatOn, roomOf } from '../support/chat';
import { button, heading, signIn, tab } from '../support/entry';
import { choosePdf, threePages } from '../support/fax';
import { test } from '../support/fixtures';
import {
  attendee,
  expectToGet,
  joinByLink,
  knock,
  recordingMark,
  roomButton,
  roomSwitch,
  visitor,
} from '../support/meetings';
import { holdRequests, untilLive } from '../support/network';
import { listRow } from '../support/rooms';
import type { Team } from '../support/team';

const businessNumber = '+12025550100';
const customerNumber = '+12025550143';
const customerRow = (page: Page, rest: string) =>
  page.getByRole('button', { name: new RegExp(`^\\+1 202 555 0143, .*${rest}`) });

/** A number belongs to one person on a server, so whoever needs one gets a server of their own. */
async function numberHolder(team: Team) {
  const ana = await caller(team, 'Ana Silva');
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber } });
  await untilLive(ana.page);
  return ana;
}

test('1. a member of a new organisation finds every tab empty', async ({ page, colleague }) => {
  await colleague('Ana Silva');
  await page.goto('/');
  await signIn(page, await colleague('Ben Okafor'));
  await expect(page.getByText('No conversations yet – start one.')).toBeVisible();
  const empty = {
    Calls: 'No calls yet',
    Meetings: 'No upcoming meetings',
    'Texts/Fax': 'No texts yet',
    Tasks: 'No tasks yet',
  };
  for (const [name, words] of Object.entries(empty)) {
    await tab(page, name).click();
    await expect(page.getByText(words)).toBeVisible();
    await expect(tab(page, name)).toHaveAccessibleName(name);
  }
});

test('2. a message arrives live, and raises the badge', async ({ person }) => {
  const [ana, ben] = [await person('Ana Silva'), await person('Ben Okafor')];
  await untilLive(ben.page);
  await roomOf(ana, ben);
  await listRow(ana.page, 'Dispatch').click();
  await chatOn(ana.page).send('Hello');
  await expect(listRow(ben.page, 'Dispatch')).toContainText('Hello');
  await expect(tab(ben.page, 'Messages')).toHaveAccessibleName('Messages, 1 unread');
});

test('3. messages written offline are pending, then sent in order', async ({ person, colleague }) => {
  const ana = await person('Ana Silva');
  const room = await roomOf(ana, await colleague('Ben Okafor'));
  const chat = chatOn(ana.page);
  await listRow(ana.page, 'Dispatch').click();
  await expect(chat.input).toBeVisible();
  await ana.goOffline();
  const lines = ['First', 'Second', 'Third'];
  for (const line of lines) await chat.send(line);
  await expect(chat.clocks).toHaveCount(3);
  expect(await room.bodies()).toEqual([]);
  await ana.goOnline();
  await expect(chat.clocks).toHaveCount(0);
  expect(await room.bodies()).toEqual(lines);
});

test('4. the call screen waits for no server, and End leaves a row with a duration', async ({ team }) => {
  const { page } = await caller(team, 'Ana Silva');
  const letThrough = await holdRequests(page, 'POST', '**/calls');
  await dial(page, customerNumber);
  await expect(callScreen(page)).toBeVisible();
  letThrough();
  await expect(callScreen(page).getByRole('timer')).toHaveText(/^0:(?!00)\d\d$/);
  await press(page, 'End call');
  await expect(callScreen(page)).toBeHidden();
  await expect(heading(page, 'Calls')).toBeVisible();
  await expect(customerRow(page, 'Outgoing.*, 0:(?!00)\\d\\d$')).toBeVisible();
});

test('5. with dead media and a silent server, End releases audio and marks the call ended', async ({ team }) => {
  const [ana, ben] = [await caller(team, 'Ana Silva'), await caller(team, 'Ben Okafor')];
  await untilLive(ben.page);
  await dial(ana.page, ben);
  await press(ben.page, 'Accept');
  await expectSound(ana.page);
  await ben.page.evaluate(() => window.media.connections.forEach((connection) => connection.close()));
  const letThrough = await holdRequests(ana.page, 'POST', '**/calls/*/end');
  const hangUp = ana.page.waitForRequest('**/calls/*/end');
  await press(ana.page, 'End call');
  await hangUp;
  await expectReleased(ana.page);
  await expect(callScreen(ana.page)).toBeHidden();
  await expect(ana.page.getByRole('button', { name: /^Ben Okafor, .*Outgoing.*, 0:\d\d$/ })).toBeVisible();
  letThrough();
  await expect
    .poll(async () => (await ana.api(routes.listCalls, { query: {} })).items)
    .toMatchObject([{ state: 'ended' }]);
  await expect(callScreen(ben.page)).toBeHidden();
});

test('6. a call unanswered for 45 s is in the history as missed', async ({ privateServer, newTeam }) => {
  const NODE_OPTIONS = `--import ${new URL('../support/clockJump.mjs', import.meta.url).href}`;
  const server = await privateServer({ settings: { NODE_OPTIONS } });
  const { page } = await numberHolder(newTeam(server));
  await server.cli('carrier', 'ring', '--from', customerNumber, '--to', businessNumber);
  await expect(incomingCall(page)).toBeVisible();
  process.kill(server.pid!, 'SIGUSR2');
  await expect(incomingCall(page)).toBeHidden();
  await tab(page, 'Calls').click();
  await expect(customerRow(page, 'Missed.*\\d:\\d\\d')).toBeVisible();
});

test('7. a text of 1,700 characters cannot be sent', async ({ privateServer, newTeam }) => {
  const { page } = await numberHolder(newTeam(await privateServer()));
  await tab(page, 'Texts/Fax').click();
  await button(page, 'New text').click();
  await page.getByRole('searchbox', { name: 'Contact or number' }).fill(customerNumber);
  await page.getByRole('button', { name: 'Text +1 202 555 0143' }).click();
  await page.getByRole('textbox', { name: 'Text message' }).fill('a'.repeat(1700));
  await expect(page.getByText('Too long (max 10 segments)')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
});

test('8. fax is absent on Basic, and on Standard goes from queued to delivered', async ({ privateServer, newTeam }) => {
  const { page, api } = await numberHolder(newTeam(await privateServer()));
  await api(routes.purchasePlan, { body: { plan: 'basic' } });
  await tab(page, 'Texts/Fax').click();
  await expect(page.getByText('Nothing to show here.')).toBeVisible();
  const faxTab = page.getByRole('tab', { name: 'Fax', exact: true });
  await expect(faxTab.or(button(page, 'Send fax'))).toHaveCount(0);

  await api(routes.purchasePlan, { body: { plan: 'standard' } });
  await faxTab.click();
  await button(page, 'Send fax').click();
  await page.getByLabel('Fax number').fill(customerNumber);
  await choosePdf(page, await threePages());
  const letNewsThrough = await holdRequests(page, 'GET', /\/fax\/[\da-f-]{36}$/);
  await button(page, 'Send fax').last().click();
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  letNewsThrough();
  await expect(page.getByText('Delivered', { exact: true })).toBeVisible({ timeout: 30_000 });
  expect((await api(routes.listFaxes, { query: {} })).items).toMatchObject([{ status: 'delivered', pages: 3 }]);
});

test('9. a guest waits in the lobby until the host admits them', async ({ team, browsers }) => {
  const [host, guest] = await Promise.all([attendee(team, 'Ana Silva'), visitor(browsers)]);
  const startAt = new Date(Date.now() + 600_000).toISOString();
  const body = { title: 'Quote review', startAt, guestEmails: ['gus@example.com'] };
  const meeting = await host.api(routes.createMeeting, { body });
  await knock(guest.page, meeting, 'Gus Lind');
  await joinByLink(host.page, meeting);
  await expect(guest.page.getByText('Waiting for the host to let you in')).toBeVisible();
  await roomButton(host.page, 'Admit Gus Lind').click();
  await expectToGet(guest.page, ['Ana Silva']);
});

test('10. Record is hidden on Basic, and on Premium everyone sees the indicator', async ({ team }) => {
  const [ana, ben] = [await attendee(team, 'Ana Silva'), await attendee(team, 'Ben Okafor')];
  const startMeeting = () => ana.api(routes.createMeeting, { body: { title: 'Stand-up', inviteeIds: [ben.id] } });
  await ana.api(routes.purchasePlan, { body: { plan: 'basic' } });
  await joinByLink(ana.page, await startMeeting());
  await expect(roomSwitch(ana.page, 'Mute')).toBeVisible();
  await expect(roomSwitch(ana.page, 'Record')).toHaveCount(0);
  await roomButton(ana.page, 'Leave').click();
  await roomButton(ana.page, 'End for all').click();

  await ana.api(routes.purchasePlan, { body: { plan: 'premium' } });
  const meeting = await startMeeting();
  await Promise.all([joinByLink(ana.page, meeting), joinByLink(ben.page, meeting)]);
  await roomSwitch(ana.page, 'Record').click();
  for (const { page } of [ana, ben]) await expect(recordingMark(page)).toBeVisible();
});

test('11. a task shows in its room and its assignee’s list, and is done for both', async ({ person }) => {
  const [ana, ben] = [await person('Ana Silva'), await person('Ben Okafor')];
  await roomOf(ana, ben);
  await listRow(ana.page, 'Dispatch').click();
  await chatOn(ana.page).input.pressSequentially('/task');
  await ana.page.getByText('Assign task').click();
  await ana.page.getByRole('textbox', { name: 'Title' }).fill('Order toner');
  await button(ana.page, 'Assignee: Nobody').click();
  await ana.page.getByRole('dialog', { name: 'Assignee' }).getByText('Ben Okafor').click();
  await button(ana.page, 'Assign').click();
  const card = ana.page.getByRole('group', { name: 'Order toner', exact: true });
  await expect(card).toContainText(/Ben Okafor.*Open/);

  await tab(ben.page, 'Tasks').click();
  await expect(ben.page.getByRole('tab', { name: /^Assigned to me/ })).toHaveAttribute('aria-selected', 'true');
  const tick = ben.page.getByRole('checkbox', { name: 'Done: Order toner' });
  await tick.click();
  await expect(card).toContainText(/Done.*Reopen/);
  await expect(tick).toBeChecked();
});

test('12. the theme follows a dark system, and Light applies at once', async ({ person }) => {
  const ana = await person('Ana Silva', { browser: { colorScheme: 'dark' } });
  const ground = ana.page.locator('html');
  await button(ana.page, 'Settings').click();
  await expect(ana.page.getByRole('radio', { name: 'System' })).toBeChecked();
  await expect(ground).toHaveCSS('background-color', 'rgb(36, 36, 36)');
  await ana.goOffline();
  await ana.page.getByRole('radio', { name: 'Light' }).click();
  await expect(ground).toHaveCSS('background-color', 'rgb(255, 255, 255)');
});
