import * as z from 'zod';
import { dateField, idField, lineField, textField, timestampField } from '../fields';
import { limits } from '../limits';

export const taskStatuses = ['open', 'in_progress', 'done'] as const;
export type TaskStatus = (typeof taskStatuses)[number];

/** `room` holds the tasks of all my conversations, direct chats included. */
export const taskLists = ['assigned', 'created', 'room'] as const;
export type TaskList = (typeof taskLists)[number];

/** What a person fills in. */
export const taskFieldsSchema = z.object({
  title: lineField(limits.taskTitleLength).min(1, 'Say what is to be done.'),
  assigneeId: idField.nullable(),
  /** A calendar day, in no time zone. */
  dueDate: dateField.nullable(),
});

/** What a task's card shows. */
export const taskGistSchema = taskFieldsSchema.extend({ status: z.enum(taskStatuses) });
export type TaskGist = z.infer<typeof taskGistSchema>;

export const taskChangesSchema = taskGistSchema.partial();
export type TaskChanges = z.infer<typeof taskChangesSchema>;

export const newTaskSchema = taskChangesSchema.extend({
  title: taskFieldsSchema.shape.title,
  /** Where its card is posted. Without one, only its creator and assignee see it. */
  conversationId: idField.nullish(),
  /** The message that it was made from. */
  messageId: idField.nullish(),
  contactId: idField.nullish(),
  /** The same for each try of one request, so that repeating it makes one task. */
  clientId: textField.min(1).max(100).optional(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

/** What is the same for all who see a task. */
export const taskSchema = taskGistSchema.extend({
  id: idField,
  conversationId: idField.nullable(),
  creatorId: idField,
  createdAt: timestampField,
  updatedAt: timestampField,
});
export type Task = z.infer<typeof taskSchema>;

export const seenTaskSchema = taskSchema.extend({
  /** Its place in a list, for paging. */
  position: z.string(),
  /** Whether I may edit and delete it. Its assignee may change its status without this. */
  editable: z.boolean(),
  /** Someone else assigned it to me, and I have not looked since. */
  unseen: z.boolean(),
  /** The message that it was made from, while I may read that. */
  source: z.object({ id: idField, conversationId: idField }).nullable(),
  contact: z.object({ id: idField, name: z.string() }).nullable(),
});
/** A task as one person sees it. */
export type SeenTask = z.infer<typeof seenTaskSchema>;

export const taskSummarySchema = z.object({
  unseen: z.int(),
  /** When the newest of them was assigned. */
  newestAt: timestampField.nullable(),
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;
