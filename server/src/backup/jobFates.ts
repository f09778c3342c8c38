import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { Transaction } from '../platform/database/database';
import type { Tables } from '../platform/database/schema';

/**
 * What a restore does with each kind of waiting job. The server that was backed up may have run it since, so `keep`
 * is for work that stays inside this one, and `ifAhead` for what cannot have run because its time has yet to come.
 */
export const jobFates: Record<string, 'keep' | 'ifAhead' | 'drop'> = {
  // These reach people or other systems.
  mail: 'drop',
  'reset-request': 'drop',
  push: 'drop',
  'push-clear': 'drop',
  'notice-away': 'drop',
  'notice-call': 'drop',
  'notice-fax': 'drop',
  'notice-task': 'drop',
  'notice-text': 'drop',
  'notice-meeting': 'ifAhead',
  'scheduled-send': 'ifAhead',
  webhook: 'drop',
  'simulated-fax': 'drop',
  'simulated-line': 'drop',
  'simulated-text': 'drop',
  // These would reach them through webhooks.
  'call-cards': 'drop',
  'text-cards': 'drop',
  'tasks-unassigned': 'drop',
  // These are for a moment that has passed.
  relay: 'drop',
  'ask-live-sources': 'drop',
  // A restore takes the overdue turns itself, so that their notices are dropped with the rest.
  'duty-turn': 'keep',
  // These end in a voicemail's webhook and notice, which a restore hushes.
  'recording-limit': 'keep',
  'recording-mix': 'keep',
  'recording-transcript': 'keep',
  'simulated-voicemail': 'keep',
  // A late reminder only lands in its owner's Activity, where the restored data does not have it yet.
  reminder: 'keep',
  // These, and all that follows from them, only change this server's own data.
  'call-deadline': 'keep',
  'crm-removal': 'keep',
  'crm-sync': 'keep',
  'file-erase': 'keep',
  'file-sweep': 'keep',
  'meeting-deadline': 'keep',
  'photo-removal': 'keep',
  'plan-lapse': 'keep',
  'status-expiry': 'keep',
  'webhook-dropped': 'keep',
};

const kindsTo = (fate: (typeof jobFates)[string]): string[] =>
  Object.keys(jobFates).filter((kind) => jobFates[kind] === fate);

/** One that has been tried was due, and its time now shows a lease or a retry. */
const isDue = (job: ExpressionBuilder<Tables, 'jobs'>, now: string): Expression<SqlBool> =>
  job('runAt', '<=', now).or('attempts', '>', 0);

export async function duePayloads<Payload>({ sql }: Transaction, kind: string, now: string): Promise<Payload[]> {
  const jobs = sql.selectFrom('jobs').select('payload').where('kind', '=', kind);
  return (await jobs.where((job) => isDue(job, now)).execute()).map(({ payload }) => JSON.parse(payload) as Payload);
}

export async function dropSpentJobs({ sql }: Transaction, now: string): Promise<void> {
  await sql.deleteFrom('jobs').where('kind', 'in', kindsTo('drop')).execute();
  await sql
    .deleteFrom('jobs')
    .where('kind', 'in', kindsTo('ifAhead'))
    .where((job) => isDue(job, now))
    .execute();
}
