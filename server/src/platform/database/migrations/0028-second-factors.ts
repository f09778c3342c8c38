import type { Sql } from '../schema';
import { runStatements } from './run';

export const createSecondFactorTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "secondFactors" (
      "userId" text primary key references users (id),
      "encryptedKey" text not null,
      "lastStep" integer not null
    );

    create table "recoveryCodes" (
      "userId" text not null references users (id),
      hash text not null,
      primary key ("userId", hash)
    );

    alter table "passwordResets" add column "clearsFactor" integer not null default 0;

    create table "ssoSubjects" (
      "userId" text not null references users (id),
      issuer text not null,
      "clientId" text not null,
      subject text not null,
      primary key ("userId", issuer, "clientId")
    );
    `,
  );
