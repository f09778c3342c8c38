import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { hour, minute } from '../../../platform/clock';
import type { RecorderSettings } from '../../../platform/recorderSettings';

interface Source {
  path: string;
  delayMs: number;
}

/** Formats that hold their own sound. Playlists and scripts, which name other files or addresses, are not among them. */
const inputGuard = [
  ...['-protocol_whitelist', 'file'],
  ...['-format_whitelist', 'aac,aiff,amr,au,caf,flac,matroska,mov,mp3,ogg,wav'],
];
const m4a = ['-c:a', 'aac', '-b:a', '64k', '-movflags', '+faststart', '-f', 'ipod'];
const speechWav = ['-ar', '16000', '-c:a', 'pcm_s16le', '-bitexact', '-f', 'wav'];
const pocketsphinx = ['pocketsphinx_continuous', '-logfn', '/dev/null', '-infile'];
const mixLimitMs = hour;
const transcriptLimitMs = 10 * minute;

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

/** The outside programs that work on sound. None runs through a shell. */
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
    return this.ffmpeg(sources, [...(maxSeconds ? ['-t', String(maxSeconds)] : []), ...m4a, outPath]);
  }

  /** Undefined where nothing is installed that transcribes. */
  async transcribe(sources: Source[], wavPath: string): Promise<string | undefined> {
    const { transcriber } = this.settings;
    try {
      await this.ffmpeg(sources, [...speechWav, wavPath]);
      return await this.run([...(transcriber ?? pocketsphinx), wavPath], transcriptLimitMs);
    } catch (error) {
      if (isMissingProgram(error) && !transcriber) return undefined;
      throw error;
    }
  }

  private async ffmpeg(sources: Source[], output: string[]): Promise<void> {
    const inputs = sources.flatMap(({ path }) => [...inputGuard, '-i', `file:${path}`]);
    const mix = ['-filter_complex', mixGraph(sources), '-vn', '-sn', '-map_metadata', '-1', '-map_chapters', '-1'];
    await this.run([this.settings.ffmpeg, '-nostdin', '-v', 'fatal', ...inputs, ...mix, ...output], mixLimitMs);
  }

  private async run([program = '', ...args]: string[], timeout: number): Promise<string> {
    const options = { timeout, signal: this.stopping.signal, killSignal: 'SIGKILL', maxBuffer: 2 ** 24 } as const;
    const running = promisify(execFile)(program, args, options);
    running.child.stdin?.end();
    return (await running).stdout;
  }
}
