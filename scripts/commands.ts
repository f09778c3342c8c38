import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));
export const appDir = join(root, 'app');

/** Keeps Expo's command line from contacting its hosted services. */
export const expoEnvironment = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** The path of a command that a dependency installs. */
export function tool(name: string): string {
  return join(root, 'node_modules/.bin', name);
}

/** Runs a command with its output on show, and says whether it succeeded. */
export async function succeeds(command: string, args: string[], options: SpawnOptions = {}): Promise<boolean> {
  const child = spawn(command, args, { cwd: root, stdio: 'inherit', ...options });
  const [code] = (await once(child, 'close')) as [number | null];
  return code === 0;
}

/** Runs a command that must succeed. Its output goes to standard error, as progress. */
export async function run(command: string, args: string[], options: SpawnOptions = {}): Promise<void> {
  if (await succeeds(command, args, { stdio: ['ignore', 2, 2], ...options })) return;
  throw new Error(`This command failed: ${[command, ...args].join(' ')}`);
}
