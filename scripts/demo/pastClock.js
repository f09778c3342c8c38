// Loaded into the server and its commands through NODE_OPTIONS while the story is told. It sets their clocks
// back by the milliseconds in the file that DEMO_CLOCK_FILE names.
import { readFileSync } from 'node:fs';

const RealDate = Date;
const now = () => RealDate.now() - Number(readFileSync(process.env.DEMO_CLOCK_FILE, 'utf8'));
globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
});
