export { type Calls, createCalls } from './calls';
export { serveCalls } from './routes';
export type { CallChange } from './switchboard';
