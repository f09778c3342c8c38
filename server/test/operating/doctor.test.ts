import { generateKeyPairSync } from 'node:crypto';
import { chmodSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import BetterSqlite from 'better-sqlite3';
import { generate } from 'selfsigned';
import { expect, test } from 'vitest';
import { freePort } from '../../../scripts/freePort';
import { MailServer } from '../../../scripts/testing/mailServer';
import { checkAddress } from '../../src/cli/doctor/address';
import { requireEssentials } from '../../src/cli/doctor/essentials';
import { day, systemClock } from '../../src/platform/clock';
import { readConfig } from '../../src/platform/config';
import { openPlatform } from '../../src/platform/platform';
import { startTestServer } from '../support';
import { cleanUp } from '../support/cleanUp';
import { scratchDir } from '../support/storage';
import { findings } from './findings';

const startWith = (settings: Record<string, string>) =>
  requireEssentials(readConfig({ DATA_DIR: scratchDir(), ...settings }));

function fileOf(text: string | Buffer) {
  const path = join(scratchDir(), 'file');
  writeFileSync(path, text);
  return path;
}

async function certificateFor(host: string, daysLeft: number) {
  const [notBeforeDate, notAfterDate] = [-400, daysLeft].map((days) => new Date(Date.now() + days * day));
  const extensions = [{ name: 'subjectAltName' as const, altNames: [{ type: 2 as const, value: host }] }];
  const options = { keyType: 'ec', algorithm: 'sha256', notBeforeDate, notAfterDate, extensions } as const;
  const pair = await generate([{ name: 'commonName', value: host }], options);
  return { TLS_CERT: fileOf(pair.cert), TLS_KEY: fileOf(pair.private) };
}

test('before the first start, it creates nothing', async () => {
  const DATA_DIR = join(scratchDir(), 'a', 'data');
  const said = await findings({ DATA_DIR });
  expect(said).toMatchObject({
    'Data folder': expect.stringMatching(/^ok: .* will be created/),
    Database: 'ok: SQLite, which the first start will set up.',
    'Web app': expect.stringMatching(/^broken: .*npm run build/),
    Mail: expect.stringMatching(/^off: .*SMTP_URL/),
  });
  expect(existsSync(join(DATA_DIR, '..'))).toBe(false);
  expect(await findings({ PORT: 'eighty' })).toEqual({ Settings: expect.stringMatching(/^broken: PORT/) });
});

test('it reads the database of a running server, and knows its key from another', async () => {
  const { settings, url } = await startTestServer();
  expect(await findings({ ...settings, PUBLIC_URL: url.replace('localhost', '127.0.0.1') })).toMatchObject({
    Database: expect.stringMatching(/^ok: .*up to date/),
    Key: expect.stringMatching(/^ok/),
    Server: expect.stringMatching(/^ok/),
  });
  await expect(startWith({ ...settings, SECRET_KEY: 'another'.repeat(5) })).rejects.toThrow(/^SECRET_KEY is not/);
});

test("it leaves a stopped server's folder as it was, and names what is wrong with it", async () => {
  const DATA_DIR = scratchDir();
  await (await openPlatform(readConfig({ DATA_DIR }), systemClock, () => {})).close();
  const contents = () => readdirSync(DATA_DIR).map((name) => [name, readFileSync(join(DATA_DIR, name), 'latin1')]);
  const before = contents();
  chmodSync(DATA_DIR, 0o755);
  expect((await findings({ DATA_DIR }))['Data folder']).toMatch(/^warning: .*chmod 700/);
  expect(contents()).toEqual(before);

  const path = join(DATA_DIR, 'chat.sqlite');
  new BetterSqlite(path).exec(`delete from kysely_migration where name > '0026'`).close();
  new BetterSqlite(path).exec(`insert into kysely_migration values ('9999-later', '')`).close();
  expect((await findings({ DATA_DIR })).Database).toMatch(/^broken: A newer release/);
  new BetterSqlite(path).exec(`delete from kysely_migration where name like '9999%'`).close();
  expect((await findings({ DATA_DIR })).Database).toMatch(/^ok: .*next start will run: \d+/);

  rmSync(join(DATA_DIR, 'secret.key'));
  await expect(startWith({ DATA_DIR })).rejects.toThrow(/^The key .* is missing: set SECRET_KEY/);
  writeFileSync(path, 'Not a database. '.repeat(100));
  await expect(startWith({ DATA_DIR })).rejects.toThrow(/chat.sqlite is damaged/);
});

test('a start is refused for a folder, program or service that is not there', async () => {
  const closed = `127.0.0.1:${await freePort()}`;
  const cases: [Record<string, string>, RegExp][] = [
    [{ DATA_DIR: join(fileOf(''), 'data') }, /is a file, so DATA_DIR/],
    [{ WEB_APP_DIR: scratchDir() }, /^WEB_APP_DIR .* holds no index.html/],
    [{ FFMPEG_PATH: scratchDir() }, /^FFMPEG_PATH/],
    [{ TRANSCRIBE_COMMAND: 'no-such-program --fast' }, /^TRANSCRIBE_COMMAND/],
    [{ DATABASE_URL: `postgres://me@${closed}/chat` }, /^PostgreSQL .* refused the connection: check DATABASE_URL.$/],
  ];
  for (const [settings, sentence] of cases) await expect(startWith(settings)).rejects.toThrow(sentence);
});

test('each fault of a certificate has its own sentence', async () => {
  const [good, other] = [await certificateFor('localhost', 90), await certificateFor('other.test', 90)];
  const cases: [Record<string, string>, RegExp][] = [
    [good, /^ok/],
    [other, /^warning: .* not for localhost/],
    [await certificateFor('localhost', 3), /^warning: .* expires on/],
    [await certificateFor('localhost', -3), /^broken: .* expired on/],
    [{ ...good, TLS_KEY: other.TLS_KEY }, /^broken: TLS_KEY is not the key of/],
    [{ TLS_CERT: good.TLS_KEY, TLS_KEY: good.TLS_CERT }, /^broken: TLS_CERT .* not a PEM certificate/],
    [{ ...good, TLS_KEY: `${good.TLS_KEY}.pem` }, /^broken: TLS_KEY .* does not exist/],
    [{ ...good, TLS_KEY: readFileSync(good.TLS_KEY, 'utf8') }, /^broken: TLS_KEY is a path that [\w ]+\.$/],
  ];
  for (const [settings, said] of cases) expect((await findings({ ...settings, FFMPEG_PATH: '-' })).TLS).toMatch(said);
});

test.each([
  [{}, /^ok/],
  [{ PUBLIC_URL: 'https://a.test', TRUST_PROXY: 'loopback' }, /^ok/],
  [{ PUBLIC_URL: 'https://a.test', TLS_CERT: 'a', TLS_KEY: 'a', HOST: '::' }, /^ok/],
  [{ HOST: '0.0.0.0' }, /^warning.*set PUBLIC_URL/],
  [{ PUBLIC_URL: 'http://a.test' }, /^warning.*use HTTPS/],
  [{ PUBLIC_URL: 'https://a.test' }, /^warning.*set TRUST_PROXY/],
  [{ PUBLIC_URL: 'https://a.test', TLS_CERT: 'a', TLS_KEY: 'a' }, /^warning.*set HOST/],
  [{ PUBLIC_URL: 'https://a.test', TRUST_PROXY: 'loopback', HOST: '0.0.0.0' }, /^warning.*remove HOST/],
])('the sense of %o', (settings, said) => {
  expect(Object.values(checkAddress(readConfig(settings))).join()).toMatch(said);
});

test('it signs in to the mail server and sends nothing', async () => {
  const smtp = await MailServer.start();
  cleanUp(() => smtp.stop());
  const base = { ...smtp.settings, PUBLIC_URL: 'http://localhost', FFMPEG_PATH: '-' };
  const mailWith = async (from = '', to = '') =>
    (await findings({ ...base, SMTP_URL: base.SMTP_URL.replace(from, to) })).Mail;
  expect(await mailWith()).toMatch(/^ok: .*took the password/);
  expect(await mailWith('p%40ss', 'hunter2')).toMatch(/^broken: .*refused the user or password/);
  expect(await mailWith('smtp:', 'smtps:')).toMatch(/^broken: .*does not speak TLS/);
  expect(smtp.mails).toEqual([]);
});

test('a push key of the wrong kind is named, and never quoted', async () => {
  const keyOn = (namedCurve: string) =>
    generateKeyPairSync('ec', { namedCurve }).privateKey.export({ type: 'pkcs8', format: 'pem' });
  const apple = { APNS_KEY_ID: 'K', APNS_TEAM_ID: 'T', APNS_TOPIC: 'org.example.chat' };
  const p8 = fileOf(keyOn('P-256'));
  expect(await findings({ ...apple, APNS_KEY_FILE: p8, FCM_KEY_FILE: p8 })).toMatchObject({
    'iOS push': expect.stringMatching(/^ok/),
    'Android push': `broken: FCM_KEY_FILE is ${p8}, which is not a Firebase service account's JSON key.`,
  });
  expect((await findings({ ...apple, APNS_KEY_FILE: fileOf(keyOn('P-384')) }))['iOS push']).toMatch(/not a .p8 key/);
});
