import { accessSync, constants, existsSync, statSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';
import { engines } from '../../../../package.json';
import { pocketsphinx } from '../../features/recordings/sound/programs';
import type { Config } from '../../platform/config';
import { freeBytesAt, megabyte } from '../../platform/files/diskSpace';
import { broken, off, ok, type Verdict, warning } from './finding';
import { sqliteFileName } from '../../platform/database/sqlite';

export function mayUse(path: string, mode: number): boolean {
  try {
    accessSync(path, mode);
    return true;
  } catch {
    return false;
  }
}

const nearestExisting = (path: string): string => (existsSync(path) ? path : nearestExisting(dirname(path)));

export function checkNode(): Verdict {
  const [version, needed] = [process.versions.node, engines.node.replace('>=', '')];
  return version.localeCompare(needed, 'en', { numeric: true }) < 0
    ? broken(`Node.js ${version} is too old: install ${needed} or later.`)
    : ok(`Version ${version}.`);
}

export function checkDataFolder({ dataDir }: Config): Verdict {
  const existing = nearestExisting(dataDir);
  const stats = statSync(existing);
  if (!stats.isDirectory()) return broken(`${existing} is a file, so DATA_DIR cannot lead there: choose a folder.`);
  // A command that was run as root can leave these out of the server's reach.
  const contents = [sqliteFileName, 'files', 'incoming', 'recordings'].map((name) => join(dataDir, name));
  const locked = [existing, ...contents.filter((path) => existsSync(path))].find(
    (path) => !mayUse(path, constants.R_OK | constants.W_OK),
  );
  if (locked) return broken(`This user cannot write to ${locked}: change its owner, or check DATA_DIR.`);
  if (existing !== dataDir) return ok(`${dataDir} will be created at the first start.`);
  if (stats.mode & 0o077) return warning(`Other users of this machine can open ${dataDir}: run chmod 700 on it.`);
  return ok(`${dataDir} is writable and private.`);
}

export function checkFreeSpace({ dataDir, diskReserveBytes }: Config): Verdict {
  const freeBytes = freeBytesAt(nearestExisting(dataDir));
  const [free, reserve] = [Math.floor(freeBytes / megabyte), diskReserveBytes / megabyte];
  if (free - reserve >= 2048) return ok(`${(free / 1024).toFixed(1)} GB free. Files stop at ${reserve} MB.`);
  const found = `Only ${free} MB is free for DATA_DIR`;
  return free > reserve
    ? warning(`${found}: make room, since files and recordings are refused at ${reserve} MB.`)
    : broken(`${found}, and DISK_RESERVE_MB keeps ${reserve} for messages, so files are refused: make room.`);
}

export function checkWebApp({ webAppDir }: Config, builtDir?: string): Verdict {
  const folder = webAppDir ?? builtDir;
  if (!folder || existsSync(join(folder, 'index.html'))) return ok('It is built.');
  return broken(
    webAppDir
      ? `WEB_APP_DIR is ${folder}, which holds no index.html: correct it, or leave it out.`
      : 'The web app is not built: run npm run build in the checkout, or install again.',
  );
}

function findProgram(name: string): string | undefined {
  const places = name.includes('/') ? [name] : (process.env.PATH ?? '').split(delimiter).map((dir) => join(dir, name));
  return places.find((path) => mayUse(path, constants.X_OK) && statSync(path).isFile());
}

export function checkFfmpegIsThere({ recorder: { ffmpeg } }: Config): Verdict {
  const path = findProgram(ffmpeg);
  if (path) return ok(`${path} is there.`);
  return ffmpeg === 'ffmpeg'
    ? off('Recordings are not mixed or transcribed: install ffmpeg for that.')
    : broken(`FFMPEG_PATH is ${ffmpeg}, which is not a program that this user can run.`);
}

export function checkTranscriber(config: Config): Verdict {
  const { transcriber } = config.recorder;
  const [name = ''] = transcriber ?? pocketsphinx;
  const path = findProgram(name);
  if (!path) {
    return transcriber
      ? broken('TRANSCRIBE_COMMAND does not start with a program that this user can run.')
      : off('Voicemail has no transcripts: install pocketsphinx and pocketsphinx-en-us, or set TRANSCRIBE_COMMAND.');
  }
  return checkFfmpegIsThere(config).status === 'ok'
    ? ok(`${path} is there.`)
    : warning('Voicemail has no transcripts until you install ffmpeg.');
}
