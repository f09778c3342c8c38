import type { Sql } from '../schema';
import { runStatements } from './run';

export const createMeetingTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table meetings (
      id text primary key,
      "orgId" text not null references organisations (id),
      "hostId" text not null references users (id),
      title text not null,
      "startAt" text not null,
      "durationMin" integer not null,
      code text not null unique,
      "recordingEnabled" integer not null,
      state text not null,
      "conversationId" text,
      "cardMessageId" text,
      sequence integer not null,
      "guestEmails" text not null,
      rev integer not null,
      "recordingId" text,
      "emptySince" text
    );
    create index meetings_by_state on meetings ("orgId", state);
    create index meetings_of_host on meetings ("hostId");

    create table "meetingInvites" (
      "meetingId" text not null references meetings (id),
      "userId" text not null references users (id),
      invited integer not null,
      primary key ("meetingId", "userId")
    );
    create index invites_of_user on "meetingInvites" ("userId");

    create table "meetingSeats" (
      id text primary key,
      "meetingId" text not null references meetings (id),
      "userId" text,
      "deviceId" text,
      name text not null,
      status text not null,
      admitted integer not null,
      session text not null,
      mic integer not null,
      camera integer not null,
      screen integer not null,
      "dueAt" text not null
    );
    create index seats_of_meeting on "meetingSeats" ("meetingId");
    create index seats_of_device on "meetingSeats" ("deviceId");

    create table "meetingNotes" (
      id text not null,
      "meetingId" text not null references meetings (id),
      kind text not null,
      rev integer not null,
      content text not null,
      primary key ("meetingId", id)
    );

    create table "meetingRecordings" ("recordingId" text primary key, "meetingId" text not null references meetings (id));
    create index recordings_of_meeting on "meetingRecordings" ("meetingId");
    `,
  );
