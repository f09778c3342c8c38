import * as z from 'zod';
import { lookupAnswerSchema } from '../contacts/models';
import { idField, textField, timestampField } from '../fields';
import { limits } from '../limits';

/** A customer of a room, as one member sees it. */
export const customerLinkSchema = z.object({
  id: idField,
  conversationId: idField,
  /** Null for a whole company. */
  contactId: idField.nullable(),
  name: z.string(),
  /** Whether my calls with this customer, and their texts to me, show in the room. Null until I choose, which counts as no. */
  sharing: z.boolean().nullable(),
});
export type CustomerLink = z.infer<typeof customerLinkSchema>;

export const roomCustomerSchema = customerLinkSchema.extend({
  /** True when no contact stands behind the link any more. */
  gone: z.boolean(),
  /** `number` and `shown` both hold any extension. */
  numbers: z.array(z.object({ name: z.string(), number: z.string(), shown: z.string(), label: z.string().nullable() })),
});
export type RoomCustomer = z.infer<typeof roomCustomerSchema>;

export const newLinkSchema = z.object({
  contactId: idField,
  /** `company` links everyone who works where this contact does. */
  scope: z.enum(['contact', 'company']).default('contact'),
});
export type NewLink = z.output<typeof newLinkSchema>;

const lastContactSchema = z.object({
  channel: z.enum(['call', 'text', 'fax']),
  outcome: z.enum(['inbound', 'outbound', 'missed']),
  at: timestampField,
});
export type LastContact = z.infer<typeof lastContactSchema>;

const earlierNoteSchema = z.object({
  id: idField,
  userId: idField,
  text: z.string(),
  /** When the call began. */
  at: timestampField,
  /** The room in which it was shared, if it is not my own. */
  conversationId: idField.nullable(),
});
export type EarlierNote = z.infer<typeof earlierNoteSchema>;

/** What I may know of the other party of a call of mine. */
export const callerCardSchema = z.object({
  matches: lookupAnswerSchema.shape.matches,
  /** The match that I chose, or else the only one in question. */
  contactId: idField.nullable(),
  /** Mine, before this call. */
  lastContact: lastContactSchema.nullable(),
  /** Mine, on this call. */
  note: z.string(),
  earlierNotes: z.array(earlierNoteSchema),
  /** Those in rooms that I am in, each with this call's note as that room has it. */
  links: z.array(customerLinkSchema.extend({ sharedNote: z.string().nullable() })),
});
export type CallerCard = z.infer<typeof callerCardSchema>;

export const noteField = textField.max(
  limits.messageLength,
  `A note holds at most ${limits.messageLength.toLocaleString('en')} characters.`,
);

export const noteEditSchema = z.object({
  text: noteField,
  /** The note as it read when the typing began. If it has changed since, both texts are kept. */
  base: z.string().optional(),
  /** The same for each save of one stretch of typing. */
  editId: textField.max(100).optional(),
});
export type NoteEdit = z.infer<typeof noteEditSchema>;
