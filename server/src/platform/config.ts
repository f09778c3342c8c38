import { resolve } from 'node:path';
import { emailField, parseInput } from '@bpc/protocol';
import * as z from 'zod';
import { type RecorderSettings, recorderSettings, toRecorderSettings } from './recorderSettings';

const portMessage = 'Use a port number from 0 to 65535.';

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

/** `chat@example.com`, or `Acme Chat <chat@example.com>`. */
const senderSchema = z
  .string()
  .transform((text) => {
    const [, name = '', address = text] = /^"?(.*?)"? *<(.*)>$/.exec(text) ?? [];
    return { name: name || 'Business Phone Chat', address };
  })
  .refine(({ address }) => emailField.safeParse(address).success, 'Use an address such as chat@example.com.');

const settingsSchema = z
  .object({
    PORT: z.coerce.number(portMessage).int(portMessage).min(0, portMessage).max(65535, portMessage).default(4000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: z
      .url({ protocol: /^https?$/, error: 'Use an address such as https://chat.example.com.', abort: true })
      .refine((url) => new URL(url).pathname === '/', 'Use an address with no path.')
      .optional(),
    TLS_CERT: z.string().optional(),
    TLS_KEY: z.string().optional(),
    TRUST_PROXY: z
      .string()
      .refine(
        (list) => list.split(',').every((proxy) => proxySchema.safeParse(proxy.trim()).success),
        'Use loopback, or addresses and ranges such as 10.0.0.0/8, with commas between them.',
      )
      .optional(),
    DATA_DIR: z.string().default('./data'),
    WEB_APP_DIR: z.string().optional(),
    SECRET_KEY: z.string().min(32, 'Use at least 32 characters.').optional(),
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'Use a postgres:// address.' }).optional(),
    REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'Use a redis:// address.' }).optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: z.url({ protocol: /^https?$/, error: 'Use an address such as https://s3.example.com.' }).optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().default(''),
    S3_SECRET_ACCESS_KEY: z.string().default(''),
    SMTP_URL: z
      .url({
        protocol: /^smtps?$/,
        hostname: /./,
        error: 'Use an address such as smtps://user:password@mail.example.com.',
      })
      .optional(),
    MAIL_FROM: senderSchema.optional(),
    METRICS_TOKEN: z.string().min(16, 'Use at least 16 characters.').optional(),
    TURN_URL: z
      .string()
      .transform((list) => list.split(',').map((url) => url.trim()))
      .refine(
        (urls) => urls.every((url) => /^turns?:[^/\s]+$/.test(url)),
        'Use an address such as turn:turn.example.com:3478.',
      )
      .optional(),
    TURN_SECRET: z.string().optional(),
    JANUS_URL: z.url({ protocol: /^wss?$/, error: 'Use an address such as ws://127.0.0.1:8188.' }).optional(),
    JANUS_SECRET: z.string().optional(),
    OUTBOUND_ALLOW: z.string().default(''),
    APNS_KEY_FILE: z.string().optional(),
    APNS_KEY_ID: z.string().default(''),
    APNS_TEAM_ID: z.string().default(''),
    APNS_TOPIC: z.string().default(''),
    APNS_URL: z.url().default('https://api.push.apple.com'),
    FCM_KEY_FILE: z.string().optional(),
    FCM_URL: z.url().default('https://fcm.googleapis.com'),
    ...recorderSettings.shape,
    RATE_LIMITS: z.enum(['on', 'off'], 'Use on or off.').default('on'),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('warn'),
  })
  .refine((settings) => !settings.TLS_CERT === !settings.TLS_KEY, 'Set both TLS_CERT and TLS_KEY, or neither.')
  .refine(
    (settings) => !settings.SMTP_URL || (settings.MAIL_FROM && settings.PUBLIC_URL),
    'With SMTP_URL, set MAIL_FROM and PUBLIC_URL too.',
  )
  .refine((settings) => !settings.TURN_URL === !settings.TURN_SECRET, 'Set both TURN_URL and TURN_SECRET, or neither.')
  .refine((settings) => !settings.REDIS_URL || settings.DATABASE_URL, 'With REDIS_URL, set DATABASE_URL too.')
  .refine(
    (settings) => !settings.S3_BUCKET || (settings.S3_ACCESS_KEY_ID && settings.S3_SECRET_ACCESS_KEY),
    'With S3_BUCKET, set S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY too.',
  )
  .refine(
    (settings) => !settings.APNS_KEY_FILE || (settings.APNS_KEY_ID && settings.APNS_TEAM_ID && settings.APNS_TOPIC),
    'With APNS_KEY_FILE, set APNS_KEY_ID, APNS_TEAM_ID and APNS_TOPIC too.',
  );

export type ApnsSettings = Record<'keyFile' | 'keyId' | 'teamId' | 'topic' | 'url', string>;
export type S3Settings = Record<'bucket' | 'region' | 'accessKeyId' | 'secretAccessKey', string> & {
  endpoint?: string;
};
export type MailSettings = { url: string; from: { name: string; address: string } };
export type JanusSettings = { url: string; secret?: string };
export type FcmSettings = Record<'keyFile' | 'url', string>;

export interface Config {
  port: number;
  host: string;
  /** An origin, with no closing slash. */
  publicUrl: string;
  tls?: { certFile: string; keyFile: string };
  trustProxy?: string;
  dataDir: string;
  webAppDir?: string;
  secretKey?: string;
  databaseUrl?: string;
  redisUrl?: string;
  s3?: S3Settings;
  mail?: MailSettings;
  metricsToken?: string;
  turn?: { urls: string[]; secret: string };
  janus?: JanusSettings;
  /** Private hosts that addresses from users may lead to. */
  outboundAllow: string[];
  apns?: ApnsSettings;
  fcm?: FcmSettings;
  recorder: RecorderSettings;
  rateLimits: boolean;
  logLevel: string;
}

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const settings = parseInput(settingsSchema, given);
  const { TLS_CERT: certFile, TLS_KEY: keyFile } = settings;
  const tls = certFile && keyFile ? { certFile, keyFile } : undefined;
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: new URL(settings.PUBLIC_URL ?? `${tls ? 'https' : 'http'}://localhost:${settings.PORT}`).origin,
    tls,
    trustProxy: settings.TRUST_PROXY,
    dataDir: resolve(settings.DATA_DIR),
    webAppDir: settings.WEB_APP_DIR && resolve(settings.WEB_APP_DIR),
    secretKey: settings.SECRET_KEY,
    databaseUrl: settings.DATABASE_URL,
    redisUrl: settings.REDIS_URL,
    s3: settings.S3_BUCKET
      ? {
          bucket: settings.S3_BUCKET,
          endpoint: settings.S3_ENDPOINT,
          region: settings.S3_REGION,
          accessKeyId: settings.S3_ACCESS_KEY_ID,
          secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
        }
      : undefined,
    mail: settings.SMTP_URL && settings.MAIL_FROM ? { url: settings.SMTP_URL, from: settings.MAIL_FROM } : undefined,
    metricsToken: settings.METRICS_TOKEN,
    turn:
      settings.TURN_URL && settings.TURN_SECRET ? { urls: settings.TURN_URL, secret: settings.TURN_SECRET } : undefined,
    janus: settings.JANUS_URL ? { url: settings.JANUS_URL, secret: settings.JANUS_SECRET } : undefined,
    outboundAllow: settings.OUTBOUND_ALLOW.toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
    apns: settings.APNS_KEY_FILE
      ? {
          keyFile: settings.APNS_KEY_FILE,
          keyId: settings.APNS_KEY_ID,
          teamId: settings.APNS_TEAM_ID,
          topic: settings.APNS_TOPIC,
          url: settings.APNS_URL,
        }
      : undefined,
    fcm: settings.FCM_KEY_FILE ? { keyFile: settings.FCM_KEY_FILE, url: settings.FCM_URL } : undefined,
    recorder: toRecorderSettings(settings),
    rateLimits: settings.RATE_LIMITS === 'on',
    logLevel: settings.LOG_LEVEL,
  };
}
