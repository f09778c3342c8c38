import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { NewOrganisation, NewPerson } from '@bpc/protocol';
import { freePort } from '../../../scripts/freePort';
import { type Clock, systemClock } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { startServer } from '../../src/server';
import { cleanUp } from './cleanUp';
import { freshStorage, scratchDir } from './storage';
import { TestClient, TestPerson } from './testClient';

interface Options {
  settings?: Record<string, string>;
  clock?: Clock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** The real server, in this process, on a free port and empty storage. It is cleared away with the test. */
export async function startTestServer({ settings: given, clock = systemClock }: Options = {}) {
  const claim = new AbortController();
  cleanUp(() => claim.abort());
  const PORT = String(await freePort(claim.signal));
  const settings = { PORT, RATE_LIMITS: 'off', LOG_LEVEL: 'error', ...(await freshStorage()), ...given };
  const webAppDir = scratchDir();
  writeFileSync(join(webAppDir, 'index.html'), '<!doctype html><title>App</title>');

  const launch = () => startServer(readConfig(settings), clock, webAppDir);
  let running = await launch();
  let stopping: Promise<void> | undefined;
  const stop = () => (stopping ??= running.stop());
  cleanUp(stop);
  const { port, tls } = running.platform.config;
  settings.PORT = String(port);
  const url = `${tls ? 'https' : 'http'}://127.0.0.1:${port}`;
  let peopleAdded = 0;

  /** Signs a person in on one more device. */
  async function addDevice({ id, email }: { id: string; email: string }) {
    const { accessToken, refreshToken } = await running.features.accounts.sessions.open(id, {
      platform: 'api',
      name: 'Test',
    });
    return new TestPerson(url, clock, email, { accessToken, refreshToken });
  }

  return {
    url,
    /** With these, a command works on the same data. */
    settings,
    anonymous: new TestClient(url),
    get running() {
      return running;
    },
    stop,
    /** Stops, unless stopped already, and starts again with the same port and data. */
    async restart() {
      await stop();
      running = await launch();
      stopping = undefined;
    },
    createOrg(details: Partial<NewOrganisation> = {}) {
      const defaults = { name: 'Acme', plan: 'premium', country: 'US', timeZone: 'UTC' } as const;
      return running.features.accounts.organisations.create({ ...defaults, ...details });
    },
    /** A member, unless `details` say otherwise, who is signed in on one device. */
    async addPerson(org: { id: string }, displayName: string, details: Partial<NewPerson> = {}) {
      const person = { displayName, email: `person${++peopleAdded}@example.com`, role: 'member' as const, ...details };
      const { id } = await running.features.accounts.people.invite(org.id, person);
      return addDevice({ id, email: person.email });
    },
    addDevice,
  };
}
