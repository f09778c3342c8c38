#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { createProgram } from './cli/program';

try {
  await createProgram(fileURLToPath(new URL('../web', import.meta.url))).parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
