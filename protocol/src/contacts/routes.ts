import * as z from 'zod';
import { idField, idParams, listOf, positionField, textField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import {
  contactFormSchema,
  contactPageSchema,
  contactSchema,
  lookupAnswerSchema,
  spamEntrySchema,
  spamFormSchema,
} from './models';

const contactQuerySchema = z.object({
  /** The starts of words in a name, company, title or email; or the first or last digits of a number. */
  q: textField.max(limits.contactTextLength).optional(),
  /** `work` leaves out CRM records. */
  source: z.enum(['all', 'work']).default('all'),
  after: textField.max(1000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(limits.maxPageSize).default(limits.pageSize),
});
export type ContactQuery = z.output<typeof contactQuerySchema>;

export const contactRoutes = {
  listContacts: {
    method: 'GET',
    path: '/contacts',
    summary: 'List or search my organisation’s contacts, in order of name',
    query: contactQuerySchema,
    response: contactPageSchema,
  },
  lookUpNumber: {
    method: 'GET',
    path: '/contacts/lookup',
    summary: 'Who is behind a number, with every match, the best first',
    query: z.object({ number: textField.max(limits.typedNumberLength) }),
    response: lookupAnswerSchema,
  },
  getContact: {
    method: 'GET',
    path: '/contacts/:id',
    summary: 'One work contact or CRM record',
    params: idParams,
    response: contactSchema,
  },
  createContact: {
    method: 'POST',
    path: '/contacts',
    summary: 'Add a work contact',
    /** An id of the sender's choosing makes it safe to send again. */
    body: contactFormSchema.extend({ id: idField.optional() }),
    response: contactSchema,
  },
  updateContact: {
    method: 'PUT',
    path: '/contacts/:id',
    summary: 'Replace a work contact’s details. Refused with `conflict` if it has changed since `rev`',
    params: idParams,
    body: contactFormSchema.extend({ rev: positionField }),
    response: contactSchema,
  },
  deleteContact: {
    method: 'DELETE',
    path: '/contacts/:id',
    summary: 'Delete a work contact',
    params: idParams,
  },
  listSpam: {
    method: 'GET',
    path: '/spam',
    summary: 'The spam list, newest first, from before an entry',
    access: 'admin',
    query: z.object({ before: idField.optional() }),
    response: listOf(spamEntrySchema),
  },
  addSpam: {
    method: 'POST',
    path: '/spam',
    summary: 'Put a number on the spam list, or give it a new note',
    access: 'admin',
    body: spamFormSchema,
    response: spamEntrySchema,
  },
  removeSpam: {
    method: 'DELETE',
    path: '/spam/:number',
    summary: 'Take a number off the spam list, in both of its spellings',
    access: 'admin',
    params: spamFormSchema.pick({ number: true }),
  },
} as const satisfies Record<string, Route>;
