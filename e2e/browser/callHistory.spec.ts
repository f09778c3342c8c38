import { randomInt } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { routes } from '@bpc/protocol';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { caller, callScreen, expectSound, flip, press } from '../support/calls';
import { button, heading, tab } from '../support/entry';
import { test } from '../support/fixtures';
import { tone } from '../support/media';
import { untilLive } from '../support/network';

/** The start of some numbers that no other team on the server has. */
const ownExchange = () => `415${randomInt(200, 1000)}`;
const squareWave = Array.from({ length: 96 }, (_, index) => (index < 48 ? 96 : 160));
const view = (page: Page, name: string) =>
  page.getByRole('tablist', { name: 'Call history' }).getByRole('tab', { name });

/** Waits until a card's player is under way, then decodes what it plays. */
async function expectPlaysSound(card: Locator) {
  const player = card.locator('video');
  await expect.poll(() => player.evaluate(({ currentTime }: HTMLVideoElement) => currentTime)).toBeGreaterThan(0);
  const peak = await player.evaluate(async ({ currentSrc, muted, volume }: HTMLVideoElement) => {
    const bytes = await (await fetch(currentSrc)).arrayBuffer();
    const sound = await new OfflineAudioContext(1, 1, 48_000).decodeAudioData(bytes);
    return muted ? 0 : volume * sound.getChannelData(0).reduce((most, sample) => Math.max(most, sample), 0);
  });
  expect(peak).toBeGreaterThan(0.005);
}

/** How many packets of sound the page has sent over its second connection, which is the recorder's. */
const packetsRecorded = (page: Page) =>
  page.evaluate(async () => {
    let most = 0;
    (await window.media.connections[1]?.getStats())?.forEach(({ type, packetsSent }) => {
      if (type === 'outbound-rtp') most = Math.max(most, packetsSent);
    });
    return most;
  });

test('missed calls count on every device until seen, page, stay offline and call back @phone', async ({
  team,
  colleague,
}) => {
  const ana = await caller(team, 'Ana Silva');
  const [desk, ben] = await Promise.all([team.anotherDevice(ana), colleague('Ben Okafor')]);
  const { page } = ana;
  const exchange = ownExchange();
  await ana.api(routes.updatePerson, { params: ben, body: { businessNumber: `${exchange}0148` } });
  const missCall = async () => {
    const call = await ben.api(routes.placeCall, { body: { to: ana.id } });
    await ben.api(routes.endCall, { params: call });
  };
  await missCall();
  await missCall();
  for (const device of [page, desk.page]) {
    await expect(tab(device, 'Calls, 2 unread')).toBeVisible();
    await expect(device).toHaveTitle(/^\(2\) /);
  }
  await tab(page, 'Calls').click();
  const missed = button(page, /^Ben Okafor, \+1 415 \d+ 0148, Missed, \d/);
  await expect(missed).toHaveCount(2);
  await expect(desk.page).toHaveTitle('Messages · Business Phone Chat');
  await expectAccessible(page);

  await button(page, 'Call Ben Okafor').first().click();
  await expect(callScreen(page)).toContainText('Ringing…');
  await press(page, 'End call');
  const placed = button(page, /^Ben Okafor, .*Outgoing/);
  await expect(placed).toBeVisible();

  const search = page.getByRole('searchbox', { name: 'Name or number' });
  for (const query of ['okafro', `${exchange}0148`, `${exchange}01`]) {
    await search.fill(query);
    await expect(button(page, /^Call /)).toHaveText([/Ben Okafor/]);
  }
  await search.fill(`${exchange}0143`);
  await expect(button(page, /^Call /)).toHaveText([/\+1 415 \d+ 0143/]);
  await search.clear();

  await ana.goOffline();
  await view(page, 'Missed').click();
  await expect(page.getByRole('status').filter({ hasText: 'Offline', visible: true })).toBeVisible();
  await expect(placed).toBeHidden();
  await missed.last().click();
  await expect(heading(page, 'Ben Okafor')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/calls\/[\da-f-]{36}$/);
  await button(page, 'Back').click();

  // With these, Ana's own call is on the second page.
  for (let count = 0; count < 50; count++) await missCall();
  await ana.goOnline();
  await view(page, 'All').click();
  await expect.poll(() => missed.count()).toBeGreaterThan(2);
  await expect(async () => {
    await missed.last().evaluate((last) => last.scrollIntoView());
    await expect(placed).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('the dialpad takes a link, keys and a held 0, and its call leaves a row @phone', async ({ team }) => {
  const ana = await caller(team, 'Ana Silva', { path: '/app/calls/dial?number=7' });
  const { page } = ana;
  const exchange = ownExchange();
  const field = page.getByRole('textbox', { name: 'Number to call' });
  await button(page, 'Call').click();
  await expect(page.getByText('Enter a whole number')).toBeVisible();
  await expect(field).toHaveValue('7');
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: `${exchange}0100` } });
  await expect(page.getByText(/^Your call shows \+1 415 \d+ 0100$/)).toBeVisible();

  await button(page, 'Delete last digit').click();
  await button(page, '0').hover();
  await page.mouse.down();
  await expect(field).toHaveValue('+');
  await page.mouse.up();
  await button(page, '1').click();
  await field.press('End');
  await page.keyboard.insertText(' (202) 555-0143');
  await expect(page.getByText('Simulated line')).toBeVisible();
  await expectAccessible(page);
  await field.press('Enter');
  await expect(callScreen(page).getByRole('timer')).toBeVisible();
  await press(page, 'End call');
  await expect(button(page, /^\+1 202 555 0143, Unknown · Simulated line, Outgoing, .*, 0:\d\d$/)).toBeVisible();
});

test('a withheld caller’s voicemail plays with sound, is heard and is deleted @wide', async ({ person, server }, {
  outputDir,
}) => {
  const ana = await person('Ana Silva');
  const { page } = ana;
  const to = `+1${ownExchange()}0100`;
  const file = `${outputDir}/message.wav`;
  mkdirSync(outputDir, { recursive: true });
  writeFileSync(file, tone(2, squareWave));
  await ana.api(routes.updatePerson, { params: ana, body: { businessNumber: to } });
  await server.cli('carrier', 'ring', '--from', 'Anonymous', '--to', to, '--voicemail', file);
  await press(page, 'Decline');

  await tab(page, 'Calls').click();
  await view(page, 'Voicemail, 1 new').click();
  await expect(button(page, /^Number withheld, Simulated line, Missed/)).toBeVisible();
  await expect(button(page, /^Call Number/)).toBeHidden();
  await expect(tab(page, 'Calls, 1 unread')).toBeVisible();
  const name = 'voicemail from Number withheld';
  await expectAccessible(page);
  await button(page, `Play ${name}`).click();
  await expectPlaysSound(page.getByRole('group', { name }));
  await expect(page).toHaveTitle('Calls · Business Phone Chat');

  await button(page, `Delete ${name}`).click();
  await press(page, 'Delete');
  await expect(page.getByText('No voicemail.')).toBeVisible();
});

test('a call from a profile shows in presence, and its recording plays with sound @wide', async ({ team }) => {
  const ana = await caller(team, 'Ana Silva');
  const ben = await caller(team, 'Ben Okafor');
  const { page } = ana;
  const chat = await ana.api(routes.createConversation, { body: { kind: 'direct', memberIds: [ben.id] } });
  await page.goto(`/app/messages/${chat.id}`);
  await untilLive(ben.page);
  await expect(button(page, 'Call Ben Okafor')).toBeVisible();
  await page.getByRole('button', { name: /Ben Okafor.*profile|profile.*Ben Okafor/i }).click();
  await press(page, 'Call');
  await press(ben.page, 'Accept');
  await expectSound(page);
  await flip(page, 'Record', true);
  await expect(page.getByText('In a call', { exact: true })).toBeAttached();
  // The microphone beeps once a second, which is every 50 packets.
  await expect.poll(() => packetsRecorded(page), { intervals: [200] }).toBeGreaterThan(75);
  await press(page, 'End call');

  await tab(page, 'Calls').click();
  await button(page, /^Ben Okafor, Outgoing, .*Recorded$/).click();
  await button(page, 'Play recording 1').click();
  const card = page.getByRole('group', { name: 'recording 1' });
  await expectPlaysSound(card);
  await page.reload();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Download recording 1').click()]);
  expect(await download.failure()).toBeNull();
  await expectAccessible(page);
  await button(page, 'Delete recording 1').click();
  await press(page, 'Delete');
  await expect(card).toBeHidden();
  await expect(button(page, /^Ben Okafor, Outgoing, .*, 0:\d\d$/)).toBeVisible();
});
