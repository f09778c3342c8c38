// Reads the JSON reports of the test runners.
import { relative } from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import type { JSONReport, JSONReportSuite } from '@playwright/test/reporter';
import type { JsonTestResults } from 'vitest/node';
import { root } from '../commands';

export interface Outcome {
  passed: number;
  /** Each names a test or a file, and says what went wrong. */
  failures: string[];
  /** The same, for those among the passed that failed at first. */
  retries: string[];
}

const reasonLength = 400;

function withReason(name: string, error = ''): string {
  const reason = stripVTControlCharacters(error).replace(/\s+/g, ' ').trim();
  return `${name}: ${reason.slice(0, reasonLength)}`;
}

/** Vitest writes Jest's format too. */
export function readJestReport(report: string): Outcome {
  const { numPassedTests, testResults } = JSON.parse(report) as JsonTestResults;
  const outcome: Outcome = { passed: numPassedTests, failures: [], retries: [] };
  for (const { name, status, message, assertionResults } of testResults) {
    const file = relative(root, name);
    const tests = assertionResults.filter(({ failureMessages }) => failureMessages?.length);
    for (const test of tests) {
      const list = test.status === 'failed' ? outcome.failures : outcome.retries;
      list.push(withReason(`${file}: ${test.title}`, test.failureMessages?.[0]));
    }
    // It did not load, or its set-up failed.
    if (status === 'failed' && !tests.some((test) => test.status === 'failed'))
      outcome.failures.push(withReason(file, message));
  }
  return outcome;
}

function testsThatWere(wanted: 'flaky' | 'unexpected', suites: JSONReportSuite[] = []): string[] {
  return suites.flatMap(({ specs, suites: inner }) => [
    ...specs.flatMap(({ file, title, tests }) =>
      tests
        .filter(({ status }) => status === wanted)
        .map(({ projectName, results }) =>
          withReason(`${file}: ${title} (${projectName})`, results[0]?.error?.message),
        ),
    ),
    ...testsThatWere(wanted, inner),
  ]);
}

export function readPlaywrightReport(report: string): Outcome {
  const { stats, suites } = JSON.parse(report) as JSONReport;
  return {
    passed: stats.expected + stats.flaky,
    failures: testsThatWere('unexpected', suites),
    retries: testsThatWere('flaky', suites),
  };
}
