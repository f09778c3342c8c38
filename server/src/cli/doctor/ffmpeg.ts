import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { Config } from '../../platform/config';
import { broken, ok, patienceMs, type Verdict, warning } from './finding';
import { checkFfmpegIsThere } from './machine';

export async function checkFfmpeg(config: Config): Promise<Verdict> {
  const presence = checkFfmpegIsThere(config);
  if (presence.status !== 'ok') return presence;
  const { ffmpeg } = config.recorder;
  const options = { timeout: patienceMs, killSignal: 'SIGKILL' } as const;
  const { stdout } = await promisify(execFile)(ffmpeg, ['-encoders'], options).catch(() => ({ stdout: '' }));
  if (!stdout.includes(' aac '))
    return broken(`${ffmpeg} is not a working ffmpeg: install one, or correct FFMPEG_PATH.`);
  return stdout.includes(' libx264 ')
    ? ok('It runs, and can write AAC and H.264.')
    : warning('This ffmpeg cannot make the video of a recorded meeting: install one with libx264.');
}
