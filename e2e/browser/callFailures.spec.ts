import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import {
  caller,
  callersOtherDevice,
  callScreen,
  delayMicrophone,
  dial,
  expectReleased,
  incomingCall,
  press,
} from '../support/calls';
import { test } from '../support/fixtures';
import { holdRequests, untilLive } from '../support/network';
import { holdToasts } from '../support/toasts';

test('End works before the microphone and the server have answered, and with dead media @phone', async ({
  team,
  colleague,
}) => {
  const ana = await caller(team, 'Ana Silva');
  const ben = await colleague('Ben Okafor');
  const states = async () => (await ana.api(routes.listCalls, { query: {} })).items.map(({ state }) => state);

  const allow = await delayMicrophone(ana.page);
  await dial(ana.page, '2025550143');
  await press(ana.page, 'End call');
  await allow();
  await expectReleased(ana.page);
  expect(await states()).toEqual([]);

  const letThrough = await holdRequests(ana.page, 'POST', '**/calls');
  const placing = ana.page.waitForRequest((request) => request.method() === 'POST' && request.url().endsWith('/calls'));
  await dial(ana.page, '2025550143');
  await placing;
  await press(ana.page, 'End call');
  await expectReleased(ana.page);
  letThrough();
  await expect.poll(states).toEqual(['ended']);
  await expect(callScreen(ana.page)).toBeHidden();

  // Ben has no browser, so no sound can ever connect.
  await ana.page.clock.install();
  await ben.api(routes.placeCall, { body: { to: ana.id } });
  await press(ana.page, 'Accept');
  await expect(callScreen(ana.page).getByRole('timer')).toBeVisible();
  await ana.page.clock.fastForward(10_000);
  await expect(callScreen(ana.page)).toContainText('Audio has not connected');
  await ana.goOffline();
  await press(ana.page, 'End call');
  await expect(callScreen(ana.page)).toBeHidden();
  await expectReleased(ana.page);
  await holdToasts(ana.page);
  await expect(ana.page.getByRole('status').filter({ hasText: 'Offline', visible: true })).toBeVisible();
  await ana.page
    .getByRole('button', { name: /^Call .*\d/ })
    .first()
    .click();
  await expect(ana.page.getByText('No connection')).toBeVisible();
  await ana.goOnline();
  await expect.poll(states).toEqual(['ended', 'ended']);
});

test('a device that is cut off stops ringing, and a late Accept says that the call ended @wide', async ({
  team,
  colleague,
}) => {
  const ana = await caller(team, 'Ana Silva');
  const [desk, ben] = await Promise.all([callersOtherDevice(team, ana), colleague('Ben Okafor')]);
  const states = async () => (await ana.api(routes.listCalls, { query: {} })).items.map(({ state }) => state);
  const ring = async () => {
    const call = await ben.api(routes.placeCall, { body: { to: ana.id } });
    await expect(incomingCall(desk.page)).toBeVisible();
    return { params: call };
  };
  await desk.page.clock.install();

  let call = await ring();
  await desk.goOffline();
  await press(ana.page, 'Accept');
  await expect.poll(states).toEqual(['active']);
  await expect(incomingCall(desk.page)).toContainText('No connection');
  await desk.goOnline();
  await expect(incomingCall(desk.page)).toBeHidden();
  await ben.api(routes.endCall, call);
  await expect(callScreen(ana.page)).toBeHidden();

  call = await ring();
  await desk.goOffline();
  await desk.page.clock.fastForward(45_000);
  await expect(incomingCall(desk.page)).toBeHidden();

  await holdToasts(ana.page);
  const allow = await delayMicrophone(ana.page);
  await press(ana.page, 'Accept');
  await ben.api(routes.endCall, call);
  await allow();
  await expect(ana.page.getByText(/Call ended|This call has ended/)).toBeVisible();
  await expectReleased(ana.page);
  await desk.goOnline();
  await untilLive(desk.page);
  await expect(incomingCall(desk.page)).toBeHidden();
  expect(await states()).toEqual(['missed', 'ended']);
});

test('a withheld call rings, and an unanswered one is missed after 45 seconds @phone', async ({
  privateServer,
  newTeam,
}) => {
  const NODE_OPTIONS = `--import ${new URL('../support/clockJump.mjs', import.meta.url).href}`;
  const server = await privateServer({ settings: { NODE_OPTIONS } });
  const ana = await caller(newTeam(server), 'Ana Silva');
  const to = '+12025550100';
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: to } });
  const missed = async () => (await ana.api(routes.listCalls, { query: { view: 'missed' } })).items;

  await server.cli('carrier', 'ring', '--from', '+266696687', '--to', to);
  await expect(incomingCall(ana.page)).toContainText('Number withheld');
  await press(ana.page, 'Decline');
  await expect.poll(missed).toMatchObject([{ remoteKind: 'withheld' }]);

  await server.cli('carrier', 'ring', '--from', '+12025550143', '--to', to);
  await expect(incomingCall(ana.page)).toContainText(/Work call to \+1 202 555 0100.*\+1 202 555 0143.*Unknown/);
  process.kill(server.pid!, 'SIGUSR2');
  await expect(incomingCall(ana.page)).toBeHidden();
  await ana.page.getByRole('tab', { name: /^Calls/ }).click();
  await expect(ana.page.getByRole('button', { name: /^\+1 202 555 0143, .*Missed.*\d:\d\d/ })).toBeVisible();
  expect((await missed())[0]).toMatchObject({ remoteNumber: '+12025550143', reason: 'no_answer' });
});
