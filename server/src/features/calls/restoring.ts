import { among } from '../../platform/database/bulk';
import type { Transaction } from '../../platform/database/database';
import { leave } from './rules';
import type { Switchboard } from './switchboard';

/** Ends the calls that a backup caught, as of its own moment, so that none gains in length. */
export async function dropAllCalls(tx: Transaction, switchboard: Switchboard, at: Date): Promise<void> {
  const live = tx.sql.selectFrom('callLegs').select('callId').distinct().where('endedAt', 'is', null);
  for (const { callId } of await live.execute()) {
    await switchboard.change(tx, callId, (call) => {
      for (const leg of call.legs) leave(call, leg, at, 'lost');
    });
  }
}

/** Voicemails that are being recorded or mixed, or that the carrier owes on these lines, will arrive unannounced. */
export async function hushVoicemails(tx: Transaction, lineIds: string[]): Promise<void> {
  const awaited = tx.sql
    .selectFrom('callLegs')
    .select('callId')
    .where((leg) => leg.or([leg('voicemail', '=', 'leaving'), among(tx, 'callLegs.id', lineIds)]));
  await tx.sql.updateTable('calls').set({ restored: 1 }).where('id', 'in', awaited).execute();
}
