import { onTestFinished } from 'vitest';

const atEndOfFile: (() => unknown)[] = [];

export async function finishFile() {
  for (const step of atEndOfFile.splice(0).reverse()) await step();
}

/** Runs `step` when the current test ends, or from `beforeAll` when the file does. Later steps run first. */
export function cleanUp(step: () => unknown) {
  try {
    onTestFinished(async () => void (await step()));
  } catch {
    atEndOfFile.push(step);
  }
}
