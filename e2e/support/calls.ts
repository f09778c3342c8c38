import { type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { untilLive } from './network';
import type { Team } from './team';

declare global {
  interface Window {
    /** Every connection and microphone track that the page has had. */
    media: { connections: RTCPeerConnection[]; tracks: MediaStreamTrack[]; microphoneGate?: Promise<void> };
  }
}

/** The fake microphone beeps once a second, so a longer stretch with no energy in it is silence. */
const silenceSeconds = 1.2;
export const audibleEnergy = 1e-4;

export function trackMedia() {
  const media: Window['media'] = (window.media = { connections: [], tracks: [] });
  if (!isSecureContext) return;
  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration?: RTCConfiguration) {
      super(configuration);
      media.connections.push(this);
    }
  };
  const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
  navigator.mediaDevices.getUserMedia = async (constraints) => {
    await media.microphoneGate;
    const stream = await open(constraints);
    media.tracks.push(...stream.getTracks());
    return stream;
  };
}

/** Without the permission, Chromium hides its addresses behind `.local` names, which the tests do not resolve. */
const withMicrophone = (browser?: BrowserContextOptions) => ({
  blank: true,
  browser: { permissions: ['microphone'], ...browser },
});

async function watched<Someone extends { page: Page }>(someone: Someone, path: string) {
  await someone.page.context().addInitScript(trackMedia);
  await someone.page.goto(path);
  return someone;
}

interface CallerOptions {
  path?: string;
  browser?: BrowserContextOptions;
}

/** A person whose browser has a microphone, and whose media the test can see. */
export async function caller(team: Team, name: string, { path = '/app/', browser }: CallerOptions = {}) {
  return watched(await team.person(name, withMicrophone(browser)), path);
}

export async function callersOtherDevice(team: Team, someone: Parameters<Team['anotherDevice']>[0]) {
  return watched(await team.anotherDevice(someone, withMicrophone()), '/app/');
}

export const callScreen = (page: Page) => page.getByRole('dialog', { name: 'Call', exact: true });
export const incomingCall = (page: Page) => page.getByRole('dialog', { name: 'Incoming call' });

/** Presses a button of whichever page of a call is up. */
export const press = (page: Page, name: string) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

export async function flip(page: Page, name: string, checked: boolean) {
  const control = callScreen(page).getByRole('switch', { name, exact: true });
  await control.click();
  await expect(control).toBeChecked({ checked });
}

/** How much sound each open connection has played, and for how long. */
const played = (page: Page) =>
  page.evaluate(async () => {
    const totals: Record<number, { energy: number; seconds: number }> = {};
    for (const [index, connection] of window.media.connections.entries()) {
      if (connection.connectionState !== 'connected') continue;
      (await connection.getStats()).forEach(({ type, totalAudioEnergy = 0, totalSamplesDuration = 0 }) => {
        if (type === 'inbound-rtp') totals[index] = { energy: totalAudioEnergy, seconds: totalSamplesDuration };
      });
    }
    return totals;
  });

async function playedSince(page: Page, before: Awaited<ReturnType<typeof played>>) {
  return Object.entries(await played(page)).map(([index, { energy, seconds }]) => ({
    audible: energy - (before[Number(index)]?.energy ?? 0) > audibleEnergy,
    seconds: seconds - (before[Number(index)]?.seconds ?? 0),
  }));
}

const often = { intervals: [100] };

/** Waits until new sound has come from exactly this many people. */
export async function expectSound(page: Page, from = 1) {
  const before = await played(page);
  const heard = async () => (await playedSince(page, before)).filter(({ audible }) => audible).length;
  await expect.poll(heard, { ...often, message: 'people heard' }).toBe(from);
}

/** Waits until a connection has played on for a while with nothing in it. */
export async function expectSilence(page: Page) {
  let before = await played(page);
  const silentFor = async () => {
    const since = await playedSince(page, before);
    if (!since.some(({ audible }) => audible)) return Math.max(0, ...since.map(({ seconds }) => seconds));
    before = await played(page);
    return 0;
  };
  await expect.poll(silentFor, { ...often, message: 'seconds of silence' }).toBeGreaterThan(silenceSeconds);
}

/** The page has had a microphone, and now holds neither that nor a connection. */
export async function expectReleased(page: Page) {
  await page.waitForFunction(() => {
    const { tracks, connections } = window.media;
    const stopped = tracks.length > 0 && tracks.every(({ readyState }) => readyState === 'ended');
    return stopped && connections.every(({ signalingState }) => signalingState === 'closed');
  });
}

/** Keeps the browser's answer about the microphone back, until the returned function is called. */
export async function delayMicrophone(page: Page) {
  const gate = await page.evaluateHandle(() => {
    const handle = { open: () => {} };
    window.media.microphoneGate = new Promise((open) => Object.assign(handle, { open }));
    return handle;
  });
  return () => gate.evaluate(({ open }) => open());
}

/** Calls a number or a colleague through the search of the Calls tab. */
export async function dial(page: Page, to: string | { name: string }) {
  await untilLive(page);
  await page.getByRole('tab', { name: /^Calls/ }).click();
  await page.getByRole('searchbox', { name: 'Name or number' }).fill(typeof to === 'string' ? to : to.name);
  await page.getByRole('button', { name: typeof to === 'string' ? /^Call .*\d/ : `Call ${to.name}` }).click();
}

/** The page's next offer of a link never reaches the server. */
export const loseNextOffer = (page: Page) =>
  page.evaluate(() => {
    for (const socket of window.openedSockets!.keys()) {
      const send = socket.send.bind(socket);
      socket.send = (data) => {
        if (typeof data === 'string' && data.includes('"type":"offer"')) socket.send = send;
        else send(data);
      };
    }
  });
