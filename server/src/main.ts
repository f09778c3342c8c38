#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { createProgram } from './cli/program';

// All that this writes is private, even inside a folder that others may read.
process.umask(0o077);

try {
  await createProgram(fileURLToPath(new URL('../web', import.meta.url))).parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
