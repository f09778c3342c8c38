import type { Sql } from '../schema';
import { runStatements } from './run';

export const createCallTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table calls (
      id text primary key,
      "orgId" text not null references organisations (id),
      rev integer not null,
      simulated integer not null,
      "recordingId" text,
      "recordingLegId" text
    );

    create table "callLegs" (
      id text primary key,
      "callId" text not null references calls (id),
      "recordId" text not null,
      "userId" text references users (id),
      direction text not null,
      "remoteKind" text not null,
      "remoteNumber" text,
      "remoteUserId" text,
      "localNumber" text,
      via text,
      "viaUserId" text,
      state text not null,
      reason text,
      "deviceId" text,
      seat text,
      "startedAt" text not null,
      "answeredAt" text,
      "endedAt" text,
      "dueAt" text,
      "moveUntil" text,
      seen integer not null,
      "voicemailLegId" text,
      "voicemailId" text,
      voicemail text
    );
    create index legs_of_call on "callLegs" ("callId");
    create unique index leg_of_record on "callLegs" ("userId", "recordId");
    create index call_history on "callLegs" ("userId", id);
    create index call_history_by_state on "callLegs" ("userId", state, id);
    create index calls_by_seen on "callLegs" ("userId", seen);
    create index live_legs on "callLegs" ("userId") where "endedAt" is null;
    create index voicemails_of_user on "callLegs" ("userId", id) where voicemail is not null;
    create index leg_of_voicemail on "callLegs" ("voicemailId") where "voicemailId" is not null;

    create table "callRecordings" ("recordingId" text primary key, "legId" text not null);
    create index recordings_of_leg on "callRecordings" ("legId");

    create table "simulatedVoicemails" ("lineId" text primary key);
    `,
  );
