import type { Sql } from '../schema';
import { runStatements } from './run';

export const createAccountTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table organisations (
      id text primary key,
      name text not null,
      plan text not null,
      country text not null,
      "timeZone" text not null,
      "subscriptionStatus" text not null,
      "pastDueSince" text,
      "peopleRev" integer not null,
      "createdAt" text not null
    );

    create table users (
      id text primary key,
      "orgId" text not null references organisations (id),
      email text not null unique,
      "displayName" text not null,
      role text not null,
      account text not null,
      "businessNumber" text unique,
      "timeZone" text,
      theme text not null,
      preferences text not null,
      rev integer not null,
      "passwordHash" text,
      "createdAt" text not null
    );
    create index users_of_organisation on users ("orgId", rev);

    create table devices (
      id text primary key,
      "userId" text not null references users (id),
      platform text not null,
      name text not null,
      "refreshHash" text not null unique,
      generation integer not null,
      "endedAs" text,
      "createdAt" text not null,
      "lastSeenAt" text not null
    );
    create index devices_of_user on devices ("userId");

    create table links (
      hash text primary key,
      purpose text not null,
      "userId" text references users (id),
      "expiresAt" text not null
    );
    create index links_of_user on links ("userId");

    create table "signInCodes" (
      hash text primary key,
      "userId" text not null references users (id),
      challenge text,
      "expiresAt" text not null
    );

    create table "auditEntries" (
      id text primary key,
      "orgId" text not null references organisations (id),
      "actorId" text,
      action text not null,
      "subjectId" text not null,
      "createdAt" text not null
    );
    create index audit_of_organisation on "auditEntries" ("orgId", "createdAt");
    `,
  );
