import { routes } from '@bpc/protocol';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import {
  caller,
  callersOtherDevice,
  callScreen,
  dial,
  expectReleased,
  expectSilence,
  expectSound,
  flip,
  incomingCall,
  loseNextOffer,
  press,
} from '../support/calls';
import { test } from '../support/fixtures';
import { untilLive } from '../support/network';
import { holdToasts } from '../support/toasts';

test('sound flows both ways, stops on mute and hold, and outlives a move, an addition and a transfer @phone', async ({
  team,
}) => {
  test.slow();
  const ana = await caller(team, 'Ana Silva');
  const [ben, cy] = await Promise.all([caller(team, 'Ben Okafor'), caller(team, 'Cy Tanaka')]);
  const bensDesk = await callersOtherDevice(team, ben);

  await untilLive(ana.page);
  await loseNextOffer(ana.page);
  await dial(ana.page, ben);
  await expect(incomingCall(bensDesk.page)).toContainText('Ana Silva');
  await expectAccessible(ben.page);
  await press(ben.page, 'Accept');
  await expect(incomingCall(bensDesk.page)).toBeHidden();
  await Promise.all([expectSound(ana.page), expectSound(ben.page)]);

  await flip(ana.page, 'Mute', true);
  await Promise.all([expectSilence(ben.page), expectSound(ana.page), expectAccessible(ana.page)]);
  await flip(ana.page, 'Mute', false);
  await flip(ben.page, 'Hold', true);
  await expect(callScreen(ana.page)).toContainText('Ben Okafor has put you on hold.');
  await Promise.all([expectSilence(ana.page), expectSilence(ben.page)]);
  await flip(ben.page, 'Hold', false);
  await flip(ana.page, 'Speaker', true);
  await Promise.all([expectSound(ana.page), expectSound(ben.page)]);

  await flip(ben.page, 'Move to another device', true);
  await press(bensDesk.page, 'Move here');
  await expectReleased(ben.page);
  await Promise.all([expectSound(ana.page), expectSound(bensDesk.page)]);

  await flip(ana.page, 'Record', true);
  await expect(callScreen(bensDesk.page)).toContainText('Recording · started by Ana Silva');
  await press(ana.page, 'Add participant');
  await callScreen(ana.page)
    .getByRole('button', { name: /Cy Tanaka/ })
    .click();
  await expect(incomingCall(cy.page)).toContainText('Ana Silva is adding you to a call');
  await press(cy.page, 'Accept');
  await Promise.all([ana, bensDesk, cy].map(({ page }) => expectSound(page, 2)));
  await expect(callScreen(cy.page).getByRole('listitem')).toContainText(['Ana Silva', 'Ben Okafor']);
  await press(cy.page, 'End call');
  await expectReleased(cy.page);

  await press(ana.page, 'Transfer');
  await callScreen(ana.page)
    .getByRole('button', { name: /Cy Tanaka/ })
    .click();
  await expect(incomingCall(cy.page)).toContainText('Transferred by Ana Silva');
  await press(cy.page, 'Accept');
  await expectReleased(ana.page);
  await Promise.all([expectSound(cy.page), expectSound(bensDesk.page)]);
  await expect(callScreen(bensDesk.page).getByRole('heading')).toHaveText('Cy Tanaka');
  const recordings = async () => (await ana.api(routes.listCalls, { query: {} })).items[0]!.recordings;
  await expect.poll(recordings).toMatchObject([{ state: 'ready' }]);

  await press(cy.page, 'Minimise call');
  await expect(cy.page.getByRole('heading', { name: 'Messages' })).toBeVisible();
  await cy.page.getByRole('button', { name: 'Back to call: Ben Okafor' }).click();
  await expect(callScreen(cy.page).getByRole('timer')).toBeVisible();
  await cy.page.goto('about:blank');
  await expectReleased(bensDesk.page);
  await expect(callScreen(bensDesk.page)).toBeHidden();
});

test('a declined caller leaves a voicemail, and a second call ends the first @wide', async ({ team, colleague }) => {
  const ana = await caller(team, 'Ana Silva');
  const [ben, cy] = await Promise.all([colleague('Ben Okafor'), colleague('Cy Tanaka')]);
  const liveCallOf = async ({ api }: typeof ben) => {
    await expect.poll(async () => (await api(routes.summariseCalls)).live).toHaveLength(1);
    return (await api(routes.summariseCalls)).live[0]!;
  };

  await dial(ana.page, ben);
  const params = await liveCallOf(ben);
  await ben.api(routes.declineCall, { params });
  await press(ana.page, 'Leave a voicemail');
  await expect(ana.page.getByRole('timer')).toHaveText(/0:0[1-9]|0:[1-5]\d/);
  await press(ana.page, 'Send');
  await expectReleased(ana.page);
  await expect.poll(async () => (await ben.api(routes.getCall, { params })).voicemail?.state).toBe('ready');

  const first = await ben.api(routes.placeCall, { body: { to: ana.id } });
  await press(ana.page, 'Accept');
  await expect(callScreen(ana.page).getByRole('timer')).toBeVisible();
  await cy.api(routes.placeCall, { body: { to: ana.id } });
  await press(ana.page, 'End and accept');
  await expect(callScreen(ana.page).getByRole('heading')).toHaveText('Cy Tanaka');
  await expect.poll(async () => (await ben.api(routes.getCall, { params: first })).state).toBe('ended');
  await expect.poll(async () => (await liveCallOf(cy)).state).toBe('active');
});

test('an outside call is labelled, timed on a wrong clock, takes keys, and leaves a row @phone', async ({ team }) => {
  const ana = await caller(team, 'Ana Silva');
  await ana.page.clock.setSystemTime('2020-02-02');
  await holdToasts(ana.page);
  const history = async () => (await ana.api(routes.listCalls, { query: {} })).items;

  await dial(ana.page, '911');
  await expect(ana.page.getByText('Dial 911 on a phone')).toBeVisible();
  expect(await history()).toEqual([]);

  await dial(ana.page, '2025550143');
  await expect(callScreen(ana.page)).toContainText('Simulated line');
  await expect(callScreen(ana.page).getByRole('heading')).toHaveText('+1 202 555 0143');
  await expect(callScreen(ana.page).getByRole('timer')).toHaveText(/^0:\d\d$/);
  await press(ana.page, 'Keypad');
  const sent = ana.page.waitForResponse('**/tones');
  await press(ana.page, '4');
  expect((await sent).ok()).toBe(true);
  await press(ana.page, 'End call');
  await expect(callScreen(ana.page)).toBeHidden();
  await expectReleased(ana.page);
  await expect.poll(history).toMatchObject([{ state: 'ended', remoteNumber: '+12025550143' }]);
  expect((await history())[0]!.durationSec).toBeGreaterThan(0);

  await dial(ana.page, '2025550197');
  await expect(ana.page.getByText('The line is busy')).toBeVisible();
  await expectReleased(ana.page);
});

test('adding or transferring to someone who is off duty asks first, and Esc goes back one step @wide', async ({
  team,
  colleague,
}) => {
  const { page, id } = await caller(team, 'Ana Silva');
  const [ben, priya] = await Promise.all([colleague('Ben Okafor'), colleague('Priya Nair')]);
  await priya.api(routes.tapDuty, { body: { action: 'end' } });
  const pick = (name: RegExp) => callScreen(page).getByRole('button', { name }).click();
  await untilLive(page);
  await ben.api(routes.placeCall, { body: { to: id } });
  await press(page, 'Accept');

  await press(page, 'Add participant');
  await pick(/^Add Priya Nair/);
  await expect(callScreen(page)).toContainText('there is nobody else to ring');
  await page.keyboard.press('Escape');
  await expect(callScreen(page).getByRole('button', { name: 'Add participant' })).toBeFocused();
  await press(page, 'Keypad');
  await page.keyboard.type('42#');
  await expect(callScreen(page)).toContainText('Keys pressed: 42#');
  await page.keyboard.press('Escape');
  await press(page, 'Transfer');
  await pick(/^Transfer to Priya Nair/);
  await expect(callScreen(page)).toContainText('the caller would get their voicemail');
  expect((await priya.api(routes.listCalls, { query: {} })).items).toEqual([]);
  await press(page, 'Transfer anyway');
  await expect(callScreen(page)).toBeHidden();
  expect((await priya.api(routes.summariseCalls)).live).toMatchObject([{ state: 'ringing', through: 'urgent' }]);
});
