export { type Calls, createCalls } from './calls';
export { serveCalls } from './routes';
