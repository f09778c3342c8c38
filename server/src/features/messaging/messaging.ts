import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { Downloads } from './attachments/downloads';
import { Holds } from './attachments/holds';
import { KeptFiles } from './attachments/keptFiles';
import { Uploads } from './attachments/uploads';
import { Departures } from './conversations/departures';
import { Listing } from './conversations/listing';
import { Members } from './conversations/members';
import { Rooms } from './conversations/rooms';
import type { DutyDesk } from './duty';
import { Ledgers } from './ledger';
import * as lookups from './lookups';
import { History } from './messages/history';
import { Posting } from './messages/posting';
import { Revisions } from './messages/revisions';
import { Urgency } from './messages/urgency';
import { MessagingSignals } from './signals';
import { Threads } from './threads/threads';
import { Reading } from './unread/reading';

export interface Messaging {
  signals: MessagingSignals;
  ledgers: Ledgers;
  listing: Listing;
  rooms: Rooms;
  members: Members;
  posting: Posting;
  history: History;
  revisions: Revisions;
  threads: Threads;
  lookups: typeof lookups;
  reading: Reading;
  holds: Holds;
  keptFiles: KeptFiles;
  uploads: Uploads;
  downloads: Downloads;
}

export function createMessaging(platform: Platform, accounts: Accounts, hours: DutyDesk): Messaging {
  const { database, realtime } = platform;
  const signals = new MessagingSignals();
  const ledgers = new Ledgers(platform, signals);
  const members = new Members(ledgers, realtime, accounts, signals);
  new Departures(ledgers, members, accounts).follow();
  const reading = new Reading(platform, ledgers, signals, hours);
  const urgency = new Urgency(accounts, hours);
  const holds = new Holds(platform, signals);
  const keptFiles = new KeptFiles(platform, holds);
  return {
    holds,
    keptFiles,
    uploads: new Uploads(platform, holds),
    downloads: new Downloads(platform, accounts, keptFiles),
    signals,
    ledgers,
    lookups,
    members,
    reading,
    listing: new Listing(database),
    rooms: new Rooms(ledgers, members, accounts),
    posting: new Posting(platform, ledgers, urgency),
    history: new History(database),
    revisions: new Revisions(ledgers, urgency),
    threads: new Threads(database, ledgers, reading),
  };
}
