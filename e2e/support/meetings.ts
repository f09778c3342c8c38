import { type Meeting, routes } from '@bpc/protocol';
import { type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import type { Browsers } from './browsers';
import { audibleEnergy, expectReleased, trackMedia } from './calls';
import type { Team } from './team';

/** Small, slow pictures cost little to encode. The screen has a shape that no window of the tests has. */
function shrinkVideo() {
  if (!isSecureContext) return;
  const devices = navigator.mediaDevices;
  const [open, share] = [devices.getUserMedia.bind(devices), devices.getDisplayMedia.bind(devices)];
  devices.getUserMedia = (wanted) => open(wanted?.video ? { video: { width: 160, height: 90, frameRate: 5 } } : wanted);
  devices.getDisplayMedia = async () => {
    const stream = await share({ video: { width: 320, height: 240, frameRate: 5 } });
    window.media.tracks.push(...stream.getTracks());
    return stream;
  };
}

const permissions = ['microphone', 'camera'];
const phone = { viewport: { width: 390, height: 844 } };

async function equip<Someone extends { context: BrowserContext }>(someone: Someone) {
  await someone.context.addInitScript(trackMedia);
  await someone.context.addInitScript(shrinkVideo);
  return someone;
}

/** A colleague with a microphone and a camera, on a blank page. */
export const attendee = async (team: Team, name: string, browser?: BrowserContextOptions) =>
  equip(await team.person(name, { blank: true, browser: { permissions, ...browser } }));

/** The same for someone with no account. */
export const visitor = async (browsers: Browsers, browser?: BrowserContextOptions) =>
  equip(await browsers.open({ permissions, ...browser }));

export const meetingRoom = (page: Page) => page.getByRole('dialog', { name: 'Meeting', exact: true });
export const tileOf = (page: Page, name: string) => meetingRoom(page).getByRole('group', { name, exact: true });
export const roomButton = (page: Page, name: string | RegExp) =>
  meetingRoom(page).getByRole('button', { name, exact: true });
export const roomSwitch = (page: Page, name: string) => meetingRoom(page).getByRole('switch', { name, exact: true });
export const recordingMark = (page: Page) => meetingRoom(page).getByRole('status').filter({ hasText: 'Recording' });

export async function joinByLink(page: Page, { joinUrl }: Meeting) {
  await page.goto(joinUrl);
  await page.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(roomButton(page, /^Participants/)).toBeVisible();
}

export async function knock(page: Page, { joinUrl }: Meeting, name: string) {
  await page.goto(joinUrl);
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await page.getByRole('button', { name: 'Ask to join' }).click();
  await expect(page.getByText('Waiting for the host to let you in')).toBeVisible();
}

/** For each stream that the page receives, its sound's energy or its decoded frames so far. */
const decoded = (page: Page) =>
  page.evaluate(async () => {
    const totals: Record<string, number> = {};
    for (const [index, connection] of window.media.connections.entries()) {
      if (connection.connectionState !== 'connected') continue;
      (await connection.getStats()).forEach(({ type, id, kind, totalAudioEnergy, framesDecoded }) => {
        if (type === 'inbound-rtp') totals[`${kind} ${index} ${id}`] = totalAudioEnergy ?? framesDecoded ?? 0;
      });
    }
    return totals;
  });

/** Waits until the page decodes new sound and pictures from these people, and their tiles play. */
export async function expectToGet(page: Page, names: string[]) {
  const before = await decoded(page);
  const fewestStreams = async () => {
    const grown = Object.entries(await decoded(page)).filter(([key, sum]) => sum - (before[key] ?? 0) > audibleEnergy);
    return Math.min(...['audio', 'video'].map((kind) => grown.filter(([key]) => key.startsWith(kind)).length));
  };
  const polling = { intervals: [100], timeout: 30_000, message: `sound and video from ${names.join(' and ')}` };
  await expect.poll(fewestStreams, polling).toBe(names.length);
  for (const name of names) await expect(tileOf(page, name).locator('video')).toHaveJSProperty('readyState', 4);
}

const sharedScreen = (page: Page) => meetingRoom(page).getByRole('img', { name: /^Screen of/ });

/** Where the shared picture itself lies, inside whatever its element leaves blank. */
const pictureBox = (page: Page) =>
  sharedScreen(page)
    .locator('video')
    .evaluate((video: HTMLVideoElement) => {
      const box = video.getBoundingClientRect();
      const scale = Math.min(box.width / video.videoWidth, box.height / video.videoHeight);
      const [width, height] = [video.videoWidth * scale, video.videoHeight * scale];
      return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height };
    });

/** The corners of all that is drawn, in hundredths of the picture. */
async function markedArea(page: Page) {
  const { x, y, width, height } = await pictureBox(page);
  const { left, top, right, bottom } = await sharedScreen(page)
    .locator('path')
    .first()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  return [(left - x) / width, (top - y) / height, (right - x) / width, (bottom - y) / height].map((part) => part * 100);
}

async function shareAndMarkUp(sharer: Page, drawer: Page, everyone: Page[]) {
  await roomSwitch(sharer, 'Share screen').click();
  for (const page of everyone) await expect(sharedScreen(page).locator('video')).toHaveJSProperty('readyState', 4);
  await roomButton(drawer, 'Mark up').click();
  const { x, y, width, height } = await pictureBox(drawer);
  await drawer.mouse.move(x + 0.2 * width, y + 0.3 * height);
  await drawer.mouse.down();
  await drawer.mouse.move(x + 0.7 * width, y + 0.8 * height, { steps: 4 });
  await drawer.mouse.up();
  const corners = [20, 30, 70, 80].map((place) => expect.closeTo(place, 0));
  for (const page of everyone) await expect.poll(() => markedArea(page)).toEqual(corners);
  await roomButton(sharer, 'Clear').click();
  for (const page of everyone) await expect(sharedScreen(page).locator('path')).toHaveCount(0);
}

/** Cuts the connection and gives the seat up on the way, as the server does after half a minute of silence. */
async function loseSeat(page: Page) {
  const held = await page.evaluate(() => {
    for (const socket of window.openedSockets!.keys()) {
      socket.send('42/meeting,["leave",null]');
      socket.close();
    }
    return window.media.connections.length;
  });
  const areClosed = (count: number) =>
    window.media.connections.slice(0, count).every(({ signalingState }) => signalingState === 'closed');
  await page.waitForFunction(areClosed, held);
}

/** Gives the length and width of a file as the page's browser plays it, once it has got under way. */
const play = (page: Page, url: string) =>
  page.evaluate(async (src) => {
    const player = Object.assign(document.createElement('video'), { src, muted: true });
    await player.play();
    await new Promise((ontimeupdate) => Object.assign(player, { ontimeupdate }));
    player.pause();
    return { seconds: player.duration, width: player.videoWidth };
  }, url);

/** A host, a colleague and a guest hold a whole meeting, on whatever carries the media of the team's server. */
export async function holdMeeting(team: Team, browsers: Browsers) {
  const [ana, ben, guest] = await Promise.all([
    attendee(team, 'Ana Silva', { viewport: { width: 1200, height: 700 } }),
    attendee(team, 'Ben Okoro', { viewport: { width: 800, height: 900 } }),
    visitor(browsers, phone),
  ]);
  const pages = { 'Ana Silva': ana.page, 'Ben Okoro': ben.page, 'Gus Lind': guest.page };
  const everyone = Object.values(pages);
  const others = (name: string) => Object.keys(pages).filter((other) => other !== name);
  const expectAllConnected = () =>
    Promise.all(Object.entries(pages).map(([name, page]) => expectToGet(page, others(name))));
  const startAt = new Date(Date.now() + 600_000).toISOString();
  const body = { title: 'Bakery fit-out', startAt, inviteeIds: [ben.id], guestEmails: ['gus@example.com'] };
  const meeting = await ana.api(routes.createMeeting, { body });

  await Promise.all([
    joinByLink(ana.page, meeting),
    joinByLink(ben.page, meeting),
    knock(guest.page, meeting, 'Gus Lind'),
  ]);
  await roomSwitch(ana.page, 'Record').click();
  await expect(recordingMark(ben.page)).toBeVisible();
  await expect(meetingRoom(guest.page)).not.toContainText(/Ana|Ben|Recording/);
  expect(await guest.page.evaluate(() => window.media.connections.length)).toBe(0);
  await roomButton(ana.page, 'Admit Gus Lind').click();
  for (const page of everyone) await expect(recordingMark(page)).toBeVisible();
  await expectAllConnected();
  await shareAndMarkUp(ben.page, guest.page, everyone);
  await roomSwitch(ben.page, 'Share screen').click();
  await expect(sharedScreen(ana.page)).toBeHidden();

  // The guest is away for long enough to lose their seat, and the colleague only for a moment.
  await loseSeat(guest.page);
  await expectAllConnected();
  await ben.goOffline();
  await expect(meetingRoom(ben.page).getByText('No connection. Rejoining…')).toBeVisible();
  await ben.goOnline();
  await expect(meetingRoom(ben.page).getByText('No connection. Rejoining…')).toBeHidden();
  await expectAllConnected();

  await roomButton(ana.page, 'Leave').click();
  await roomButton(ana.page, 'End for all').click();
  await expect(guest.page.getByText('This meeting has ended.')).toBeVisible();
  for (const page of everyone) await expectReleased(page);

  const recording = async () => (await ana.api(routes.getMeeting, { params: meeting })).recordings[0];
  await expect.poll(async () => (await recording())?.state, { timeout: 60_000 }).toBe('ready');
  const { path } = await ana.api(routes.linkAttachment, { params: (await recording())!.files[0]! });
  const played = await play(ana.page, path);
  expect(played.seconds).toBeGreaterThan(1);
  expect(played.width).toBeGreaterThan(0);
}
