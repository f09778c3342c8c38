import type { Engine, Sql } from '../schema';
import { runStatements } from './run';

const wordIndex: Record<Engine, string> = {
  sqlite: `create virtual table "contactTerms" using fts5 (terms, content = '', contentless_delete = 1, detail = none, tokenize = 'ascii', prefix = '1 2 3')`,
  postgres: `create index contact_terms on contacts using gin (array_to_tsvector(string_to_array(terms, ' ')))`,
};

export function createContactTables(sql: Sql, engine: Engine): Promise<void> {
  // Ranges and pages need the order of bytes, which is SQLite's own.
  const key = engine === 'postgres' ? 'text collate "C"' : 'text';
  const identity = engine === 'postgres' ? 'id text primary key' : 'n integer primary key, id text not null unique';
  return runStatements(
    sql,
    `
    create table contacts (
      ${identity},
      "orgId" text not null references organisations (id),
      "sourceId" text not null,
      "sourceName" text,
      provider text not null,
      "externalId" text,
      rev integer not null,
      name text not null,
      title text,
      company text,
      email text,
      url text,
      numbers text not null,
      "sortKey" ${key} not null,
      terms text not null
    );
    create unique index contact_of_source on contacts ("orgId", "sourceId", "externalId");
    create index contacts_by_name on contacts ("orgId", "sortKey");
    create index work_contacts_by_name on contacts ("orgId", "sortKey") where "sourceId" = '';
    ${wordIndex[engine]};

    create table "contactNumbers" (
      "orgId" text not null,
      number ${key} not null,
      "contactId" text not null,
      primary key ("contactId", number)
    ) ${engine === 'sqlite' ? 'without rowid' : ''};
    create index contacts_by_number on "contactNumbers" ("orgId", number);

    create table "spamNumbers" (
      id text primary key,
      "orgId" text not null references organisations (id),
      number text not null,
      note text not null,
      "addedBy" text not null,
      "createdAt" text not null
    );
    create unique index spam_by_number on "spamNumbers" ("orgId", number);
    create index spam_by_age on "spamNumbers" ("orgId", id);
    `,
  );
}
