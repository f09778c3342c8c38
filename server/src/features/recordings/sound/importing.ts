import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { limits, Refusal } from '@bpc/protocol';
import { fileTypeFromFile } from 'file-type';
import { hour, second } from '../../../platform/clock';
import type { DiskSpace } from '../../../platform/files/diskSpace';
import { measureSound } from './containers';
import { isMissingProgram, m4aBytesPerSecond, type Programs } from './programs';

const maxDurationMs = hour;

/** Copies a sound file into a scratch folder: as M4A, or without ffmpeg as it is. */
export async function importSound(
  givenPath: string,
  folder: string,
  programs: Programs,
  space: DiskSpace,
): Promise<{ path: string; extension: string; durationMs: number }> {
  const name = basename(givenPath);
  const unreadable = (): Refusal => new Refusal('invalid', `The file "${name}" does not exist, or cannot be read.`);
  const notSound = (): Refusal => new Refusal('invalid', `"${name}" is not an audio file. Use WAV, MP3, M4A or Ogg.`);
  const facts = await stat(givenPath).catch(() => undefined);
  if (!facts?.isFile()) throw unreadable();
  if (facts.size > limits.fileBytes)
    throw new Refusal('too_large', `An audio file can be at most ${limits.fileBytes / 2 ** 20} MB.`);
  const [copy, converted] = [join(folder, 'given'), join(folder, 'converted')];
  await space.save(createReadStream(givenPath), copy).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EACCES' ? unreadable() : error;
  });
  const maxSeconds = maxDurationMs / second + 1;
  const path = await space.withRoom(maxSeconds * m4aBytesPerSecond, () =>
    programs.mixToM4a([{ path: copy, delayMs: 0 }], converted, maxSeconds).then(
      () => converted,
      (error: unknown) => {
        if (isMissingProgram(error)) return copy;
        throw programs.isStopped ? error : notSound();
      },
    ),
  );
  const durationMs = await measureSound(path);
  const extension = (await fileTypeFromFile(path))?.ext;
  if (durationMs <= 0 || !extension) throw notSound();
  if (durationMs > maxDurationMs + second / 2)
    throw new Refusal('too_large', 'An audio file can be at most an hour long.');
  return { path, extension, durationMs };
}
