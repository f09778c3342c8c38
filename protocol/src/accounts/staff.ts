import * as z from 'zod';
import { idField, idParams, lineField } from '../fields';
import type { Route } from '../route';
import { invitationSchema, personSchema, roleSchema } from './models';
import { organisationSchema } from './organisation';

/** As people type it. The server reads it in the organisation's country. Null takes the number away. */
const typedNumberField = lineField(40).nullable();

const personChangesSchema = z.object({ role: roleSchema, businessNumber: typedNumberField }).partial();
export type PersonChanges = z.infer<typeof personChangesSchema>;

const successionSchema = z.object({
  /** Inherits the person's number, and the main number if they answered it. With nobody, their number is freed. */
  heirId: idField.nullable().default(null),
  /** Needed when the heir has a number too, since nobody has two: the heir keeps theirs. */
  freeNumber: z.boolean().default(false),
});
export type Succession = z.infer<typeof successionSchema>;

const mainNumberSchema = z.object({ number: typedNumberField, userId: idField.nullable() }).partial();
export type MainNumberChanges = z.infer<typeof mainNumberSchema>;

/** Counted as a spreadsheet does, with the header and empty rows. */
const rowField = z.int();

const importedPersonSchema = personSchema
  .pick({ displayName: true, email: true, role: true, businessNumber: true })
  .extend({ row: rowField });
export type ImportedPerson = z.infer<typeof importedPersonSchema>;

const peopleImportSchema = z.object({
  added: z.array(importedPersonSchema),
  /** One for each of `added`, in order. A preview makes none. */
  invitations: z.array(invitationSchema.extend({ email: z.string() })),
  /** Already in the organisation, and left as they are. */
  existing: z.array(z.object({ row: rowField, email: z.string() })),
  skipped: z.array(z.object({ row: rowField, reason: z.string() })),
  ignoredColumns: z.array(z.string()),
  /** What to check, if the file is in a code page and its letters had to be guessed. */
  doubt: z.string().nullable(),
});
export type PeopleImport = z.infer<typeof peopleImportSchema>;

export const staffRoutes = {
  updatePerson: {
    method: 'PATCH',
    path: '/users/:id',
    summary: "Change a colleague's role or business number",
    access: 'admin',
    params: idParams,
    body: personChangesSchema,
    response: personSchema,
  },
  deactivatePerson: {
    method: 'POST',
    path: '/users/:id/deactivate',
    summary: 'Sign a colleague out for good, hand on their rooms and number, and keep their account',
    access: 'admin',
    params: idParams,
    body: successionSchema.prefault({}),
    response: personSchema,
  },
  reactivatePerson: {
    method: 'POST',
    path: '/users/:id/reactivate',
    summary: 'Let a deactivated colleague sign in again',
    access: 'admin',
    params: idParams,
    response: personSchema,
  },
  deletePerson: {
    method: 'DELETE',
    path: '/users/:id',
    summary: 'Deactivate a colleague, anonymise them and erase their personal data',
    access: 'admin',
    params: idParams,
    body: successionSchema.prefault({}),
    response: personSchema,
  },
  importPeople: {
    method: 'POST',
    path: '/users/import',
    summary: 'Invite the people of a CSV file, sent as the multipart field `file`, or only preview them',
    access: 'admin',
    multipart: true,
    query: z.object({ preview: z.stringbool().default(false) }),
    response: peopleImportSchema,
  },
  setMainNumber: {
    method: 'PATCH',
    path: '/organisation/main-number',
    summary: 'Set the main number, or who answers it',
    access: 'admin',
    body: mainNumberSchema,
    response: organisationSchema,
  },
} as const satisfies Record<string, Route>;
