// What can be checked of the phone app without a phone: both bundles export, and both native projects generate.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { appDir, expoEnvironment as env, root, run, tool } from './commands';

const scratch = mkdtempSync(join(tmpdir(), 'bpc-native-'));
try {
  // React Native ships Hermes's compiler for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await run(tool('expo'), ['export', ...platforms, ...bytecode, '--output-dir', join(scratch, 'bundles')], {
    cwd: appDir,
    env,
  });

  // Prebuild rewrites the folder that it runs in.
  const copy = join(scratch, 'app');
  cpSync(appDir, copy, { recursive: true, filter: (path) => !['ios', 'android'].includes(relative(appDir, path)) });
  symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'));
  await run(tool('expo'), ['prebuild', '--no-install'], { cwd: copy, env });
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
