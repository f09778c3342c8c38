import type { NetConnectOpts } from 'node:net';
import { type RecorderSettings, toRecorderSettings } from './recorderSettings';
import { readSettings } from './settings';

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
  /** The free space that files must leave for the database. */
  diskReserveBytes: number;
  /** For each person. */
  dailyUploadBytes: number;
  clamd?: NetConnectOpts;
  webAppDir?: string;
  secretKey?: string;
  /** Only `key rotate` reads it. */
  newSecretKey?: string;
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
  const settings = readSettings(environment);
  const { TLS_CERT: certFile, TLS_KEY: keyFile } = settings;
  const tls = certFile && keyFile ? { certFile, keyFile } : undefined;
  return {
    port: settings.PORT,
    host: settings.HOST,
    publicUrl: new URL(settings.PUBLIC_URL ?? `${tls ? 'https' : 'http'}://localhost:${settings.PORT}`).origin,
    tls,
    trustProxy: settings.TRUST_PROXY,
    dataDir: settings.DATA_DIR,
    diskReserveBytes: settings.DISK_RESERVE_MB * 2 ** 20,
    dailyUploadBytes: settings.DAILY_UPLOAD_MB * 2 ** 20,
    clamd: settings.CLAMD_ADDRESS,
    webAppDir: settings.WEB_APP_DIR,
    secretKey: settings.SECRET_KEY,
    newSecretKey: settings.NEW_SECRET_KEY,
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
    outboundAllow: settings.OUTBOUND_ALLOW,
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
