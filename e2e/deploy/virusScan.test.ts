import { readFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { routes } from '@bpc/protocol';
import { expect, onTestFinished, test, vi } from 'vitest';
import { pretendVirus, startClamd } from '../../scripts/testing/clamd';
import { numbers, openPhones } from '../../server/test/calls/phones';
import { fileOf, silentWav } from '../../server/test/calls/sounds';
import { faxIn, pdfOf } from '../../server/test/fax/papers';
import { fileForm, onDisk, upload } from '../../server/test/files/upload';
import { findings } from '../../server/test/operating/findings';
import type { TestPerson } from '../../server/test/support';
import { scratchDir } from '../../server/test/support/storage';

const harmful = { code: 'invalid', message: expect.stringMatching(/found something harmful/) };
const infect = (bytes: Buffer) => Buffer.concat([bytes, Buffer.from(pretendVirus)]);
const attempt = (person: TestPerson, bytes: string | Buffer) =>
  person.attempt(routes.uploadAttachment, { query: {}, body: fileForm('file.bin', bytes) });

async function scanner(...lines: string[]) {
  const clamd = await startClamd(scratchDir(), lines);
  onTestFinished(() => clamd.stop());
  return clamd;
}

test('an infected attachment, photo, fax or voicemail is refused and logged, and clean ones are kept', async () => {
  const { tcpAddress } = await scanner();
  const { server, ana, ring } = await openPhones({ CLAMD_ADDRESS: tcpAddress, FFMPEG_PATH: 'no-such-program' });
  const recorded = vi.spyOn(server.running.platform.securityLog, 'record');
  for (const bytes of [infect(Buffer.alloc(3_000_000, 'text ')), gzipSync(infect(Buffer.alloc(500, 'text ')))])
    expect(await attempt(ana, bytes)).toMatchObject({ status: 400, body: { error: harmful } });
  await expect(ana.call(routes.setPhoto, { body: fileForm('me.png', pretendVirus) })).rejects.toMatchObject(harmful);
  await expect(faxIn(server, numbers.customer, numbers.ana, infect(await pdfOf(1)))).rejects.toMatchObject(harmful);
  const voicemailPath = fileOf(infect(readFileSync(silentWav())));
  await expect(ring(numbers.customer, numbers.ana, { voicemailPath })).rejects.toMatchObject(harmful);
  const found = (userId?: string) => ['virusFound', { userId, signature: 'Tests.Pretend.UNOFFICIAL' }];
  expect(recorded.mock.calls).toEqual([found(ana.id), found(ana.id), found(ana.id), found(), found()]);
  expect(onDisk(server)).toEqual([]);

  const files = await Promise.all(['', 'Clean'].map((text) => upload(ana, 'notes.txt', text)));
  expect((await ana.request('GET', `/attachments/${files[1].id}`)).body).toBe('Clean');
  await faxIn(server, numbers.customer, numbers.ana);
  await ring(numbers.customer, numbers.ana, { voicemailPath: silentWav() });
  expect(onDisk(server)).toHaveLength(4);
});

test('nothing gets past a scanner that is away, or that cannot take the whole file', async () => {
  const clamd = await scanner('StreamMaxLength 2M', 'MaxFileSize 1M', 'AlertExceedsMax yes');
  for (const CLAMD_ADDRESS of [clamd.socketPath, clamd.tcpAddress]) {
    const { server, ana } = await openPhones({ CLAMD_ADDRESS, LOG_LEVEL: 'silent' });
    for (const megabytes of [1.5, 3, 20])
      expect((await attempt(ana, Buffer.alloc(megabytes * 2 ** 20, 'text '))).body.error).toMatchObject({
        code: 'too_large',
      });
    await clamd.stop();
    expect(await attempt(ana, 'Clean')).toMatchObject({ status: 503, body: { error: { code: 'unavailable' } } });
    expect(onDisk(server)).toEqual([]);
    await clamd.start();
    expect((await attempt(ana, 'Clean')).status).toBe(200);
  }
});

test("the doctor reaches clamd, and knows Debian's limits from the right ones", async () => {
  const said = async (CLAMD_ADDRESS: string) => (await findings({ CLAMD_ADDRESS }))['Virus scan'];
  expect(await said('')).toMatch(/^off/);
  const debian = ['StreamMaxLength 25M', 'MaxFileSize 25M'];
  expect(await said((await scanner(...debian)).socketPath)).toMatch(/^warning: .*AlertExceedsMax/);
  expect(await said((await scanner(...debian, 'AlertExceedsMax yes')).socketPath)).toMatch(
    /^warning: .*StreamMaxLength/,
  );
  const right = await scanner('StreamMaxLength 110M', 'MaxFileSize 110M', 'MaxScanSize 400M', 'AlertExceedsMax yes');
  expect(await said(right.tcpAddress)).toMatch(/^ok/);
  await right.stop();
  expect(await said(right.tcpAddress)).toMatch(/^broken: .*refused the connection/);
  expect(await said(`${right.socketPath}.typo`)).toMatch(/^broken: .*socket is not there/);
});
