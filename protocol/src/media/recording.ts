import * as z from 'zod';
import { idField } from '../fields';
import { attachmentSchema } from '../messaging/attachment';

/** A voicemail's sound, or a recorded call. */
export const recordingSchema = z.object({
  id: idField,
  /** `empty` means that it ended with no sound received. */
  state: z.enum(['recording', 'processing', 'ready', 'empty']),
  durationSec: z.int(),
  /** None until it is ready. Then one, or on a server without ffmpeg one for each track. */
  files: z.array(attachmentSchema),
  /** That of the first file. */
  storageKey: idField.nullable(),
  transcript: z.string().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;
