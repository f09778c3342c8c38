// The static checks. All of them run, so that one failure does not hide the next.
import { succeeds, tool } from './commands';

// ESLint's cache goes by file, and so misses a fault that a change of type in another file causes.
const eslintCache = process.env.CI ? [] : ['--cache'];

const checks: Record<string, [string, ...string[]]> = {
  'server types': ['tsc', '--project', '.'],
  'app types': ['tsc', '--project', 'app'],
  'service worker types': ['tsc', '--project', 'app/worker'],
  'benchmark probe types': ['tsc', '--project', 'bench/app/page'],
  lint: ['eslint', '--max-warnings=0', ...eslintCache],
  formatting: ['prettier', '--check', '--cache', '--log-level=warn', '.'],
  'import rules': [
    'depcruise',
    '--cache',
    'node_modules/.cache/dependency-cruiser',
    '--',
    'app',
    'protocol',
    'server',
    'e2e',
    'bench',
    'scripts',
  ],
  'unused code': ['knip', '--cache'],
};

const failed: string[] = [];
for (const [name, [command, ...args]] of Object.entries(checks)) {
  console.log(`Checking ${name}…`);
  if (!(await succeeds(tool(command), args))) failed.push(name);
}
console.log(failed.length > 0 ? `\nThese checks failed: ${failed.join(', ')}.` : '\nAll checks passed.');
process.exitCode = failed.length > 0 ? 1 : 0;
