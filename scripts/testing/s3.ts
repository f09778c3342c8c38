import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { CreateBucketCommand, S3Client } from '@aws-sdk/client-s3';
import { freePort } from '../freePort';
import { startService } from '../services';
import { pathOf, seaweedFs } from './programs';

/** A throwaway SeaweedFS on loopback, with one bucket, and the settings that lead to it. */
export async function startS3(): Promise<{ settings: Record<string, string>; stop: () => Promise<void> }> {
  const folder = mkdtempSync(join(tmpdir(), 'bpc-s3-'));
  const [accessKey, secretKey, Bucket] = ['test-key', 'test-secret', 'files'];
  const identities = [{ name: 'test', credentials: [{ accessKey, secretKey }], actions: ['Admin', 'Read', 'Write'] }];
  writeFileSync(join(folder, 's3.json'), JSON.stringify({ identities }));
  const ports = new Map<string, number>();
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const name of [`${part}.port`, `${part}.port.grpc`]) ports.set(name, await freePort());
  }
  const args = [
    ...['server', '-s3', '-s3.config=s3.json', '-s3.port.iceberg=0', `-dir=${folder}`, '-ip=127.0.0.1'],
    ...['-master.telemetry=false', '-master.volumeSizeLimitMB=64', '-volume.max=20', '-volume.minFreeSpace=0'],
    ...[`-filer.localSocket=${join(folder, 'filer.sock')}`, `-s3.localSocket=${join(folder, 's3.sock')}`],
    ...[...ports].map(([name, port]) => `-${name}=${port}`),
  ];
  const service = await startService(pathOf(seaweedFs), args, { cwd: folder, ready: /Start Seaweed S3 API Server/ });
  const endpoint = `http://127.0.0.1:${ports.get('s3.port')}`;
  const credentials = { accessKeyId: accessKey, secretAccessKey: secretKey };
  const client = new S3Client({ endpoint, credentials, region: 'us-east-1', forcePathStyle: true, maxAttempts: 8 });
  await client.send(new CreateBucketCommand({ Bucket }));
  client.destroy();
  return {
    settings: {
      S3_ENDPOINT: endpoint,
      S3_BUCKET: Bucket,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    async stop() {
      await service.stop('SIGKILL');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
