import { resolve } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readConfig } from '../../src/platform/config';

const mistakes = {
  PORT: ['4000,', ':4000', 'localhost:4000', '4e3', '0x10', '-1', '70000', '"4000"'],
  HOST: ['http://0.0.0.0', '0.0.0.0:4000', '[::]', '*', "'0.0.0.0'"],
  PUBLIC_URL: [
    ...['chat.example.com', 'chat.example.com:8443', 'https//chat.example.com', 'https:chat.example.com'],
    ...['https://chat.example.com/app', 'https://https://chat.example.com', 'https://chat.example.com?a=1'],
    ...['https://me:hunter2@chat.example.com', 'http://0.0.0.0:4000', 'https://chat.example.com # ours'],
  ],
  TRUST_PROXY: ['true', '1', 'localhost', '*', '0.0.0.0/0', '10.0.0.0/33'],
  DATA_DIR: ['~/chat', '"/var/lib/chat"', '“/var/lib/chat”'],
  TLS_CERT: ['~/cert.pem'],
  SECRET_KEY: ['hunter2'],
  METRICS_TOKEN: ['hunter2'],
  DATABASE_URL: [
    ...['host=db password=hunter2', 'mysql://db/chat', 'jdbc:postgresql://db/chat', 'postgres:db/chat'],
    ...['postgres://me:hunter2#@db/chat', 'postgres://me:12#hunter2@db/chat', 'postgres://me:12/hunter2@db/chat'],
    'postgres://me:hunter2%@db/chat',
  ],
  REDIS_URL: ['localhost:6379', 'redis:6379', 'redis://'],
  S3_BUCKET: ['s3://files', 'files/chat'],
  S3_ENDPOINT: ['s3.example.com', 'minio:9000'],
  S3_REGION: ['EU (London)'],
  SMTP_URL: ['mail.example.com:587', 'smtp://me:hunter2/@mail.example.com', 'smtp://'],
  MAIL_FROM: ['Acme', 'Acme <chat@example.com'],
  TURN_URL: ['turn.example.com:3478', 'turn://turn.example.com', 'stun:a.example', 'turn:a:99999', 'turn:a?tcp', ','],
  JANUS_URL: ['http://127.0.0.1:8088/janus', '127.0.0.1:8188'],
  OUTBOUND_ALLOW: ['http://crm.internal', 'crm.internal:8080', '10.0.0.0/8', '*.internal'],
  APNS_URL: ['api.push.apple.com:443', 'sandbox'],
  FCM_URL: ['fcm.googleapis.com'],
  RECORDER_ADDRESS: ['example.com', '10.0.0.5:4000'],
  RECORDER_PORTS: ['40000', '40000:40999'],
  RATE_LIMITS: ['false', '0'],
  LOG_LEVEL: ['verbose', 'warning'],
};

test.each(Object.entries(mistakes))('a mistyped %s is named in one sentence that holds no secret', (name, values) => {
  for (const value of values) {
    expect(() => readConfig({ [name]: value }), value).toThrow(
      new RegExp(`^${name}: (Use|Write|Remove) (?!.*hunter2).*\\.$`),
    );
  }
});

test.each([
  [{ TLS_CERT: 'a' }, 'With TLS_CERT, set TLS_KEY too.'],
  [{ TLS_KEY: 'a' }, 'With TLS_KEY, set TLS_CERT too.'],
  [{ TLS_CERT: 'a', TLS_KEY: 'a', PUBLIC_URL: 'http://a.test' }, 'With TLS_CERT, PUBLIC_URL must start with https://.'],
  [{ SMTP_URL: 'smtp://a.test' }, 'With SMTP_URL, set MAIL_FROM and PUBLIC_URL too.'],
  [{ MAIL_FROM: 'a@example.com' }, 'With MAIL_FROM, set SMTP_URL too.'],
  [{ TURN_URL: 'turn:a.test', TURN_SECRET: ' ' }, 'With TURN_URL, set TURN_SECRET too.'],
  [{ TURN_SECRET: 'a' }, 'With TURN_SECRET, set TURN_URL too.'],
  [{ JANUS_SECRET: 'a' }, 'With JANUS_SECRET, set JANUS_URL too.'],
  [{ REDIS_URL: 'redis://a.test' }, 'With REDIS_URL, set DATABASE_URL too.'],
  [{ S3_BUCKET: 'a', S3_ACCESS_KEY_ID: 'a' }, 'With S3_BUCKET, set S3_SECRET_ACCESS_KEY too.'],
  [{ S3_ACCESS_KEY_ID: 'a', S3_SECRET_ACCESS_KEY: 'a' }, 'With S3_ACCESS_KEY_ID, set S3_BUCKET too.'],
  [{ APNS_KEY_ID: 'a' }, 'With APNS_KEY_ID, set APNS_KEY_FILE, APNS_TEAM_ID and APNS_TOPIC too.'],
])('half of %o is refused', (settings, sentence) => {
  expect(() => readConfig(settings)).toThrow(sentence);
});

test('line ends, spaces and capitals that cannot be misread change nothing', () => {
  const clean = {
    PORT: '8443',
    HOST: '::',
    PUBLIC_URL: 'https://chat.example.com',
    TRUST_PROXY: 'loopback,10.0.0.0/8',
    SECRET_KEY: 'k'.repeat(32),
    DATABASE_URL: 'postgres://me:p%23ss@db/chat?sslmode=require',
    OUTBOUND_ALLOW: 'crm.internal,[fd00::1]',
    TURN_URL: 'turn:[fd00::1]:3478,turns:a.test?transport=tcp',
    TURN_SECRET: 'shared',
    TRANSCRIBE_COMMAND: '"/opt/a b/run" "--fast"',
    LOG_LEVEL: 'info',
  };
  const typed = {
    ...clean,
    PUBLIC_URL: 'HTTPS://Chat.Example.com/',
    TRUST_PROXY: 'loopback, 10.0.0.0/8,',
    OUTBOUND_ALLOW: 'CRM.internal fd00::1',
    LOG_LEVEL: 'INFO',
    DATA_DIR: '',
  };
  const saved = Object.fromEntries(Object.entries(typed).map(([name, value]) => [name, ` ${value}\r`]));
  expect(readConfig(saved)).toEqual(readConfig(clean));
  expect(readConfig({ DATABASE_URL: 'postgres:///chat?host=/run/postgresql' }).dataDir).toBe(resolve('data'));
});

test('any text in any setting is either taken or refused by name', () => {
  const text = fc.oneof(fc.string(), fc.webUrl({ withQueryParameters: true, withFragments: true }));
  const property = fc.property(fc.constantFrom(...Object.keys(mistakes)), text, (name, value) => {
    try {
      readConfig({ [name]: value });
    } catch (error) {
      expect((error as Error).message).toMatch(new RegExp(`^(With )?${name}[:,] .*\\.$`));
    }
  });
  fc.assert(property, { seed: 12, numRuns: 300 });
});
