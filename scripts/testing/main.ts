// `npm test` is a quick run, except in CI. `npm test -- PART ARGS…` runs all of one part, and hands ARGS to its test runner.
import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { root, run, succeeds } from '../commands';
import { provide } from './programs';
import type { Outcome } from './reports';
import { type Suite, suites } from './suites';

const reportsDir = join(root, 'test-results');

async function runSuite(name: string, suite: Suite, extraArgs: string[], quick: boolean): Promise<Outcome> {
  if (suite.usesBuild) await run('npm', ['run', '--silent', 'build']);
  const reportFile = join(reportsDir, `${name}.json`);
  rmSync(reportFile, { force: true });
  const { path, args, cwd, env } = suite.command(reportFile);
  const succeeded = await succeeds(path, [...args, ...extraArgs], {
    cwd,
    env: { ...process.env, ...env, QUICK_RUN: quick ? 'true' : '' },
  });
  const outcome: Outcome = existsSync(reportFile)
    ? suite.read(readFileSync(reportFile, 'utf8'))
    : { passed: 0, failures: [], retries: [] };
  if (!succeeded && outcome.failures.length === 0) outcome.failures.push('The runner failed outside any test.');
  return outcome;
}

const [only, ...extraArgs] = process.argv.slice(2);
const thorough = !!only || !!process.env.CI;
const chosen = Object.entries(suites).filter(([name, { drill }]) => (only ? name === only : thorough || !drill));
if (chosen.length === 0) {
  console.error(`There is no part called "${only}". Choose from: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}

mkdirSync(reportsDir, { recursive: true });
const total = { passed: 0, failed: 0 };
const summary: string[] = [];
for (const [name, suite] of chosen) {
  console.log(`\n── ${name} ──`);
  const missing: string[] = [];
  for (const program of suite.needs ?? []) if (!(await provide(program))) missing.push(program.title);
  if (missing.length > 0) {
    if (thorough) total.failed += 1;
    summary.push(`${name.padEnd(10)}${thorough ? 'FAILED' : 'SKIPPED'}: it needs ${missing.join(' and ')}`);
    continue;
  }
  const startedAt = Date.now();
  const { passed, failures, retries } = await runSuite(name, suite, extraArgs, !thorough);
  const failed = failures.length;
  total.passed += passed;
  total.failed += failed;
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  summary.push(
    `${name.padEnd(10)}${failed ? `FAILED (${failed} of ${passed + failed})` : `ok (${passed})`} in ${seconds} s`,
  );
  // A long run's log is often cut to its end.
  summary.push(...failures.map((text) => `  Failed: ${text}`), ...retries.map((text) => `  Second try: ${text}`));
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
