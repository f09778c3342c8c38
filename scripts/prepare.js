// Builds the package when npm packs it or installs it from git. Plain JavaScript, as nothing may be installed yet.
import { spawnSync } from 'node:child_process';

const { npm_command: command, npm_config_global: global, npm_config_local_prefix: project } = process.env;

// npm also calls this after installing a checkout's own dependencies. There, each command builds what it needs.
const isForOwnUse = project === process.cwd() && global !== 'true' && command !== 'pack';

if (!isForOwnUse) {
  // npm hands its options down. These would turn the install below into another global one, or into none.
  const handedDown = /^npm_config_(global|location|prefix|install_links|allow_scripts|dry_run)$/i;
  const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !handedDown.test(name)));
  // Standard output belongs to `npm pack`, which names its file there.
  const options = { shell: true, stdio: ['ignore', 2, 2], env };
  process.exit(spawnSync('node scripts/install.js && npm run --silent build', options).status ?? 1);
}
