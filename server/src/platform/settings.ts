// What each environment variable may hold. No message repeats a value, which could be a secret.
import { isIP, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { emailField, parseInput } from '@bpc/protocol';
import * as z from 'zod';
import { recorderSettings } from './recorderSettings';

const portMessage = 'Use a port number from 0 to 65535.';
const hostName = /^[\w-]+(\.[\w-]+)*\.?$/;
const turnUrl = /^turns?:([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\?transport=(udp|tcp))?$/i;

const list = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
const rootKey = z.string().min(32, 'Use at least 32 characters.').optional();
const path = z
  .string()
  .refine((text) => !text.startsWith('~'), 'Write the full path, since ~ is not expanded here.')
  .transform((text) => resolve(text));
const megabytes = (least: number): z.ZodType<number, string> => {
  const message = `Use a whole number of megabytes, from ${least}, with no unit.`;
  return z
    .string()
    .regex(/^\d{1,9}$/, message)
    .transform(Number)
    .pipe(z.number().min(least, message));
};
const choice = <const Word extends string>(words: Word[], message: string): z.ZodType<Word, string> =>
  z.string().toLowerCase().pipe(z.enum(words, message));

function address(protocol: RegExp, example: string, hostname?: RegExp): z.ZodURL {
  const hint = example.includes('@') ? ', with any # / ? or % in the password percent-encoded' : '';
  const error = `Use an address such as ${example}${hint}.`;
  // A password with # or / in it can leave an address that is valid, but for another host.
  const isWhole = (url: string): boolean =>
    /^\w+:\/\//.test(url) && !/#|%(?![\da-f]{2})/i.test(url) && !new URL(url).pathname.includes('@');
  return z.url({ protocol, hostname, error, abort: true }).refine(isWhole, error);
}

const proxySchema = z
  .union([z.enum(['loopback', 'linklocal', 'uniquelocal']), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()])
  .refine((proxy) => !proxy.endsWith('/0'));

/** `chat@example.com`, or `Acme Chat <chat@example.com>`. */
const senderSchema = z
  .string()
  .transform((text) => {
    const [, name = '', address = text] = /^"?(.*?)"? *<(.*)>$/.exec(text) ?? [];
    return { name: name || 'Business Phone Chat', address };
  })
  .refine(({ address }) => emailField.safeParse(address).success, 'Use an address such as chat@example.com.');

/** `tcp://host:port`, or the path of a socket. */
const clamdSchema = z
  .string()
  .refine(
    (text) => text.startsWith('/') || (/^tcp:\/\/[^/@?#]+$/.test(text) && URL.canParse(text)),
    "Use an address such as tcp://127.0.0.1:3310, or a socket's full path.",
  )
  .transform((text) => {
    if (text.startsWith('/')) return { path: text };
    const { hostname, port } = new URL(text);
    return { host: hostname.replace(/^\[|\]$/g, ''), port: Number(port || 3310) };
  });

const settingsSchema = z.object({
  PORT: z.string().regex(/^\d+$/, portMessage).transform(Number).pipe(z.number().max(65535, portMessage)).default(4000),
  HOST: z
    .string()
    .refine((host) => isIP(host) || hostName.test(host), 'Use an address such as 127.0.0.1 or 0.0.0.0, with no port.')
    .default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://chat.example.com')
    .refine((url) => new URL(url).href === `${new URL(url).origin}/`, 'Use an address with no path.')
    .refine((url) => !/\/\/(0\.0\.0\.0|\[::\])/.test(url), 'Use the address that people type, not that of HOST.')
    .optional(),
  TLS_CERT: path.optional(),
  TLS_KEY: path.optional(),
  TRUST_PROXY: list
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      "Use loopback, or your proxies' addresses and ranges such as 10.0.0.0/8, with commas between them.",
    )
    .transform((proxies) => proxies.join())
    .optional(),
  DATA_DIR: path.prefault('./data'),
  DISK_RESERVE_MB: megabytes(0).default(100),
  DAILY_UPLOAD_MB: megabytes(1).default(2000),
  CLAMD_ADDRESS: clamdSchema.optional(),
  WEB_APP_DIR: path.optional(),
  SECRET_KEY: rootKey,
  NEW_SECRET_KEY: rootKey,
  DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
  REDIS_URL: address(/^rediss?$/, 'redis://:password@host:6379', /./).optional(),
  S3_BUCKET: z
    .string()
    .regex(/^[\w.-]+$/, "Use the bucket's name alone.")
    .optional(),
  S3_ENDPOINT: address(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: z
    .string()
    .regex(/^[\w-]+$/, 'Use a code such as eu-west-2.')
    .default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().default(''),
  S3_SECRET_ACCESS_KEY: z.string().default(''),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example.com', /./).optional(),
  MAIL_FROM: senderSchema.optional(),
  METRICS_TOKEN: z.string().min(16, 'Use at least 16 characters.').optional(),
  TURN_URL: list
    .refine(
      (urls) => urls.length > 0 && urls.every((url) => turnUrl.test(url) && URL.canParse(url.replace(':', '://'))),
      'Use an address such as turn:turn.example.com:3478.',
    )
    .optional(),
  TURN_SECRET: z.string().optional(),
  JANUS_URL: address(/^wss?$/, 'ws://127.0.0.1:8188').optional(),
  JANUS_SECRET: z.string().optional(),
  OUTBOUND_ALLOW: list
    .transform((hosts) => hosts.map((host) => (isIPv6(host) ? `[${host}]` : host).toLowerCase()))
    .refine(
      (hosts) => hosts.every((host) => hostName.test(host) || /^\[[\da-f:]+\]$/.test(host)),
      'Use host names or addresses such as crm.internal, with no scheme, port, range or star.',
    )
    .default([]),
  APNS_KEY_FILE: path.optional(),
  APNS_KEY_ID: z.string().default(''),
  APNS_TEAM_ID: z.string().default(''),
  APNS_TOPIC: z.string().default(''),
  APNS_URL: address(/^https?$/, 'https://api.sandbox.push.apple.com').default('https://api.push.apple.com'),
  FCM_KEY_FILE: path.optional(),
  FCM_URL: address(/^https?$/, 'https://fcm.googleapis.com').default('https://fcm.googleapis.com'),
  ...recorderSettings.shape,
  RATE_LIMITS: choice(['on', 'off'], 'Use on or off.').default('on'),
  LOG_LEVEL: choice(['debug', 'info', 'warn', 'error', 'silent'], 'Use debug, info, warn, error or silent.').default(
    'warn',
  ),
});

type Settings = z.output<typeof settingsSchema>;
type Name = keyof Settings;

/** Any of the first names is of no use without all of the second. */
const dependencies: [Name[], Name[]][] = [
  [['TLS_CERT'], ['TLS_KEY']],
  [['TLS_KEY'], ['TLS_CERT']],
  [['SMTP_URL'], ['MAIL_FROM', 'PUBLIC_URL']],
  [['MAIL_FROM'], ['SMTP_URL']],
  [['TURN_URL'], ['TURN_SECRET']],
  [['TURN_SECRET'], ['TURN_URL']],
  [['JANUS_SECRET'], ['JANUS_URL']],
  [['REDIS_URL'], ['DATABASE_URL']],
  [
    ['S3_BUCKET', 'S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
    ['S3_BUCKET', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'],
  ],
  [
    ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'],
    ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID', 'APNS_TOPIC'],
  ],
];

/** Throws one sentence that names the first setting at fault. A blank setting counts as not given. */
export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = new Map<string, string>();
  for (const name of Object.keys(settingsSchema.shape)) {
    // A file that was saved on Windows leaves a carriage return on each value.
    const value = environment[name]?.trim();
    if (!value) continue;
    if (name !== 'TRANSCRIBE_COMMAND' && /^(".*"|'.*'|“.*”)$/.test(value))
      throw new Error(`${name}: Remove the quotes, which have become part of the value.`);
    given.set(name, value);
  }
  const settings = parseInput(settingsSchema, Object.fromEntries(given));
  for (const [names, needed] of dependencies) {
    const name = names.find((each) => given.has(each));
    const missing = needed.filter((each) => !given.has(each));
    if (name && missing.length > 0)
      throw new Error(`With ${name}, set ${new Intl.ListFormat('en-GB').format(missing)} too.`);
  }
  if (settings.TLS_CERT && /^http:/i.test(settings.PUBLIC_URL ?? ''))
    throw new Error('With TLS_CERT, PUBLIC_URL must start with https://.');
  return settings;
}
