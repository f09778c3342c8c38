import * as z from 'zod';
import { callerIdSchema } from '../contacts/callerId';
import { idField, lineField, textField, timestampField } from '../fields';
import { limits } from '../limits';
import { attachmentSchema } from '../messaging/attachment';
import { partyKindSchema } from '../numbers/party';

export const faxSchema = z.object({
  /** Ordered by time. */
  id: idField,
  userId: idField,
  direction: z.enum(['inbound', 'outbound']),
  localNumber: z.string(),
  remoteKind: partyKindSchema,
  remoteNumber: z.string(),
  caller: callerIdSchema,
  /** The id of the attachment that holds its pages. */
  pdfKey: idField,
  file: attachmentSchema.pick({ id: true, fileName: true, mime: true, sizeBytes: true }),
  /** With the cover. */
  pages: z.int(),
  status: z.enum(['queued', 'sending', 'delivered', 'failed', 'received']),
  error: z.string().nullable(),
  attempts: z.int(),
  /** False for a received fax that has not been opened. */
  seen: z.boolean(),
  simulated: z.boolean(),
  createdAt: timestampField,
});
export type Fax = z.infer<typeof faxSchema>;

export const isFaxUnderWay = ({ status }: Pick<Fax, 'status'>): boolean => status === 'queued' || status === 'sending';
export const faxRetriesLeft = ({ attempts }: Pick<Fax, 'attempts'>): number => limits.faxRetries + 1 - attempts;
export const faxTag = (id: string): string => `fax-${id}`;

export const faxCoverSchema = z.object({
  /** Left empty, the recipient's name among the contacts. */
  to: lineField(limits.nameLength).default(''),
  /** Left empty, the sender's name. */
  from: lineField(limits.nameLength).default(''),
  note: textField.trim().max(limits.faxNoteLength, `Use at most ${limits.faxNoteLength} characters.`).default(''),
});
export type FaxCover = z.output<typeof faxCoverSchema>;

export const faxRecipientField = lineField(limits.typedNumberLength).min(1, 'Enter a fax number.');

export const faxRefusals = {
  nothing: 'Choose a PDF or some photos.',
  mixed: 'A fax is one PDF, or photos.',
  tooLarge: `A fax can be at most ${limits.faxBytes / 2 ** 20} MB, and this is larger.`,
  tooLong: (pages: number): string =>
    `A fax can have at most ${limits.faxPages} pages, counting any cover page. This has ${pages}.`,
};

export const newFaxSchema = z
  .object({
    to: faxRecipientField,
    /** A PDF or a photo. */
    attachmentId: idField.optional(),
    /** Several photos, a page each. */
    attachmentIds: z.array(idField).max(limits.faxPages, `A fax can have at most ${limits.faxPages} pages.`).optional(),
    /** `true` makes a cover page with no note, and text makes one with that note. */
    cover: z
      .preprocess(
        (given) => (typeof given === 'string' ? given && { note: given } : given === true ? {} : given) || undefined,
        faxCoverSchema.optional(),
      )
      .optional(),
    /** Chosen by the sender, so that a repeated request sends once. */
    clientId: idField.optional(),
  })
  .refine(({ attachmentId, attachmentIds }) => attachmentId ?? attachmentIds?.length, faxRefusals.nothing);
export type NewFax = z.output<typeof newFaxSchema>;

export const faxQuerySchema = z.object({
  box: z.enum(['all', 'inbox', 'outbox']).default('all'),
  before: idField.optional(),
});
export type FaxQuery = z.output<typeof faxQuerySchema>;

export const faxSummarySchema = z.object({ unseen: z.int(), any: z.boolean() });
export type FaxSummary = z.infer<typeof faxSummarySchema>;
