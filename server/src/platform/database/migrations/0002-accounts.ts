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
      "passwordHash" text,
      "createdAt" text not null
    );
    create index users_of_organisation on users ("orgId");
    `,
  );
