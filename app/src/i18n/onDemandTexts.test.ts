import { existsSync, readFileSync } from 'node:fs';
import { dirname, join, relative } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

const source = join(dirname(fileURLToPath(import.meta.url)), '..');
const read = (file: string) => readFileSync(file, 'utf8');
const namespaces = [...read(join(source, 'i18n/onDemandTexts.ts')).matchAll(/'\.\/en\/(\w+)'/g)].map(
  ([, name]) => name,
);
const names = `(?:${namespaces.join('|')})`;
// A namespace by itself, or before a key. The events that end in `:changed` only look like keys.
const usesOne = new RegExp(`useTranslation\\([^){]*'${names}'|\\bns: '${names}'|['\`]${names}:(?!changed')[\\w$]`);

/** The app's own files that a browser gets with `entry`. Types and `import()` bring none. */
function filesBehind(entry: string) {
  const files = new Set([entry]);
  for (const file of files) {
    for (const [, path] of read(file).matchAll(/^(?:import|export) (?!type )(?:[^;']*from )?'((?:\.|@\/)[^']*)'/gm)) {
      const base = path!.startsWith('@/') ? join(source, path!.slice(2)) : join(dirname(file), path);
      const found = ['.web.tsx', '.web.ts', '.tsx', '.ts', '/index.ts'].map((end) => base + end).find(existsSync);
      if (found) files.add(found);
    }
  }
  return [...files];
}

const usersBehind = (entry: string) =>
  filesBehind(join(source, entry))
    .filter((file) => usesOne.test(read(file)))
    .map((file) => relative(source, file));

test('the first load shows no text that comes on demand', () => {
  expect(filesBehind(join(source, '../index.ts'))).toContain(join(source, 'views/composer/Composer.tsx'));
  expect(usersBehind('navigation/onDemandParts.ts')).not.toEqual([]);
  expect(usersBehind('../index.ts')).toEqual([]);
});
