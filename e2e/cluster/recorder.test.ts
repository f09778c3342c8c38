import { mkdirSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startRedis } from '../../scripts/testing/redis';
import { capturedSizes, connectSender } from '../../server/test/recordings/sender';
import { openStudio } from '../../server/test/recordings/studio';
import { startTestServer } from '../../server/test/support';
import { scratchDir } from '../../server/test/support/storage';

test('a recording that ends on one server takes in the track that another received', async () => {
  const redis = await startRedis();
  onTestFinished(redis.stop);
  const studio = await openStudio({ REDIS_URL: redis.url, SECRET_KEY: 'k'.repeat(32), FFMPEG_PATH: 'no-such-program' });
  const { server, clock } = studio;
  // The two share their finished files, as they would a bucket, and nothing else on disk.
  const [DATA_DIR, files] = [scratchDir(), join(server.settings.DATA_DIR, 'files')];
  mkdirSync(files);
  symlinkSync(files, join(DATA_DIR, 'files'));
  const other = await startTestServer({ clock, settings: { ...server.settings, DATA_DIR, PORT: '0' } });
  const talk = Array.from({ length: 50 }, () => Buffer.alloc(40, 0xf8));
  const id = await studio.begin();
  await (await studio.connect(id, 'ana')).speak(talk);
  const ben = await connectSender(DATA_DIR, (offer) => other.running.features.recordings.answer(id, 'ben', offer));
  clock.advance(1000);
  await ben.send(talk);

  expect(await studio.finish(id)).toMatchObject({ state: 'ready', durationSec: 2, files: [{}, {}] });
  await expect.poll(() => capturedSizes(DATA_DIR)).toEqual([]);
});
