import { createHash } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { appDir, expoEnvironment, root, run, tool } from '../commands';
import { filesAt } from './files';
import { takeMappedModules, writeNotices } from './notices';

export interface Target {
  title: string;
  sources: string[];
  build(outDir: string): Promise<void>;
}

const sharedSources = ['package-lock.json', 'tsconfig.base.json', 'protocol/src', 'scripts/build', 'NOTICES.md'];

/** Writes `.br` and `.gz` beside a file, so that the server never compresses while someone waits. */
async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

const addressOf = (outDir: string, file: string): string => `/app/${relative(outDir, file).replaceAll(sep, '/')}`;

/** The first screen waits for the fonts, so they load beside the script and not after it. */
async function preloadFonts(outDir: string): Promise<void> {
  const page = join(outDir, 'index.html');
  const links = filesAt(outDir)
    .filter((file) => file.endsWith('.ttf'))
    .map((file) => `<link rel="preload" as="font" href="${addressOf(outDir, file)}" crossorigin />`);
  await writeFile(page, (await readFile(page, 'utf8')).replace('</body>', `${links.join('\n')}\n</body>`));
}

/** The files that the service worker keeps, and a version that changes with any of them. */
async function describeBuild(outDir: string): Promise<{ version: string; paths: string[] }> {
  const files = filesAt(outDir).filter((file) => !file.endsWith('metadata.json'));
  const paths = files.map((file) => addressOf(outDir, file));
  const hash = createHash('sha256').update(paths.join());
  for (const file of files) hash.update(await readFile(file));
  return { version: `app-${hash.digest('hex').slice(0, 16)}`, paths };
}

/** One plain script, at an address that never changes. */
async function buildServiceWorker(outDir: string): Promise<void> {
  const { build } = await import('tsdown');
  await build({
    config: false,
    cwd: appDir,
    entry: 'worker/main.ts',
    tsconfig: 'worker/tsconfig.json',
    platform: 'browser',
    format: 'iife',
    define: { APP_BUILD: JSON.stringify(await describeBuild(outDir)) },
    outDir,
    outputOptions: { entryFileNames: 'worker.js' },
    clean: false,
    dts: false,
    logLevel: 'warn',
  });
}

/** Each is built into the folder of its name in `dist`. */
export const targets: Record<string, Target> = {
  server: {
    title: 'the server',
    sources: [...sharedSources, 'package.json', 'tsdown.config.ts', 'server/src'],
    async build(outDir) {
      const { build } = await import('tsdown');
      const chunks = (await build({ cwd: root, outDir, logLevel: 'warn' })).flatMap((bundle) => bundle.chunks);
      writeNotices(
        outDir,
        chunks.flatMap((chunk) => (chunk.type === 'chunk' ? chunk.moduleIds : [])),
      );
    },
  },
  web: {
    title: 'the web app',
    sources: [
      ...sharedSources,
      ...['src', 'assets', 'public', 'worker', 'App.tsx', 'index.ts'].map((name) => `app/${name}`),
      ...['app.json', 'tsconfig.json', 'babel.config.js', 'metro.config.js'].map((name) => `app/${name}`),
    ],
    async build(outDir) {
      await run(tool('expo'), ['export', '--platform', 'web', '--source-maps', 'external', '--output-dir', outDir], {
        cwd: appDir,
        env: expoEnvironment,
      });
      writeNotices(outDir, takeMappedModules(outDir));
      await preloadFonts(outDir);
      await buildServiceWorker(outDir);
      const compressible = filesAt(outDir).filter((file) => /\.(html|js|css|json|svg|ttf|ico|txt)$/.test(file));
      await Promise.all(compressible.map(precompress));
    },
  },
};
