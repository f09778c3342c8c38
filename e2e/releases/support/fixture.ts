// A release's fixture is a folder:
//   server/         its data folder, with the database gzipped
//   answers.json    what its API answered
//   device.json     what its app had stored on one device
//   connected.json  the keys that someone in its second organisation holds
import { createHash } from 'node:crypto';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';
import type { SavedPasskey } from '../../../server/test/accounts/authenticator';
import { startTestServer, TestClock, type TestPerson } from '../../../server/test/support';
import { scratchDir } from '../../../server/test/support/storage';
import { signInWithPassword } from './signIn';

export const fixturesDir = fileURLToPath(new URL('../fixtures', import.meta.url));

/** Stands for the server's address, which is another in each run. */
export const addressMark = 'http://server.test';

export interface Facts {
  /** The server's clock is set to this, so that nothing has expired or fallen due. */
  recordedAt: string;
  password: string;
  emails: string[];
  apiToken: string;
  webhook: { path: string; conversationId: string };
}

export interface Answers extends Facts {
  reads: { email: string; path: string; body: object }[];
  files: { path: string; sha256: string }[];
}

export interface Connected {
  site: string;
  email: string;
  password: string;
  authenticatorKey: string;
  recoveryCode: string;
  passkey: SavedPasskey;
  issuer: string;
  /** Of a colleague in `room`. */
  pushToken: string;
  room: string;
}

export interface DeviceFixture {
  refreshToken: string;
  disk: Record<string, unknown>;
  /** The text of each file that waits to be sent. */
  blobs: Record<string, string>;
  /** What the person had before them. */
  seen: {
    conversationIds: string[];
    histories: Record<string, string[]>;
    queued: { conversationId: string; bodies: string[]; file: { name: string; text: string } };
    reaction: { messageId: string; emoji: string };
    draft: { conversationId: string; body: string; fileName: string };
    edit: { key: string; body: string };
    textDraft: { party: string; body: string };
    callNote: { callId: string; text: string };
    settings: { theme: object; emoji: object; lock: object };
  };
}

export const readJson = <Value>(folder: string, name: string) =>
  JSON.parse(readFileSync(join(folder, name), 'utf8')) as Value;

export function copyDataFolder(folder: string) {
  const copy = scratchDir();
  cpSync(join(folder, 'server'), copy, { recursive: true });
  const database = join(copy, 'chat.sqlite');
  writeFileSync(database, gunzipSync(readFileSync(`${database}.gz`)));
  rmSync(`${database}.gz`);
  return copy;
}

/** Today's server on a copy of a fixture's data folder. */
export async function openFixture(folder: string, { recordedAt, password, emails }: Facts) {
  const clock = new TestClock(recordedAt);
  const server = await startTestServer({ clock, settings: { DATA_DIR: copyDataFolder(folder) } });
  const people = new Map<string, TestPerson>();
  for (const email of emails) people.set(email, await signInWithPassword(server.url, email, password, clock));
  const owner = people.get(emails[0]!)!;

  async function get(person: TestPerson, path: string) {
    const headers = { authorization: `Bearer ${await person.accessToken()}` };
    const response = await fetch(server.url + path, { headers });
    if (!response.ok) throw new Error(`${path} answered ${await response.text()}`);
    return response;
  }

  return {
    server,
    clock,
    people,
    owner,
    async read(email: string, path: string) {
      const text = await (await get(people.get(email)!, path)).text();
      return JSON.parse(
        text.replaceAll(server.running.platform.config.publicUrl, addressMark).replaceAll(server.url, addressMark),
      );
    },
    download: async (path: string) => Buffer.from(await (await get(owner, path)).arrayBuffer()),
  };
}

export const sha256 = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** The address is in values as it is, and in keys escaped. */
export const readdressed = (text: string, from: string, to: string) =>
  text.replaceAll(from, to).replaceAll(encodeURIComponent(from), encodeURIComponent(to));
