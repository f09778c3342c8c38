import * as z from 'zod';
import { idField, timestampField } from '../fields';
import { meetingSchema } from '../meetings/meeting';
import { taskGistSchema } from '../tasks/models';

/** A customer's missed call, or a note about a call with them. The message's sender is whose call it was. */
const callCardSchema = z.object({
  type: z.literal('call_card'),
  name: z.string(),
  company: z.string().nullable(),
  number: z.string(),
  shownNumber: z.string(),
  at: timestampField,
  simulated: z.boolean(),
  /** Null for a missed call. */
  note: z.string().nullable(),
  calledBack: z.object({ userId: idField, at: timestampField }).nullable(),
});
export type CallCard = z.infer<typeof callCardSchema>;

/** A text from a customer of the room. */
const textCardSchema = callCardSchema
  .omit({ note: true, calledBack: true })
  .extend({ type: z.literal('text_card'), text: z.string() });
export type TextCard = z.infer<typeof textCardSchema>;

/** `task` is null once it has been deleted. */
const taskCardSchema = z.object({ type: z.literal('task_card'), taskId: idField, task: taskGistSchema.nullable() });
export type TaskCard = z.infer<typeof taskCardSchema>;

export const meetingCardSchema = meetingSchema
  .pick({ title: true, startAt: true, durationMin: true, state: true })
  .extend({ type: z.literal('meeting_card'), meetingId: idField });
export type MeetingCard = z.infer<typeof meetingCardSchema>;

/** What a feature shows in a conversation, and keeps up to date. Its type is also the message's kind. */
export const cardSchema = z.discriminatedUnion('type', [
  callCardSchema,
  textCardSchema,
  taskCardSchema,
  meetingCardSchema,
]);
export type Card = z.infer<typeof cardSchema>;

/** Such a card needs no alert or reminder of its own, since its task has them. */
export function isTaskCardFor(card: Card | undefined, userId: string): boolean {
  return card?.type === 'task_card' && card.task?.assigneeId === userId;
}
