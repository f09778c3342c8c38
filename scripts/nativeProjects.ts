import { cpSync, symlinkSync } from 'node:fs';
import { join, relative } from 'node:path';
import { appDir, expoEnvironment, root, run, tool } from './commands';

/** Generates the iOS and Android projects in a copy of the app, since prebuild rewrites the folder that it runs in. */
export async function generateNativeProjects(scratch: string): Promise<string> {
  const copy = join(scratch, 'app');
  cpSync(appDir, copy, { recursive: true, filter: (path) => !['ios', 'android'].includes(relative(appDir, path)) });
  symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
  await run(tool('expo'), ['prebuild', '--no-install'], { cwd: copy, env: expoEnvironment });
  return copy;
}
