import { appDir, root, tool } from '../commands';
import {
  caddy,
  chromium,
  clamd,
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
import { type Outcome, readJestReport, readPlaywrightReport } from './reports';

export interface Suite {
  needs?: Program[];
  /** A drill runs in CI, or when it is named. */
  drill?: boolean;
  /** True when it runs what is in `dist`. */
  usesBuild?: boolean;
  /** How to run it so that it also leaves a JSON report in the given file. */
  command(reportFile: string): { path: string; args: string[]; cwd: string; env?: Record<string, string> };
  read(report: string): Outcome;
}

function vitestProject(name: string): Suite {
  return {
    command: (reportFile) => ({
      path: tool('vitest'),
      args: ['run', `--project=${name}`, '--reporter=default', '--reporter=json', `--outputFile=${reportFile}`],
      cwd: root,
    }),
    read: readJestReport,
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
    read: readPlaywrightReport,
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
  releases: vitestProject('releases'),
  carddav: { ...vitestProject('carddav'), needs: [radicale] },
  projects: { ...vitestProject('projects'), drill: true },
  media: { ...vitestProject('media'), needs: [ffmpeg, flite, pocketsphinx] },
  janus: { ...vitestProject('janus'), drill: true, needs: [postgres, redis, ...forJanus] },
  demo: { ...vitestProject('demo'), drill: true, usesBuild: true },
  faults: { ...vitestProject('faults'), drill: true, usesBuild: true },
  cluster: { ...vitestProject('cluster'), drill: true, usesBuild: true, needs: [postgres, redis, seaweedFs] },
  doctor: {
    ...vitestProject('doctor'),
    drill: true,
    needs: [postgres, redis, seaweedFs, coturn, ffmpeg, pocketsphinx, clamd],
  },
  backup: { ...vitestProject('backup'), drill: true, usesBuild: true, needs: [postgres, seaweedFs] },
  native: {
    usesBuild: true,
    command: (reportFile) => ({ path: tool('jest'), args: ['--json', `--outputFile=${reportFile}`], cwd: appDir }),
    read: readJestReport,
  },
  browser: { ...playwrightRun(), needs: [chromium, coturn, radicale] },
  caddy: { ...playwrightRun('--config=e2e/deploy'), drill: true, needs: [chromium, caddy] },
  meetings: { ...playwrightRun('--config=e2e/janus'), drill: true, needs: [chromium, ffmpeg, ...forJanus] },
};
