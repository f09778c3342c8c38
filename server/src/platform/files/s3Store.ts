import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { DeleteObjectCommand, GetObjectCommand, PutObjectCommand, S3Client } from '@aws-sdk/client-s3';
import { minute, second } from '../clock';
import type { S3Settings } from '../config';
import type { FileStore } from './fileStore';

export function s3Store({ bucket: Bucket, endpoint, region, accessKeyId, secretAccessKey }: S3Settings): FileStore {
  // The SDK warns of what its future releases will need, which is no concern of an operator's while ours is pinned.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED ??= 'true';
  const client = new S3Client({
    region,
    endpoint,
    credentials: { accessKeyId, secretAccessKey },
    // Stores other than Amazon's seldom have a host name for each bucket, or its newer checksums.
    forcePathStyle: endpoint !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // A paused video keeps its connection, so the default pool of 50 would soon block every other file.
    requestHandler: {
      connectionTimeout: 10 * second,
      socketTimeout: 5 * minute,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });
  return {
    async put(Key, localPath) {
      const ContentLength = (await stat(localPath)).size;
      const Body = createReadStream(localPath);
      try {
        await client.send(new PutObjectCommand({ Bucket, Key, Body, ContentLength }));
        // The answer can come before the stream has seen its end. Cut off then, the request would hold its connection.
        await finished(Body);
      } finally {
        Body.destroy();
      }
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      return (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable;
    },
    async remove(Key) {
      await client.send(new DeleteObjectCommand({ Bucket, Key }));
    },
  };
}
