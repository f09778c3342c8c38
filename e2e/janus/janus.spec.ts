import { randomUUID } from 'node:crypto';
import { type Meeting, roomNamespace, routes } from '@bpc/protocol';
import { expect, type Page } from '@playwright/test';
import { io } from 'socket.io-client';
import { type JanusServer, startJanus } from '../../scripts/testing/janus';
import type { ApiCaller } from '../support/api';
import { test } from '../support/fixtures';
import { attendee, expectToGet, holdMeeting, joinByLink, roomButton, roomSwitch } from '../support/meetings';

let janus: JanusServer;
test.beforeAll(async () => void (janus = await startJanus()));
test.afterAll(() => janus.stop());

const withJanus = () => ({ settings: { ...janus.settings, RATE_LIMITS: 'off' } });

/** Someone who has a seat and nothing switched on. */
async function sitIn(api: ApiCaller, meeting: Meeting, serverUrl: string) {
  const { ticket } = await api(routes.joinMeeting, { params: meeting });
  const socket = io(serverUrl + roomNamespace, {
    auth: { ticket, session: randomUUID() },
    forceNew: true,
    reconnection: false,
  });
  await new Promise((resolve) => socket.once('status', resolve));
  return socket;
}

const openLinks = (page: Page) => () =>
  page.evaluate(() => window.media.connections.filter(({ signalingState }) => signalingState !== 'closed').length);

const packets = (page: Page, wanted: string) =>
  page.evaluate(async (wantedKind) => {
    let sum = 0;
    for (const connection of window.media.connections.filter(
      ({ connectionState }) => connectionState === 'connected',
    )) {
      (await connection.getStats()).forEach(({ type, kind, packetsReceived }) => {
        if (type === 'inbound-rtp' && kind === wantedKind) sum += packetsReceived;
      });
    }
    return sum;
  }, wanted);

/** The packets of video that come along with the next hundred of sound. */
const videoMeanwhile = (page: Page) => async () => {
  const [audio, video] = [await packets(page, 'audio'), await packets(page, 'video')];
  await expect.poll(() => packets(page, 'audio')).toBeGreaterThan(audio + 100);
  return (await packets(page, 'video')) - video;
};

test('three browsers hold a whole meeting through Janus', async ({ privateServer, newTeam, browsers }) => {
  await holdMeeting(newTeam(await privateServer(withJanus())), browsers);
});

test('a large meeting is joined muted, and a video off screen is not received', async ({ privateServer, newTeam }) => {
  const server = await privateServer(withJanus());
  const team = newTeam(server);
  const [ana, ben] = [await attendee(team, 'Ana Silva'), await attendee(team, 'Ben Okoro')];
  const listeners = await Promise.all([...'ABCDEFGH'].map((letter) => team.colleague(`Listener ${letter}`)));
  const inviteeIds = [ben, ...listeners].map(({ id }) => id);
  const meeting = await ana.api(routes.createMeeting, { body: { title: 'All hands', inviteeIds } });
  await joinByLink(ana.page, meeting);
  const seats = await Promise.all(listeners.map(({ api }) => sitIn(api, meeting, server.loopbackUrl)));

  await joinByLink(ben.page, meeting);
  await expect(ben.page.getByText('This meeting is large')).toBeVisible();
  await expect(roomSwitch(ben.page, 'Mute')).toBeChecked();
  await expectToGet(ben.page, ['Ana Silva']);
  expect(await openLinks(ben.page)()).toBe(1);

  await roomButton(ben.page, 'Next page').click();
  await expect.poll(videoMeanwhile(ben.page)).toBe(0);
  await roomButton(ben.page, 'Previous page').click();
  await expectToGet(ben.page, ['Ana Silva']);

  await roomButton(ana.page, 'Next page').click();
  for (const name of ['Mute', 'Camera']) await roomSwitch(ben.page, name).click();
  await expectToGet(ana.page, ['Ben Okoro']);
  for (const name of ['Mute', 'Camera']) await roomSwitch(ben.page, name).click();
  await expect.poll(openLinks(ben.page)).toBe(1);
  for (const seat of seats) seat.close();
});

test('a meeting outlasts a restart of Janus, and of the server', async ({ privateServer, newTeam }) => {
  const server = await privateServer(withJanus());
  const team = newTeam(server);
  const [ana, ben] = [await attendee(team, 'Ana Silva'), await attendee(team, 'Ben Okoro')];
  const meeting = await ana.api(routes.createMeeting, { body: { title: 'Planning', inviteeIds: [ben.id] } });
  const expectBothWays = () =>
    Promise.all([expectToGet(ana.page, ['Ben Okoro']), expectToGet(ben.page, ['Ana Silva'])]);
  await Promise.all([joinByLink(ana.page, meeting), joinByLink(ben.page, meeting)]);
  await expectBothWays();

  const trouble = ben.page.getByText('The media server is not answering');
  await janus.kill();
  await expect(trouble).toBeVisible();
  await janus.start();
  await expect(trouble).toBeHidden();
  await expectBothWays();

  await server.restart('SIGKILL');
  await expectBothWays();
});
