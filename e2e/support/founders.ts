import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import type { ServerProcess } from '../../scripts/serverProcess';

const processes = new WeakMap<ServerProcess, ChildProcess>();

function processFor(server: ServerProcess) {
  const program = new URL('./foundersProcess.ts', import.meta.url);
  const child = processes.get(server) ?? fork(program, { env: server.settings, execArgv: ['--import', 'tsx'] });
  processes.set(server, child);
  return child;
}

/**
 * Makes an organisation and invites its administrator, as the command line does. Starting that program costs
 * more than many a test, so one process serves all of a worker's tests, and ends with the worker.
 */
export async function inviteFounder(server: ServerProcess, name: string, email: string) {
  const child = processFor(server);
  const answered = once(child, 'message');
  child.send({ name, email });
  const [invitation] = await answered;
  return invitation as { id: string; inviteUrl: string };
}
