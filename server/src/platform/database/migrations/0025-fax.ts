import type { Sql } from '../schema';
import { runStatements } from './run';

export const createFaxTables = (sql: Sql): Promise<void> =>
  runStatements(
    sql,
    `
    create table faxes (
      id text primary key,
      "orgId" text not null references organisations (id),
      "userId" text not null references users (id),
      "clientId" text,
      direction text not null,
      "localNumber" text not null,
      "remoteKind" text not null,
      "remoteNumber" text not null,
      "pdfKey" text not null,
      "fileName" text not null,
      "sizeBytes" integer not null,
      pages integer not null,
      status text not null,
      error text,
      attempts integer not null,
      seen integer not null,
      simulated integer not null,
      "createdAt" text not null
    );
    create unique index faxes_by_request on faxes ("userId", "clientId");
    create index faxes_of_user on faxes ("userId", id);
    create index faxes_in_box on faxes ("userId", direction, id);
    create index faxes_unseen on faxes ("userId", seen, "createdAt");
    create index faxes_with_number on faxes ("userId", "remoteNumber", "createdAt");
    `,
  );
