import { existsSync, readdirSync, readFileSync } from 'node:fs';
import type { Command } from 'commander';
import { expect, test } from 'vitest';
import { createProgram } from '../src/cli/program';
import { readSettings } from '../src/platform/settings';

const root = new URL('../../', import.meta.url);
const pages = ['', 'docs/'].flatMap((folder) =>
  readdirSync(new URL(folder, root))
    .filter((name) => name.endsWith('.md'))
    .map((name) => folder + name),
);
const withoutBlocks = (page: URL) => readFileSync(page, 'utf8').replace(/^```[^]*?^```/gm, '');
const reference = withoutBlocks(new URL('docs/running.md', root));

/** As GitHub makes them. */
const anchorsOf = (page: URL) =>
  [...withoutBlocks(page).matchAll(/^#+ (.+)/gm)].map(
    ([, heading]) =>
      `#${heading
        .toLowerCase()
        .replace(/[^\w -]/g, '')
        .replaceAll(' ', '-')}`,
  );

test('every relative link and anchor in the Markdown resolves', () => {
  const links = pages.flatMap((page) =>
    [...withoutBlocks(new URL(page, root)).matchAll(/\]\((?!\w+:)([^)\s]+)\)/g)].map(([, link]) => ({ page, link })),
  );
  const broken = links.filter(({ page, link }) => {
    const target = new URL(link, new URL(page, root));
    return !existsSync(target) || (target.hash && !anchorsOf(target).includes(target.hash));
  });
  expect(links).toContainEqual({ page: 'docs/deploying.md', link: 'running.md' });
  expect(broken).toEqual([]);
});

test('the reference names every setting that the server reads', () => {
  const names: string[] = [];
  readSettings(new Proxy({}, { get: (_, name: string) => void names.push(name) }));
  expect(names).toContain('DATA_DIR');
  expect(names.filter((name) => !reference.includes(`\`${name}\``))).toEqual([]);
});

test('the reference names every command, with its options', () => {
  const leavesOf = (command: Command, words: string[] = []): { name: string; options: string[] }[] =>
    command.commands.length > 0
      ? command.commands.flatMap((inner) => leavesOf(inner, [...words, inner.name()]))
      : [{ name: words.join(' '), options: command.options.map(({ long }) => long!) }];
  const rows = reference.split('\n').filter((line) => line.startsWith('| `'));
  const missing = leavesOf(createProgram('')).filter(
    ({ name, options }) => !rows.some((row) => [`\`${name}`, ...options].every((word) => row.includes(word))),
  );
  expect(missing).toEqual([]);
});
