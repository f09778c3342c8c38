import { gzipSync } from 'node:zlib';
import { limits } from '@bpc/protocol';
import type { Config } from '../../platform/config';
import { scanWithClamd } from '../../platform/files/clamd';
import { megabyte } from '../../platform/files/diskSpace';
import { scanLimitMs } from '../../platform/files/virusScan';
import { broken, off, ok, patienceMs, reasonOf, type Verdict, warning } from './finding';

/** Harmless, but packed more deeply than clamd unpacks, so that it shows what happens to what is not scanned whole. */
function deeplyPacked(): Buffer {
  let bytes = Buffer.from('A test of the limits of the scanner.');
  for (let depth = 0; depth < 120; depth++) bytes = gzipSync(bytes);
  return bytes;
}

export async function checkScanner({ clamd }: Config): Promise<Verdict> {
  if (!clamd) return off('Files are not scanned for viruses. Set CLAMD_ADDRESS for that.');
  const scan = async (chunks: Buffer[], withinMs = patienceMs): Promise<string> =>
    (await scanWithClamd(clamd, chunks, withinMs)).found;
  try {
    if ((await scan([deeplyPacked()])) === 'nothing')
      return warning('clamd passes what it cannot scan whole: set AlertExceedsMax to yes in clamd.conf.');
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    const reason = { ENOENT: 'its socket is not there', EACCES: 'this user may not open its socket' }[code];
    return broken(
      `Files are refused, since clamd cannot be used, as ${reason ?? reasonOf(error)}: check CLAMD_ADDRESS.`,
    );
  }
  const megabytes = limits.fileBytes / megabyte;
  const largest = await scan(new Array<Buffer>(megabytes).fill(Buffer.alloc(megabyte)), scanLimitMs).catch(
    () => 'no answer',
  );
  return largest === 'nothing'
    ? ok(`clamd scans files of ${megabytes} MB. The age of its signatures is not checked.`)
    : warning(
        `clamd did not pass ${megabytes} MB of zeros: check StreamMaxLength, MaxFileSize and MaxScanSize in clamd.conf.`,
      );
}
