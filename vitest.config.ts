import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(
  name: string,
  include: string,
  test: TestProjectInlineConfiguration['test'] = {},
): TestProjectInlineConfiguration {
  return { extends: true, test: { name, include: [include], ...test } };
}

const eachFile = 'server/test/support/eachFile.ts';
// Loading the server costs more than most files' tests, so the files that one worker runs share their modules.
const withServer = { isolate: false, setupFiles: [eachFile] };
const onPostgres = {
  ...withServer,
  globalSetup: 'scripts/testing/postgres.ts',
  setupFiles: ['scripts/testing/usePostgres.ts', eachFile],
};

/** A quick run repeats on PostgreSQL only the tests of the core, and of what differs between the databases. */
const testsForPostgres = process.env.QUICK_RUN ? 'server/test/{messaging,personal,search,platform}' : 'server';
/** The sweeps of every request, as each kind of caller and with each odd value, take a third of the server's time. */
const sweeps = process.env.QUICK_RUN ? ['server/test/access/**'] : [];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('app/src', import.meta.url)) } },
  test: {
    // Left alone, a machine with two cores would use one.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: 60_000,
    // The report marks each test that needed its second try.
    retry: process.env.CI ? 1 : 0,
    // Set-up gets no second try, so it gets more time.
    hookTimeout: 300_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
    projects: [
      project('protocol', 'protocol/**/*.test.ts'),
      project('sqlite', 'server/**/*.test.ts', { ...withServer, exclude: sweeps }),
      project('postgres', `${testsForPostgres}/**/*.test.ts`, onPostgres),
      project('faults', 'e2e/faults/**/*.test.ts', withServer),
      project('cluster', 'e2e/cluster/**/*.test.ts', onPostgres),
      project('backup', 'e2e/backup/**/*.test.ts', onPostgres),
      project('app', 'app/src/**/*.test.ts'),
      project('projects', 'e2e/phone/**/*.test.ts'),
      project('media', 'e2e/media/**/*.test.ts', withServer),
      project('janus', 'e2e/janus/**/*.test.ts', onPostgres),
      project('doctor', 'e2e/deploy/**/*.test.ts', onPostgres),
      project('install', 'e2e/install/**/*.test.ts', { testTimeout: 30 * 60_000, hookTimeout: 10 * 60_000, retry: 0 }),
      project('carddav', 'e2e/carddav/**/*.test.ts', withServer),
      project('demo', 'e2e/demo/**/*.test.ts'),
      project('releases', 'e2e/releases/**/*.test.ts', { setupFiles: [eachFile] }),
      project('sync', 'e2e/sync/**/*.test.ts', withServer),
    ],
  },
});
