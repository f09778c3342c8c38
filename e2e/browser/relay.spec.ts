import { expect, type Page } from '@playwright/test';
import { startCoturn, type TurnServer } from '../../scripts/testing/coturn';
import { type Clock, hour, minute, systemClock } from '../../server/src/platform/clock';
import type { Platform } from '../../server/src/platform/platform';
import { iceServersFor } from '../../server/src/platform/turn';
import { caller, dial, expectSound, press } from '../support/calls';
import { test } from '../support/fixtures';

let turn: TurnServer;
test.beforeAll(async () => void (turn = await startCoturn()));
test.afterAll(() => turn.stop());

/** From now on the page finds no way but the relay, as behind a strict firewall. */
const forceRelay = (page: Page) =>
  page.evaluate(() => {
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, iceTransportPolicy: 'relay' });
      }
    };
  });

const routeOf = (page: Page) =>
  page.evaluate(async () => {
    const stats = await window.media.connections.at(-1)!.getStats();
    let pairId = '';
    stats.forEach(({ selectedCandidatePairId }) => (pairId = selectedCandidatePairId ?? pairId));
    return stats.get(stats.get(pairId).localCandidateId).candidateType;
  });

/** What the relay says to credentials that the server made this long ago: `relay`, or an error's code. */
function tryCredentials(page: Page, ageMs: number) {
  const clock: Clock = { ...systemClock, now: () => new Date(Date.now() - ageMs) };
  const config = { turn: { urls: [turn.settings.TURN_URL], secret: turn.settings.TURN_SECRET } };
  return page.evaluate(
    (iceServers) =>
      new Promise((resolve) => {
        const connection = new RTCPeerConnection({ iceServers });
        connection.onicecandidate = ({ candidate }) => candidate && resolve(candidate.type);
        connection.onicecandidateerror = ({ errorCode }) => errorCode < 600 && resolve(errorCode);
        connection.createDataChannel('probe');
        void connection.setLocalDescription();
      }),
    iceServersFor({ config, clock } as Platform, 'someone'),
  );
}

test('a call goes through coturn, which refuses expired credentials @wide', async ({ privateServer, newTeam }) => {
  const team = newTeam(await privateServer({ settings: turn.settings }));
  const ana = await caller(team, 'Ana Silva');
  const ben = await caller(team, 'Ben Okafor');
  const pages = [ana.page, ben.page];
  await Promise.all(pages.map(forceRelay));
  await dial(ana.page, ben);
  await press(ben.page, 'Accept');
  await Promise.all(pages.map((page) => expectSound(page)));
  expect(await Promise.all(pages.map(routeOf))).toEqual(['relay', 'relay']);

  expect(await tryCredentials(ana.page, hour - 5 * minute)).toBe('relay');
  expect(await tryCredentials(ana.page, hour + minute)).toBe(401);
});
