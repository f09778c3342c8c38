import * as z from 'zod';

export const callerLabelSchema = z.enum(['none', 'unknown', 'spam']);

/** Who is behind a number, as far as the organisation knows now. */
export const callerIdSchema = z.object({ name: z.string().nullable(), label: callerLabelSchema });
export type CallerId = z.infer<typeof callerIdSchema>;

export const unknownCaller: CallerId = { name: null, label: 'unknown' };
