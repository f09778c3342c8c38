import { mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ServerProcess } from '../serverProcess';
import { type Demo, type DemoOptions, fillDemo, storyMs } from './fill';
import { voicemailWords } from './phone';
import type { StoryClock } from './stage';

/** Begins as long ago as the story lasts. */
function clockIn(file: string): StoryClock {
  let behindMs = storyMs;
  const advance = (ms: number): void => {
    behindMs -= Math.round(ms);
    writeFileSync(`${file}.next`, String(behindMs));
    renameSync(`${file}.next`, file);
  };
  advance(0);
  return { now: () => Date.now() - behindMs, advance };
}

export interface LaunchOptions extends Omit<DemoOptions, 'clock'> {
  settings?: Record<string, string>;
}

/**
 * The built server on loopback, with a folder of its own and none of this shell's settings, filled with
 * a story that began yesterday. `server.dispose()` clears it away.
 */
export async function launchDemo({ settings, ...options }: LaunchOptions = {}): Promise<
  Demo & { server: ServerProcess }
> {
  const folder = mkdtempSync(join(tmpdir(), 'bpc-demo-clock-'));
  const file = join(folder, 'behind');
  const clock = clockIn(file);
  const whileFilling = {
    NODE_OPTIONS: `--import=${new URL('pastClock.js', import.meta.url).href}`,
    DEMO_CLOCK_FILE: file,
    RATE_LIMITS: 'off',
    // The voicemail is only chimes, so its words are made up too. `%.0s` drops the path that the server adds.
    TRANSCRIBE_COMMAND: `printf "${voicemailWords}%.0s"`,
  };
  let server: ServerProcess | undefined;
  try {
    server = await ServerProcess.launch({ settings: { ...settings, ...whileFilling } });
    const demo = await fillDemo(server, { ...options, clock });
    for (const name of Object.keys(whileFilling)) server.settings[name] = settings?.[name];
    await server.restart();
    return { ...demo, server };
  } catch (error) {
    await server?.dispose();
    throw error;
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
