import { type ChildProcess, fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { faxRefusals, limits, Refusal } from '@bpc/protocol';
import { second } from '../../../platform/clock';
import { Turns } from '../../../platform/turns';
import type { Fault, PressAnswer, PressJob, PressOrder, PressReport } from './order';

const timeLimitMs = 30 * second;
const idleMs = 60 * second;
const maxWaiting = 20;

// The built server has the program beside it. Tests and development run its source.
const isSource = import.meta.url.endsWith('.ts');
const program = fileURLToPath(new URL(isSource ? './program.ts' : './faxPress.mjs', import.meta.url));
const execArgv = isSource ? ['--import', 'tsx'] : [];

const turns = new Turns();
let waiting = 0;
let child: ChildProcess | undefined;
let idle: NodeJS.Timeout | undefined;

function explain(fault: Fault): string {
  switch (fault.cause) {
    case 'locked':
      return 'This PDF is locked with a password. Save a copy without one, and send that.';
    case 'broken':
      return 'This file is damaged, or is not a PDF. Save or scan it again.';
    case 'tooComplex':
      return 'This PDF takes too much time or memory to read. Print it to a new PDF, and send that.';
    case 'tooLong':
      return faxRefusals.tooLong(fault.pages);
    case 'noteTooLong':
      return 'The note has too many lines for the cover page.';
    case 'unprintable':
      return `The cover page cannot print “${fault.character}”. Write its names and note without that.`;
  }
}

function run(job: PressJob): Promise<PressAnswer> {
  clearTimeout(idle);
  if (!child?.connected || child.killed)
    child = fork(program, { execArgv, stdio: ['ignore', 'ignore', 'inherit', 'ipc'] });
  const running = child;
  const stop = (): void => void running.kill('SIGKILL');
  const deadline = setTimeout(stop, timeLimitMs);
  return new Promise<PressAnswer>((resolve, reject) => {
    running.once('error', reject).once('message', ({ answer, spent }: PressReport) => {
      if (spent) stop();
      resolve(answer);
    });
    running.once('exit', (code, signal) =>
      signal === 'SIGKILL'
        ? resolve({ cause: 'tooComplex' })
        : reject(new Error(`The fax press ended: ${signal ?? code}`)),
    );
    running.send(job);
  }).finally(() => {
    clearTimeout(deadline);
    for (const event of ['message', 'error', 'exit']) running.removeAllListeners(event);
    // While idle it keeps no command or server from ending, and it ends when they do.
    running.unref();
    running.channel?.unref();
    idle = setTimeout(stop, idleMs).unref();
  });
}

/**
 * Makes or checks a PDF, and gives its number of pages. A PDF of a few kilobytes can take minutes or gigabytes to
 * read, so this happens in a process of its own, for one document at a time, which is killed if it goes too far.
 */
export async function press(order: PressOrder): Promise<number> {
  if (waiting >= maxWaiting)
    throw new Refusal('unavailable', 'Many faxes are being prepared. Try again shortly.', 5000);
  waiting++;
  const answer = await turns.take('press', () => run({ ...order, maxPages: limits.faxPages })).finally(() => waiting--);
  if (!('cause' in answer)) return answer.pages;
  throw new Refusal(answer.cause === 'tooLong' ? 'limit_reached' : 'invalid', explain(answer));
}
