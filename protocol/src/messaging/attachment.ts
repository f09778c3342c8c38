import * as z from 'zod';
import { idField, timestampField } from '../fields';

/** A file as a message shows it. */
export const sharedFileSchema = z.object({
  id: idField,
  fileName: z.string(),
  /** Read from the bytes where they tell, and otherwise from the name. */
  mime: z.string(),
  sizeBytes: z.int(),
  /** Set for a picture that has a thumbnail: its size once upright, so that its space can be reserved. */
  picture: z.object({ width: z.int(), height: z.int() }).optional(),
});
export type SharedFile = z.infer<typeof sharedFileSchema>;

export const attachmentSchema = sharedFileSchema.extend({
  ownerId: idField,
  /** What its bytes are stored under, and fetched by at `/attachments/:id`. */
  storageKey: idField,
  createdAt: timestampField,
});
export type Attachment = z.infer<typeof attachmentSchema>;

interface Holder {
  attachments?: SharedFile[];
}

/** A message's own files, and those of the message that it quotes or forwards. */
export function filesOf({ attachments = [], quote }: Holder & { quote?: Holder }): SharedFile[] {
  return [...attachments, ...(quote?.attachments ?? [])];
}
