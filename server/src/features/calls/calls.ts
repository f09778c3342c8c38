import type { CallRecord } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import type { Carrier } from '../carrier';
import type { Contacts } from '../contacts';
import type { Hours } from '../hours';
import type { Lines } from '../lines';
import type { PresenceFeature } from '../presence';
import type { Recordings } from '../recordings';
import { CallRecording } from './callRecording';
import { Controls } from './controls';
import { followDepartures } from './departures';
import { Dialling } from './dialling';
import { History } from './history';
import { keepNamesFresh } from './naming';
import { Reach } from './reach';
import { Records } from './records';
import { isPresent } from './rules';
import { dropAllCalls } from './restoring';
import { Seats } from './seats';
import { liveLegs } from './store';
import { Switchboard } from './switchboard';
import { Voicemails } from './voicemail';

export interface Calls {
  changed: Switchboard['changed'];
  dialling: Dialling;
  controls: Controls;
  seats: Seats;
  recording: CallRecording;
  voicemails: Voicemails;
  history: History;
  /** For a restore: ends every call as of a moment. */
  dropAll(tx: Transaction, at: Date): Promise<void>;
  /** Has a person's own record of a call go by a contact's name. */
  nameAfter(userId: string, recordId: string, contactId: string | null): Promise<CallRecord>;
}

interface Needs {
  accounts: Accounts;
  hours: Hours;
  presence: PresenceFeature;
  contacts: Contacts;
  lines: Lines;
  carrier: Carrier;
  recordings: Recordings;
}

function showInPresence({ database }: Platform, { board }: PresenceFeature, { changed }: Switchboard): void {
  board.showCalls(async (userIds) =>
    (await liveLegs(database, userIds)).filter(isPresent).flatMap(({ userId }) => userId ?? []),
  );
  changed.listen((tx, changes) =>
    tx.afterCommit(() =>
      board.publish(changes.flatMap(({ record, before }) => (record.state === before?.state ? [] : record.userId))),
    ),
  );
}

export function createCalls(platform: Platform, features: Needs): Calls {
  const { carrier, recordings, presence } = features;
  const records = new Records(platform, features);
  const switchboard = new Switchboard(platform, features, records);
  followDepartures(platform, features, switchboard);
  showInPresence(platform, presence, switchboard);
  keepNamesFresh(features.contacts, switchboard);
  return {
    changed: switchboard.changed,
    dropAll: (tx, at) => dropAllCalls(tx, switchboard, at),
    dialling: new Dialling(platform, features, switchboard, new Reach(features)),
    controls: new Controls(platform, carrier, switchboard),
    seats: new Seats(platform, recordings),
    recording: new CallRecording(platform, recordings, switchboard),
    voicemails: new Voicemails(platform, features, switchboard, records),
    history: new History(platform, records),
    nameAfter: (userId, recordId, contactId) =>
      switchboard.edit(userId, recordId, (_, leg) => void Object.assign(leg, { contactId })),
  };
}
