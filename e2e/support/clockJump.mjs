// Loaded into a server through NODE_OPTIONS. Each SIGUSR2 moves its clock on by `CLOCK_JUMP_MS`, or
// else by as long as a call rings.
import process from 'node:process';

const jumpMs = Number(process.env.CLOCK_JUMP_MS ?? 45_000);
let offsetMs = 0;
process.on('SIGUSR2', () => (offsetMs += jumpMs));

const now = () => RealDate.now() + offsetMs;
const RealDate = Date;
globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, newTarget) => Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
  get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
});
