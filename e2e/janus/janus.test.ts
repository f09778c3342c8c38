import { type FeedName, routes } from '@bpc/protocol';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type JanusServer, startJanus } from '../../scripts/testing/janus';
import { startRedis } from '../../scripts/testing/redis';
import { SyntheticMedia } from '../../scripts/testing/syntheticMedia';
import { JanusSession } from '../../server/src/features/meetings/janus/session';
import { keysOf } from '../../server/src/features/meetings/janus/stage';
import { join, knock, takeSeat } from '../../server/test/meetings/seats';
import { findings } from '../../server/test/operating/findings';
import { startTestServer } from '../../server/test/support';
import { cleanUp } from '../../server/test/support/cleanUp';

let janus: JanusServer;
beforeAll(async () => void (janus = await startJanus()));
afterAll(() => janus.stop());

type Seat = Awaited<ReturnType<typeof takeSeat>>;

function withMedia(seat: Seat) {
  const media = new SyntheticMedia(seat.socket, janus.ownAddress);
  cleanUp(() => media.close());
  return Object.assign(seat, { media });
}

/** Waits for more packets than there have been so far. */
async function expectFlow({ media }: { media: SyntheticMedia }, feed: FeedName, packets = 5) {
  const before = media.packetsFrom(feed);
  await expect.poll(() => media.packetsFrom(feed)).toBeGreaterThan(before + packets);
}

/** Lets in whoever waits, and names their microphone. */
async function admit(host: Seat) {
  const seatId = (await host.next('lobby', ({ length }) => length > 0))[0]!.id;
  await host.send('admit', { seatId });
  return { seatId, source: 'mic' } as const;
}

async function openMeeting(settings = {}) {
  const server = await startTestServer({ settings: { ...janus.settings, ...settings } });
  const org = await server.createOrg();
  const [ana, ben] = [await server.addPerson(org, 'Ana'), await server.addPerson(org, 'Ben')];
  const meeting = await ana.call(routes.createMeeting, { body: { title: 'All hands', inviteeIds: [ben.id] } });
  const [host, member] = [withMedia(await join(server, ana, meeting)), withMedia(await join(server, ben, meeting))];
  const { myId: seatId } = await host.room();
  const [mic, camera] = [{ seatId, source: 'mic' } as const, { seatId, source: 'camera' } as const];

  async function roomExists() {
    const { platform } = server.running;
    const session = new JanusSession(platform.config.janus!, platform);
    const { room } = keysOf(platform.identity.keyFor('janus rooms'), meeting.id);
    const answer = await (await session.attach()).ask({ request: 'exists', room });
    session.stop();
    return (answer as { exists?: boolean }).exists;
  }

  /** A feed has stopped if none of it comes while the member gets half a second of the host's sound. */
  async function expectStopped({ media }: { media: SyntheticMedia }, feed: FeedName) {
    const cameMeanwhile = async () => {
      const before = media.packetsFrom(feed);
      await expectFlow(member, mic, 25);
      return media.packetsFrom(feed) - before;
    };
    await expect.poll(cameMeanwhile).toBe(0);
  }

  return { server, ana, meeting, host, member, mic, camera, roomExists, expectStopped };
}

test('a link carries only what is asked for, and the room lasts as long as the meeting', async () => {
  const { ana, host, member, mic, camera, roomExists, expectStopped } = await openMeeting();
  expect(await ana.call(routes.getMeetingCapacity)).toEqual({ participants: 200, byPlan: 200, media: 'janus' });
  expect(await roomExists()).toBe(false);
  await member.media.watch([mic]);
  await host.media.publish();
  await expectFlow(member, mic);
  expect(member.media.carried).toEqual([mic]);
  await member.media.watch([mic, camera]);
  await expectFlow(member, camera);
  await member.media.watch([mic]);
  await expectStopped(member, camera);

  await host.media.publish();
  await member.media.watch([camera]);
  await expect.poll(() => member.media.carried).toEqual([camera]);
  await expectFlow(member, camera);

  const description = { type: 'offer', sdp: 'v=0\r\nm=application 9 UDP/DTLS/SCTP webrtc-datachannel\r\n' };
  expect((await member.send('signal', { peer: 'janus', linkId: 'x', description })).error?.code).toBe('invalid');
  expect(await roomExists()).toBe(true);
  await host.send('end', null);
  await expect.poll(roomExists).toBe(false);
});

test('a guest has media only between being admitted and being removed, and only of that meeting', async () => {
  const { server, ana, meeting, host, member, mic, expectStopped } = await openMeeting();
  const guest = withMedia(await knock(server, meeting, 'Gus'));
  const expectRefused = async () => {
    expect((await guest.media.watch([mic])).error?.code).toBe('forbidden');
    expect((await guest.media.publish()).error?.code).toBe('forbidden');
  };
  await host.media.publish();
  await expectRefused();
  const other = await ana.call(routes.createMeeting, { body: { title: 'Next door' } });
  const neighbour = withMedia(await join(server, ana, other));
  await neighbour.media.watch([mic]);

  const voice = await admit(host);
  await Promise.all([guest.media.watch([mic]), guest.media.publish(), member.media.watch([mic, voice])]);
  await Promise.all([expectFlow(guest, mic), expectFlow(member, voice)]);

  // The guest's connections stay open, and go on sending.
  await host.send('remove', voice);
  await Promise.all([expectStopped(guest, mic), expectStopped(member, voice)]);
  await expectRefused();
  expect(neighbour.received('signal')).toEqual([]);
});

test('links follow a seat to another server, and end there when it is removed', async () => {
  const redis = await startRedis();
  cleanUp(redis.stop);
  const shared = { REDIS_URL: redis.url, SECRET_KEY: 'k'.repeat(32) };
  const { server, meeting, host, member, mic, expectStopped } = await openMeeting(shared);
  const other = await startTestServer({ settings: { ...server.settings, PORT: '0' } });
  const guest = withMedia(await knock(server, meeting, 'Gus'));
  const voice = await admit(host);
  await Promise.all([host.media.publish(), guest.media.publish(), guest.media.watch([mic])]);
  await member.media.watch([mic, voice]);
  await Promise.all([expectFlow(guest, mic), expectFlow(member, voice)]);

  const moved = withMedia(await takeSeat(other, guest.ticket, guest.session));
  await Promise.all([expectStopped(guest, mic), expectStopped(member, voice)]);
  await Promise.all([moved.media.publish(), moved.media.watch([mic])]);
  await Promise.all([expectFlow(moved, mic), expectFlow(member, voice)]);

  await host.send('remove', voice);
  await Promise.all([expectStopped(moved, mic), expectStopped(member, voice)]);
});

test('a Janus that is down says so, and one that is back carries the meeting again', async () => {
  const { host, member, mic } = await openMeeting();
  await Promise.all([host.media.publish(), member.media.watch([mic])]);
  await expectFlow(member, mic);
  await janus.kill();
  await expect.poll(() => [host.media.lost.length, member.media.lost.length]).toEqual([1, 1]);
  const { error } = await member.media.watch([mic]);
  await janus.start();
  expect(error).toMatchObject({ code: 'unavailable', message: expect.stringContaining('not answering') });
  await Promise.all([host.media.publish(), member.media.watch([mic])]);
  await expectFlow(member, mic);
});

test('Janus refuses a server with the wrong secret', async () => {
  const { member, mic } = await openMeeting({ JANUS_SECRET: 'a guess' });
  expect((await member.media.watch([mic])).error?.message).toBe('The media server refused the connection.');
});

test('the doctor knows the right secret from a wrong one', async () => {
  expect((await findings(janus.settings)).Janus).toMatch(/^ok/);
  expect((await findings({ ...janus.settings, JANUS_SECRET: 'a guess' })).Janus).toMatch(/^broken: Janus refused/);
});
