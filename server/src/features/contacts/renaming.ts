import { isDeepStrictEqual } from 'node:util';
import { second } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import { Signal } from '../../platform/signal';
import type { Accounts } from '../accounts';
import { shownProviders } from './visibility';

/** These numbers and their twins may have another name or label now. With no list, any number may. */
export interface Renaming {
  orgId: string;
  numbers?: string[];
}

const quietMs = second;

/** Apps hear of the first change at once, and then at most once a second, however large an import is. */
export function createRenamedSignal({ realtime, clock }: Platform, accounts: Accounts): Signal<Renaming> {
  const renamed = new Signal<Renaming>();
  const owesNews = new Map<string, boolean>();
  const tell = (orgId: string): void => {
    const isResting = owesNews.has(orgId);
    owesNews.set(orgId, isResting);
    if (isResting) return;
    realtime.emit(channels.organisation(orgId), 'contacts:changed', null);
    clock.after(quietMs, () => {
      const owed = owesNews.get(orgId);
      owesNews.delete(orgId);
      if (owed) tell(orgId);
    });
  };
  renamed.listen((tx, { orgId }) => tx.afterCommit(() => tell(orgId)));
  accounts.organisations.changed.listen(async (tx, { before, after }) => {
    if (!isDeepStrictEqual(shownProviders(before), shownProviders(after))) await renamed.emit(tx, { orgId: after.id });
  });
  return renamed;
}
