import { defineConfig } from 'tsdown';

// The root package's `dependencies` stay outside the bundle. The protocol and what only it needs go inside.
export default defineConfig({
  entry: { main: 'server/src/main.ts', faxPress: 'server/src/features/fax/press/program.ts' },
  outDir: 'dist/server',
  platform: 'node',
  target: 'node20',
  dts: false,
  deps: { onlyBundle: false },
});
