import type { Sql } from '../schema';
import { runStatements } from './run';

export const createRecordingTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table recordings (
      id text primary key,
      "orgId" text not null references organisations (id),
      "ownerId" text not null references users (id),
      state text not null,
      transcribe integer not null,
      transcript text,
      "startedAt" text not null,
      "endsAt" text not null
    );

    create table "recordingTracks" (
      id text primary key,
      "recordingId" text not null references recordings (id),
      kind text not null,
      "linkId" text,
      "fileId" text,
      "startMs" integer not null,
      "durationMs" integer not null
    );
    create index tracks_of_recording on "recordingTracks" ("recordingId");

    create table "recordingScenes" (
      "recordingId" text not null references recordings (id) on delete cascade,
      n integer not null,
      "atMs" integer not null,
      screen text,
      cameras text not null,
      primary key ("recordingId", n)
    );
    `,
  );
