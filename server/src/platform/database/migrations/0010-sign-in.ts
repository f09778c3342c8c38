import type { Sql } from '../schema';
import { runStatements } from './run';

export const createSignInTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table "ssoProviders" (
      "orgId" text primary key references organisations (id),
      revision text not null,
      issuer text not null,
      "clientId" text not null,
      "encryptedSecret" text not null,
      "triedBy" text,
      "requiredSince" text
    );

    create table passkeys (
      id text primary key,
      "userId" text not null references users (id),
      "credentialId" text not null unique,
      "publicKey" text not null,
      counter double precision not null,
      name text not null,
      "createdAt" text not null,
      "lastUsedAt" text
    );
    create index passkeys_of_user on passkeys ("userId");

    create table "signInTickets" (
      hash text primary key,
      purpose text not null,
      contents text not null,
      "expiresAt" text not null
    );
    create index tickets_by_expiry on "signInTickets" ("expiresAt");
    `,
  );
