import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { Redis } from 'ioredis';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../../scripts/freePort';
import { startCoturn } from '../../scripts/testing/coturn';
import { startRedis } from '../../scripts/testing/redis';
import { startS3 } from '../../scripts/testing/s3';
import { findings } from '../../server/test/operating/findings';
import { freshStorage } from '../../server/test/support/storage';

const bucket = { S3_BUCKET: 'files', S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'hunter2' };

test('PostgreSQL and Redis', async () => {
  const [storage, redis] = [await freshStorage(), await startRedis()];
  onTestFinished(() => redis.stop());
  const settings = { ...storage, REDIS_URL: redis.url };
  expect(await findings(settings)).toMatchObject({
    Database: 'ok: PostgreSQL, which the first start will set up.',
    Redis: 'ok: It answers.',
  });
  const databaseAt = async (DATABASE_URL: string) => (await findings({ DATABASE_URL })).Database;
  expect(await databaseAt(`${storage.DATABASE_URL}_typo`)).toMatch(/^broken: .*no database of that name/);
  expect(await databaseAt(storage.DATABASE_URL.replace('test@', 'tset:hunter2@'))).toMatch(/refused the user/);

  const client = new Redis(redis.url);
  await client.config('SET', 'requirepass', 'right').finally(() => client.disconnect());
  for (const REDIS_URL of [redis.url, redis.url.replace('//', '//:hunter2@')])
    expect((await findings({ ...settings, REDIS_URL })).Redis).toMatch(/^broken: Redis refused the user or password/);
});

test('S3', async () => {
  const { settings, stop } = await startS3();
  onTestFinished(stop);
  const s3With = async (change = {}) => (await findings({ ...settings, ...change })).S3;
  expect(await s3With()).toMatch(/^ok/);
  expect(await s3With({ S3_BUCKET: 'flies' })).toMatch(/^broken: .*S3_BUCKET/);
  expect(await s3With({ S3_ACCESS_KEY_ID: 'other' })).toMatch(/^broken: .*S3_ACCESS_KEY_ID/);
  expect(await s3With({ S3_SECRET_ACCESS_KEY: 'hunter2' })).toMatch(/^broken: .*S3_SECRET_ACCESS_KEY/);
});

test('coturn, over UDP and TCP', async () => {
  const { settings, stop } = await startCoturn();
  onTestFinished(stop);
  for (const TURN_URL of [settings.TURN_URL, `${settings.TURN_URL}?transport=tcp`]) {
    expect((await findings({ ...settings, TURN_URL })).TURN).toMatch(/^ok: The secret got a relayed address/);
    expect((await findings({ TURN_URL, TURN_SECRET: 'hunter2' })).TURN).toMatch(/^broken: .*refused the secret/);
  }
});

test('ffmpeg and PocketSphinx', async () => {
  expect(await findings({})).toMatchObject({
    ffmpeg: 'ok: It runs, and can write AAC and H.264.',
    Transcriber: expect.stringMatching(/^ok: .*pocketsphinx/),
  });
  expect((await findings({ FFMPEG_PATH: 'false' })).ffmpeg).toMatch(/^broken: false is not a working ffmpeg/);
});

async function silentPort() {
  const server = createServer((socket) => void socket.on('error', () => {}).unref()).listen(0, '127.0.0.1');
  onTestFinished(() => void server.close());
  await once(server, 'listening');
  return (server.address() as AddressInfo).port;
}

test.each([
  ['refused the connection', freePort],
  ['did not answer in time', silentPort],
])('every service that %s is named', async (reason, port) => {
  const at = `127.0.0.1:${await port()}`;
  const said = await findings({
    ...bucket,
    S3_ENDPOINT: `http://${at}`,
    DATABASE_URL: `postgres://me:hunter2@${at}/chat`,
    REDIS_URL: `redis://:hunter2@${at}`,
    SMTP_URL: `smtp://me:hunter2@${at}`,
    MAIL_FROM: 'chat@example.com',
    PUBLIC_URL: `http://${at}`,
    TURN_URL: `turn:${at}?transport=tcp`,
    TURN_SECRET: 'hunter2',
    JANUS_URL: `ws://${at}`,
  });
  for (const part of ['Database', 'Redis', 'S3', 'Mail', 'TURN'])
    expect(said[part]).toMatch(RegExp(`^broken.*${reason}`));
  expect(said.Server).toMatch(RegExp(`^warning.*${reason}`));
  expect(said.Janus).toMatch(/^broken: Janus does not answer/);
});
