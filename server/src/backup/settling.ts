import { sql as fragment } from 'kysely';
import type { Features } from '../features';
import { endAccess, forgetAuthenticatorKeys, forgetSsoSecrets, recordEverywhere } from '../features/accounts/restoring';
import { failPendingDeliveries, forgetWebhookTargets } from '../features/automation/restoring';
import { hushVoicemails } from '../features/calls/restoring';
import { reindexContacts } from '../features/contacts/store';
import { failFaxesUnderWay } from '../features/fax/restoring';
import { flagUnreadableCrms } from '../features/integrations/restoring';
import { emptyRooms } from '../features/meetings/restoring';
import { listWebPush } from '../features/notifications/restoring';
import { holdOverdueMessages } from '../features/personal/scheduled/restoring';
import { failQueuedTexts } from '../features/texts/restoring';
import { type Clock, timestamp } from '../platform/clock';
import type { Config } from '../platform/config';
import type { Database, Transaction } from '../platform/database/database';
import { renewIdentity } from '../platform/identity';
import type { SealedKind } from '../platform/sealed';
import { dropSpentJobs, duePayloads } from './jobFates';
import type { Contents, Manifest, Progress } from './format';
import { withEnclosedFeatures } from './oneTransaction';

export interface Reconnection {
  organisation: string;
  /** Queued mail is dropped by every restore. Web Push stores no secret, but its keys come from the key. */
  kind: Exclude<SealedKind, 'mail'> | 'webPush';
  name: string;
}

export interface Settlement {
  /** Whether `SECRET_KEY` is the one that the backup was made under. */
  sameKey: boolean;
  /** What depended on another key. */
  reconnect: Reconnection[];
  /** What was waiting to go out, and now waits for a person to send it. */
  held: Record<'scheduledMessages' | 'texts' | 'faxes' | 'webhookDeliveries', number>;
  /** What has to be made anew. */
  ended: Record<'apiTokens' | 'invitations', number>;
}

/** For each kind that another key makes unreadable: marks them as such, and names them. */
const losses: Record<Reconnection['kind'], (tx: Transaction) => Promise<{ orgId: string; name: string }[]>> = {
  singleSignOn: forgetSsoSecrets,
  secondFactor: forgetAuthenticatorKeys,
  crm: flagUnreadableCrms,
  webhook: forgetWebhookTargets,
  webPush: listWebPush,
};

async function markUnreadable(tx: Transaction, { accounts }: Features): Promise<Reconnection[]> {
  const all: Reconnection[] = [];
  for (const kind of Object.keys(losses) as Reconnection['kind'][]) {
    for (const { orgId, name } of await losses[kind](tx))
      all.push({ organisation: (await accounts.organisations.find(tx, orgId)).name, kind, name });
  }
  return all;
}

/** The jobs that a restore keeps must not go on to send what they may have sent on the server that was backed up. */
async function forestallRepeats(tx: Transaction, { hours }: Features, clock: Clock): Promise<void> {
  const owed = await duePayloads<{ lineId: string }>(tx, 'simulated-voicemail', timestamp(clock));
  await hushVoicemails(
    tx,
    owed.map(({ lineId }) => lineId),
  );
  for (const userIds of await duePayloads<string[]>(tx, 'duty-turn', timestamp(clock)))
    await hours.catchUp(tx, userIds);
}

/** Makes restored tables fit to serve: indexed, with nobody signed in, and with nothing about to go out twice. */
export async function settle(
  config: Config,
  clock: Clock,
  database: Database,
  { takenAt, rows }: Manifest & Contents,
  progress: Progress,
): Promise<Settlement> {
  const sameKey = await renewIdentity(config, database);
  return withEnclosedFeatures(database, config, clock, async (tx, features) => {
    // Without statistics, PostgreSQL would read whole tables until it got round to making its own.
    const analyse = async (): Promise<unknown> => tx.engine === 'postgres' && fragment`analyze`.execute(tx.sql);
    await analyse();
    await reindexContacts(tx);
    await features.search.rebuild(tx, (done) => progress('Indexing messages', done, rows.messages ?? done));
    await features.calls.dropAll(tx, new Date(takenAt));
    await emptyRooms(tx, features.meetings);
    await forestallRepeats(tx, features, clock);
    const ended = await endAccess(tx, features.accounts);
    await recordEverywhere(tx, clock, 'backup.restored');
    // The steps above raise events of their own, which are held back with the rest.
    const now = timestamp(clock);
    const held = {
      scheduledMessages: await holdOverdueMessages(tx, now),
      texts: await failQueuedTexts(tx),
      faxes: await failFaxesUnderWay(tx),
      webhookDeliveries: await failPendingDeliveries(tx),
    };
    await dropSpentJobs(tx, now);
    const reconnect = sameKey ? [] : await markUnreadable(tx, features);
    await analyse();
    return { sameKey, reconnect, held, ended };
  });
}
