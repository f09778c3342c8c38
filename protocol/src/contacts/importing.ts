import * as z from 'zod';
import type { Route } from '../route';

export const columnRoles = [
  'none',
  'name',
  'firstName',
  'middleName',
  'lastName',
  'phone',
  'extension',
  'label',
  'company',
  'title',
  'email',
] as const;
const columnRoleSchema = z.enum(columnRoles);
export type ColumnRole = z.infer<typeof columnRoleSchema>;

/** Whether columns like these give both a number and something to call its owner. */
export const describesContacts = (roles: ColumnRole[]): boolean =>
  roles.includes('phone') && roles.some((role) => ['name', 'firstName', 'lastName', 'company', 'email'].includes(role));

/** `row` counts a CSV file's rows as a spreadsheet does, and a vCard file's cards. */
const rowNoteSchema = z.object({ row: z.int(), reason: z.string() });
export type RowNote = z.infer<typeof rowNoteSchema>;

const contactFileFormatSchema = z.enum(['csv', 'vcard']);
export type ContactFileFormat = z.infer<typeof contactFileFormatSchema>;

const contactImportSchema = z.object({
  added: z.int(),
  /** Contacts that were here already, and gained a number or a detail. */
  updated: z.int(),
  /** Rows that were not imported. */
  skipped: z.array(rowNoteSchema),
  /** Numbers and emails that were left out of rows that were imported. */
  leftOut: z.array(rowNoteSchema),
  /** Both lists stop at a limit. These count them all. */
  skippedCount: z.int(),
  leftOutCount: z.int(),
  /** Rows that matched a contact, or an earlier row, and had nothing to add. */
  unchanged: z.int(),
  format: contactFileFormatSchema,
  /** How each column of a CSV file was read. If they do not describe contacts, a preview reads no row. */
  columns: z.array(z.object({ heading: z.string(), example: z.string(), role: columnRoleSchema })),
  /** What to check, if the file is in a code page and its letters had to be guessed. */
  doubt: z.string().nullable(),
  /** The first few new contacts. */
  examples: z.array(z.object({ name: z.string(), company: z.string().nullable(), numbers: z.array(z.string()) })),
});
export type ContactImport = z.infer<typeof contactImportSchema>;

export const contactFileRoutes = {
  importContacts: {
    method: 'POST',
    path: '/contacts/import',
    summary: 'Import a CSV or vCard file, sent as the multipart field `file`, or only preview it',
    multipart: true,
    query: z.object({
      preview: z.stringbool().default(false),
      /** What each column holds, in order and between commas. Left out, the headings decide. */
      columns: z
        .string()
        .transform((list) => list.split(',').map((role) => role || 'none'))
        .pipe(z.array(columnRoleSchema))
        .optional(),
    }),
    response: contactImportSchema,
  },
  exportContacts: {
    method: 'POST',
    path: '/contacts/export',
    summary: 'A short-lived path from which to download all work contacts',
    body: z.object({ format: contactFileFormatSchema }),
    response: z.object({ path: z.string(), fileName: z.string(), mime: z.string() }),
  },
  downloadContacts: {
    method: 'GET',
    path: '/contacts/export',
    summary: 'The file behind such a path',
    access: 'public',
    query: z.object({ ticket: z.string().max(400) }),
    bytes: true,
  },
} as const satisfies Record<string, Route>;
