import * as z from 'zod';
import { emailField, idField, lineField, timestampField } from '../fields';
import { limits } from '../limits';
import { callerIdSchema } from './callerId';

const contactNumberSchema = z.object({
  /** E.164, or the digits of a short code. */
  number: z.string(),
  extension: z.string().nullable(),
  /** Free text, such as "Mobile". */
  label: z.string().nullable(),
});
export type ContactNumber = z.infer<typeof contactNumberSchema>;

const contactDetailsSchema = z.object({
  name: z.string(),
  title: z.string().nullable(),
  company: z.string().nullable(),
  email: z.string().nullable(),
  /** The record's own page in its CRM. Always http or https. */
  url: z.string().nullable(),
  numbers: z.array(contactNumberSchema),
});
export type ContactDetails = z.infer<typeof contactDetailsSchema>;

export const contactSchema = contactDetailsSchema.extend({
  id: idField,
  orgId: idField,
  /** Null for a work contact. Otherwise the integration that keeps it, which alone can change it. */
  sourceId: idField.nullable(),
  sourceName: z.string().nullable(),
  externalId: z.string().nullable(),
  /** Rises with each change. An edit names the one that it began from. */
  rev: z.int(),
});
export type Contact = z.infer<typeof contactSchema>;

const contactMatchSchema = contactSchema.extend({
  /** A colleague's `id` is their user id. */
  kind: z.enum(['colleague', 'work', 'crm']),
  /** The extension that this contact has on the number. */
  extension: z.string().nullable(),
  /** False when it matched by the number's other spelling. */
  exact: z.boolean(),
});
export type ContactMatch = z.infer<typeof contactMatchSchema>;

export const lookupAnswerSchema = callerIdSchema.extend({ matches: z.array(contactMatchSchema) });
export type LookupAnswer = z.infer<typeof lookupAnswerSchema>;

export const contactPageSchema = z.object({
  items: z.array(contactSchema),
  more: z.boolean(),
  /** Pass it as `after` for the next page. */
  next: z.string().nullable(),
  /** True when a search fits too many contacts to list them all. */
  partial: z.boolean(),
});
export type ContactPage = z.infer<typeof contactPageSchema>;

export const spamEntrySchema = z.object({
  id: idField,
  number: z.string(),
  note: z.string(),
  addedBy: idField,
  createdAt: timestampField,
});
export type SpamEntry = z.infer<typeof spamEntrySchema>;

export const typedNumberField = lineField(limits.typedNumberLength);
const detailField = lineField(limits.contactTextLength);

/** A work contact as a person fills it in. Blank and left out mean the same. */
export const contactFormSchema = z.object({
  name: detailField.nullish(),
  title: detailField.nullish(),
  company: detailField.nullish(),
  email: z
    .string()
    .trim()
    .transform((text) => text || null)
    .pipe(emailField.nullable())
    .nullish(),
  numbers: z
    .array(
      z.object({
        /** As people in the organisation's country type it, perhaps with its extension. */
        number: typedNumberField,
        extension: z
          .string()
          .regex(/^\d{0,20}$/, 'An extension has digits only.')
          .nullish(),
        label: lineField(limits.numberLabelLength).nullish(),
      }),
    )
    .max(limits.contactNumbers, `A contact can have ${limits.contactNumbers} numbers.`)
    .default([]),
});
export type ContactForm = z.output<typeof contactFormSchema>;

export const spamFormSchema = z.object({
  number: typedNumberField,
  note: lineField(limits.contactTextLength).default(''),
});
export type SpamForm = z.output<typeof spamFormSchema>;

export const namelessContact = 'Enter a name or a company.';
export const notANumber = 'This is not a phone number. Check its digits, or add the country code.';
