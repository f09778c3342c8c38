import type { Command } from 'commander';

/** One result, as data for `--json` and as text for people. */
export interface Result {
  data: object;
  text: string;
}

export function print(command: Command, results: Result[]): void {
  const { json } = command.optsWithGlobals<{ json?: boolean }>();
  if (results.length > 0) console.log(results.map(({ data, text }) => (json ? JSON.stringify(data) : text)).join('\n'));
}

export const counted = (count: number, one: string, many = `${one}s`): string =>
  `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
