import { afterAll } from 'vitest';
import { finishFile } from './cleanUp';

// A worker loads other modules once for all of its files, but this one anew for each.
afterAll(finishFile);
