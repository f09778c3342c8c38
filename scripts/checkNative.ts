// What can be checked of the phone app without a phone: both bundles export, and both native projects generate.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { appDir, expoEnvironment as env, run, tool } from './commands';
import { generateNativeProjects } from './nativeProjects';

const scratch = mkdtempSync(join(tmpdir(), 'bpc-native-'));
try {
  // React Native ships Hermes's compiler for Linux on x64 only.
  const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
  const platforms = ['--platform', 'ios', '--platform', 'android'];
  await run(tool('expo'), ['export', ...platforms, ...bytecode, '--output-dir', join(scratch, 'bundles')], {
    cwd: appDir,
    env,
  });
  await generateNativeProjects(scratch);
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
