import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';
import { hour, minute } from '../../../platform/clock';
import type { RecorderSettings } from '../../../platform/recorderSettings';

export interface Source {
  path: string;
  delayMs: number;
}

/** Formats that hold their own sound. Playlists and scripts, which name other files or addresses, are not among them. */
const inputGuard = [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', 'aac,aiff,amr,au,caf,flac,matroska,mov,mp3,ogg,wav'],
];
const m4a = ['-c:a', 'aac', '-b:a', '64k', '-movflags', '+faststart', '-f', 'ipod'];
export const m4aBytesPerSecond = 8500;
export const speechBytesPerSecond = 32_000;
/** What FLAC makes of speech. */
const groupBytesPerSecond = 50_000;
const speechWav = ['-ar', '16000', '-c:a', 'pcm_s16le', '-bitexact', '-f', 'wav'];
export const pocketsphinx = ['pocketsphinx_continuous', '-logfn', '/dev/null', '-infile'];
/** More tracks than this are mixed in groups first, so that ffmpeg's graph stays small. */
const maxInputs = 16;
const runLimitMs = hour;
const transcriptLimitMs = 10 * minute;

export const inputOf = (path: string): string[] => [...inputGuard, '-i', `file:${path}`];

/** What a mix of so many tracks writes besides its result. */
export const groupsBytesPerSecond = (tracks: number): number =>
  tracks > maxInputs ? Math.min(maxInputs, Math.ceil(tracks / maxInputs)) * groupBytesPerSecond : 0;

export const isMissingProgram = (error: unknown): boolean => {
  const { code, syscall } = error as NodeJS.ErrnoException;
  return code === 'ENOENT' && !!syscall?.startsWith('spawn');
};

function mixGraph(sources: Source[]): string {
  const delayed = sources.map(
    ({ delayMs }, index) =>
      `[${index}:a:0]aformat=sample_rates=48000:channel_layouts=mono,asetpts=N/SR/TB,adelay=${delayMs}[s${index}];`,
  );
  const labels = sources.map((_, index) => `[s${index}]`);
  // Left to itself, amix would make each voice quieter by the number of tracks.
  return `${delayed.join('')}${labels.join('')}amix=inputs=${sources.length}:normalize=0,alimiter=level=0`;
}

/** The outside programs that work on sound and video. None runs through a shell. */
export class Programs {
  private readonly stopping = new AbortController();

  constructor(private readonly settings: RecorderSettings) {}

  get isStopped(): boolean {
    return this.stopping.signal.aborted;
  }

  stop(): void {
    this.stopping.abort();
  }

  mixToM4a(sources: Source[], outPath: string, maxSeconds?: number): Promise<void> {
    return this.mix(sources, [...(maxSeconds ? ['-t', String(maxSeconds)] : []), ...m4a], outPath);
  }

  /** Undefined where nothing is installed that transcribes. */
  async transcribe(sources: Source[], wavPath: string): Promise<string | undefined> {
    const { transcriber } = this.settings;
    try {
      await this.mix(sources, speechWav, wavPath);
      return await this.run([...(transcriber ?? pocketsphinx), wavPath], transcriptLimitMs);
    } catch (error) {
      if (isMissingProgram(error) && !transcriber) return undefined;
      throw error;
    }
  }

  async ffmpeg(args: string[]): Promise<void> {
    await this.run([this.settings.ffmpeg, '-nostdin', '-v', 'fatal', ...args], runLimitMs);
  }

  private async mix(sources: Source[], format: string[], outPath: string): Promise<void> {
    const inputs = sources.length > maxInputs ? await this.mixGroups(sources, outPath) : sources;
    const mix = ['-filter_complex', mixGraph(inputs), '-vn', '-sn', '-map_metadata', '-1', '-map_chapters', '-1'];
    await this.ffmpeg([...inputs.flatMap(({ path }) => inputOf(path)), ...mix, ...format, outPath]);
    if (inputs !== sources) await Promise.all(inputs.map(({ path }) => rm(path)));
  }

  private async mixGroups(sources: Source[], outPath: string): Promise<Source[]> {
    const size = Math.max(maxInputs, Math.ceil(sources.length / maxInputs));
    const groups: Source[] = [];
    for (let start = 0; start < sources.length; start += size) {
      const members = sources.slice(start, start + size);
      const group = { path: `${outPath}-${start}`, delayMs: Math.min(...members.map(({ delayMs }) => delayMs)) };
      const timed = members.map(({ path, delayMs }) => ({ path, delayMs: delayMs - group.delayMs }));
      await this.mix(timed, ['-sample_fmt', 's16', '-f', 'flac'], group.path);
      groups.push(group);
    }
    return groups;
  }

  private async run([program = '', ...args]: string[], timeout: number): Promise<string> {
    const options = { timeout, signal: this.stopping.signal, killSignal: 'SIGKILL', maxBuffer: 2 ** 24 } as const;
    const running = promisify(execFile)(program, args, options);
    running.child.stdin?.end();
    return (await running).stdout;
  }
}
