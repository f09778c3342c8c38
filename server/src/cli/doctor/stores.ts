import type { Config } from '../../platform/config';
import { broken, inTime, off, ok, reasonOf, type Verdict, warning } from './finding';

export async function checkRedis({ redisUrl }: Config): Promise<Verdict> {
  if (!redisUrl) return off('One server needs none. Set REDIS_URL to run several.');
  const { Redis } = await import('ioredis');
  const client = new Redis(redisUrl, { lazyConnect: true, retryStrategy: () => null, disconnectTimeout: 0 });
  // The promise says only that the connection closed.
  let fault: Error | undefined;
  client.on('error', (error) => (fault ??= error));
  try {
    await inTime(client.connect().then(() => client.ping()));
    return ok('It answers.');
  } catch (error) {
    const cause = fault ?? (error as Error);
    return /NOAUTH|WRONGPASS|NOPERM/.test(cause.message)
      ? broken('Redis refused the user or password: check REDIS_URL.')
      : broken(`Redis cannot be used, as ${reasonOf(cause)}: check REDIS_URL.`);
  } finally {
    client.disconnect();
  }
}

const wrongRegion = broken('The bucket is in another region: correct S3_REGION.');

/** By S3's error code. A key that may only read, write and delete objects has no better question to ask. */
const answersToMissingFile: Record<string, Verdict> = {
  NoSuchKey: ok('The bucket is there, and takes the keys.'),
  NoSuchBucket: broken('There is no such bucket: create it, or correct S3_BUCKET.'),
  InvalidAccessKeyId: broken('The file store does not know this key: check S3_ACCESS_KEY_ID.'),
  SignatureDoesNotMatch: broken('The file store refused the secret: check S3_SECRET_ACCESS_KEY.'),
  RequestTimeTooSkewed: broken("The file store's clock disagrees with this machine's: set the time."),
  PermanentRedirect: wrongRegion,
  AuthorizationHeaderMalformed: wrongRegion,
  AccessDenied: warning('The key may not look into the bucket: make sure that it can get, put and delete objects.'),
};

export async function checkFileStore({ s3 }: Config): Promise<Verdict> {
  if (!s3) return off('Files are kept in the data folder. Set S3_BUCKET to keep them in a bucket.');
  const { s3Store } = await import('../../platform/files/s3Store');
  try {
    (await inTime(s3Store(s3).read('no-such-file'))).destroy();
    return broken('What answers at S3_ENDPOINT is not an S3 store: correct it.');
  } catch (error) {
    const otherwise = `The file store cannot be used, as ${reasonOf(error)}: check S3_ENDPOINT and S3_REGION.`;
    return answersToMissingFile[(error as Error).name] ?? broken(otherwise);
  }
}
