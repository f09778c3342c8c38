import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import { appDir, root, tool } from '../commands';
import {
  chromium,
  coturn,
  ffmpeg,
  flite,
  iproute,
  janus,
  networkNamespaces,
  pocketsphinx,
  postgres,
  type Program,
  radicale,
  redis,
  seaweedFs,
} from './programs';

export interface Counts {
  passed: number;
  failed: number;
  /** Those among the passed that failed at first. */
  retried?: string[];
}

export interface Suite {
  needs?: Program[];
  /** A drill runs in CI, or when it is named. */
  drill?: boolean;
  /** True when it runs what is in `dist`. */
  usesBuild?: boolean;
  /** How to run it so that it also leaves a JSON report in the given file. */
  command(reportFile: string): { path: string; args: string[]; cwd: string; env?: Record<string, string> };
  count(report: string): Counts;
}

/** Vitest writes Jest's format too. */
function countJestReport(report: string): Counts {
  const totals = JSON.parse(report) as { numPassedTests: number; numFailedTests: number };
  return { passed: totals.numPassedTests, failed: totals.numFailedTests };
}

function retriedIn({ specs, suites: inner = [] }: JSONReportSuite): string[] {
  const own = specs.flatMap(({ file, title, tests }) =>
    tests.filter(({ status }) => status === 'flaky').map(({ projectName }) => `${file}: ${title} (${projectName})`),
  );
  return [...own, ...inner.flatMap(retriedIn)];
}

function countPlaywrightReport(report: string): Counts {
  const { stats, suites: files } = JSON.parse(report) as JSONReport;
  return { passed: stats.expected + stats.flaky, failed: stats.unexpected, retried: files.flatMap(retriedIn) };
}

function vitestProject(name: string): Suite {
  return {
    command: (reportFile) => ({
      path: tool('vitest'),
      args: ['run', `--project=${name}`, '--reporter=default', '--reporter=json', `--outputFile=${reportFile}`],
      cwd: root,
    }),
    count: countJestReport,
  };
}

function playwrightRun(...args: string[]): Suite {
  return {
    usesBuild: true,
    command: (reportFile) => ({
      path: tool('playwright'),
      args: ['test', '--reporter=list,json', ...args],
      cwd: root,
      env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
    }),
    count: countPlaywrightReport,
  };
}

const forJanus = [janus, iproute, networkNamespaces];

/** The parts of `npm test`, quickest first. */
export const suites: Record<string, Suite> = {
  protocol: vitestProject('protocol'),
  app: vitestProject('app'),
  sqlite: vitestProject('sqlite'),
  postgres: { ...vitestProject('postgres'), needs: [postgres] },
  sync: vitestProject('sync'),
  carddav: { ...vitestProject('carddav'), needs: [radicale] },
  projects: { ...vitestProject('projects'), drill: true },
  media: { ...vitestProject('media'), needs: [ffmpeg, flite, pocketsphinx] },
  janus: { ...vitestProject('janus'), drill: true, needs: [postgres, redis, ...forJanus] },
  faults: { ...vitestProject('faults'), drill: true, usesBuild: true },
  cluster: { ...vitestProject('cluster'), drill: true, usesBuild: true, needs: [postgres, redis, seaweedFs] },
  native: {
    usesBuild: true,
    command: (reportFile) => ({ path: tool('jest'), args: ['--json', `--outputFile=${reportFile}`], cwd: appDir }),
    count: countJestReport,
  },
  browser: { ...playwrightRun(), needs: [chromium, coturn, radicale] },
  meetings: { ...playwrightRun('--config=e2e/janus'), drill: true, needs: [chromium, ffmpeg, ...forJanus] },
};
