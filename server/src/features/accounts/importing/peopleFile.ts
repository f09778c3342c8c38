import {
  emailField,
  type ImportedPerson,
  limits,
  nameField,
  type PeopleImport,
  Refusal,
  type Role,
} from '@bpc/protocol';
import type * as z from 'zod';
import { fullNameFrom, quoted, tidyCell } from '../../../platform/cells';
import { decodeText, lostLetters } from '../../../platform/decodeText';
import { readTable, spreadsheetDamage, type Table, type TableRow } from '../../../platform/table';
import { readBusinessNumber } from '../typedNumber';

/** Each field with its headings. Of two columns for one field, the one with the earlier pattern is read. */
const headings = [
  ['email', /^(work|business|company|primary|user)?e?mail(address?e?)?(required)?$/],
  ['email', /^(email1value|userprincipalname|courriel|correo(electronico)?|adressee?mail)$/],
  ['name', /^(full|display)name$/],
  ['name', /^((employee|staff|member)?name|employee|nom|nombre|nome|naam)$/],
  ['firstName', /^((first|given|fore)name(required)?|first|vorname|prenom|voornaam)$/],
  ['lastName', /^((last|family|sur)name(required)?|last|nachname|apellidos?|achternaam)$/],
  ['role', /^((user|account)?role|rolle|rol)$/],
  ['number', /^((business|work|office|direct)(phone|telephone|number|line|dial)(number)?|did|ddi)$/],
  ['number', /^(number|(phone|telephone|tel)(number|no)?|telefon|telefono)$/],
] as const;
type Field = (typeof headings)[number][0];

const roles = new Map<string, Role>([
  ...['', 'member', 'user', 'employee', 'staff'].map((word) => [word, 'member'] as const),
  ...['admin', 'administrator'].map((word) => [word, 'admin'] as const),
]);

export type PeopleFile = Pick<PeopleImport, 'skipped' | 'ignoredColumns' | 'doubt'> & { people: ImportedPerson[] };

function fail(reason: string): never {
  throw new Refusal('invalid', reason);
}

function checked(field: z.ZodType<string>, what: string, cell: string): string {
  if (!cell) fail(`The ${what} is missing.`);
  if (/\p{Cc}/u.test(cell)) fail(`The ${what} ${quoted(cell)} has a control character.`);
  const { data, error } = field.safeParse(cell);
  return data ?? fail(`The ${what} ${quoted(cell)} cannot be used. ${error?.issues[0]?.message}`);
}

function chooseColumns({ columns }: Table<number>): Map<Field, number> {
  const chosen = new Map<Field, number>();
  for (const [rank, [field]] of headings.entries()) {
    const index = columns.findIndex((column) => column.field === rank);
    if (index >= 0 && !chosen.has(field)) chosen.set(field, index);
  }
  return chosen;
}

function toImported({ row, cells, fault }: TableRow, columns: Map<Field, number>, country: string): ImportedPerson {
  if (fault) fail(fault);
  const cell = (field: Field): string => tidyCell(cells[columns.get(field) ?? -1]);
  const part = (field: Field): string | undefined => (columns.has(field) ? cell(field) : undefined);
  const fullName = fullNameFrom(cell('name'), part('firstName'), part('lastName'));
  const number = cell('number');
  const damage = lostLetters(fullName) ?? spreadsheetDamage(number);
  if (damage) fail(damage);
  return {
    row,
    email: checked(emailField, 'email', cell('email').replace(/^mailto:/i, '')),
    displayName: checked(nameField, 'name', fullName),
    role:
      roles.get(cell('role').normalize('NFKC').toLowerCase()) ??
      fail(`The role ${quoted(cell('role'))} is neither member nor admin.`),
    businessNumber: number ? readBusinessNumber(number, country) : null,
  };
}

/** The people that a CSV file lists, and the rows that cannot be read as one. */
export function readPeopleFile(bytes: Buffer, country: string): PeopleFile {
  if (bytes.length > limits.importBytes) {
    throw new Refusal('too_large', `A file can be at most ${limits.importBytes / 2 ** 20} MB.`);
  }
  const { text, doubt } = decodeText(bytes, country);
  const table = readTable<number>(text, {
    fieldOf(heading) {
      const rank = headings.findIndex(([, pattern]) => pattern.test(heading));
      return rank < 0 ? undefined : rank;
    },
    isHeader(ranks) {
      const fields = ranks.map((rank) => headings[rank]?.[0]);
      return fields.includes('email') && (fields.includes('name') || fields.includes('firstName'));
    },
    needs: 'the columns "name" and "email"',
    maxRows: limits.importedPeople,
  });
  if (table.rows.length === 0) fail('The file lists nobody under its header.');
  const columns = chooseColumns(table);
  const used = new Set(columns.values());
  const ignoredColumns = table.columns.flatMap(({ heading }, index) => (heading && !used.has(index) ? heading : []));
  const file: PeopleFile = { people: [], skipped: [], ignoredColumns, doubt };
  for (const line of table.rows) {
    try {
      file.people.push(toImported(line, columns, country));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      file.skipped.push({ row: line.row, reason: error.message });
    }
  }
  return file;
}
