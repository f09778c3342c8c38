import * as z from 'zod';
import { idField, idParams, listOf, positionField, positionParam } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { standingSchema } from './conversation';
import { bodyField, clientIdField, emojiField, messageContentSchema, messageSchema } from './message';

export const pageSizeParam = positionParam.pipe(z.number().min(1).max(limits.maxPageSize));

export const historyQuerySchema = z
  .object({
    /** Messages below this `seq`. */
    before: positionParam,
    /** Messages on both sides of this `seq`. */
    around: positionParam,
    /** Messages above this `seq`. */
    beyond: positionParam,
    /** Every message created or changed since this `rev`, replies included, in `rev` order. */
    after: positionParam,
    /** A thread's replies, in place of the conversation's timeline. */
    threadId: idField,
    limit: pageSizeParam,
  })
  .partial()
  .refine(
    (query) =>
      [query.before, query.around, query.beyond, query.after].filter((value) => value !== undefined).length < 2,
    'Give only one of before, around, beyond and after.',
  );
export type HistoryQuery = z.output<typeof historyQuerySchema>;

/** `more` looks the way that the request reads: back, except for `beyond` and `after`. */
export const historyPageSchema = listOf(messageSchema).extend({
  /** The conversation's head when the page was read. */
  rev: positionField,
  /** The page holds all of its timeline from `fromSeq` through `toSeq`. Null `toSeq` means up to the newest. */
  span: z.object({ fromSeq: positionField, toSeq: positionField.nullable() }).optional(),
});
export type HistoryPage = z.infer<typeof historyPageSchema>;

export const threadSchema = z.object({ root: messageSchema, following: z.boolean(), readSeq: positionField });
export type Thread = z.infer<typeof threadSchema>;

const onMessage = { params: idParams, response: messageSchema } as const;
const onReaction = { params: idParams.extend({ emoji: emojiField }), response: messageSchema } as const;

export const messageRoutes = {
  postMessage: {
    method: 'POST',
    path: '/conversations/:id/messages',
    summary: 'Post a message. Repeating a clientId gives the first message again',
    ...onMessage,
    body: messageContentSchema.extend({ clientId: clientIdField.optional() }),
  },
  listMessages: {
    method: 'GET',
    path: '/conversations/:id/messages',
    summary: 'A page of history, oldest first, or the changes since a rev',
    params: idParams,
    query: historyQuerySchema,
    response: historyPageSchema,
  },
  listPins: {
    method: 'GET',
    path: '/conversations/:id/pins',
    summary: 'The pinned messages, most recently pinned first',
    params: idParams,
    response: listOf(messageSchema),
  },
  getMessage: { method: 'GET', path: '/messages/:id', summary: 'One message', ...onMessage },
  editMessage: {
    method: 'PATCH',
    path: '/messages/:id',
    summary: 'Edit my message',
    ...onMessage,
    body: z.object({ body: bodyField }),
  },
  deleteMessage: {
    method: 'DELETE',
    path: '/messages/:id',
    summary: 'Delete my message, or any in a room that I own',
    ...onMessage,
  },
  addReaction: { method: 'PUT', path: '/messages/:id/reactions/:emoji', summary: 'React', ...onReaction },
  removeReaction: {
    method: 'DELETE',
    path: '/messages/:id/reactions/:emoji',
    summary: 'Take back a reaction',
    ...onReaction,
  },
  pinMessage: { method: 'PUT', path: '/messages/:id/pin', summary: 'Pin a message', ...onMessage },
  unpinMessage: { method: 'DELETE', path: '/messages/:id/pin', summary: 'Unpin a message', ...onMessage },
  markUrgent: {
    method: 'PUT',
    path: '/messages/:id/urgent',
    summary: 'Mark a message of mine urgent. Its urgentFor says for whom it broke through',
    ...onMessage,
  },
  markUnread: {
    method: 'POST',
    path: '/messages/:id/unread',
    summary: 'Move my read mark back to just before a message',
    params: idParams,
    response: standingSchema,
  },
  getThread: {
    method: 'GET',
    path: '/threads/:id',
    summary: "A thread's first message, and whether I follow it",
    params: idParams,
    response: threadSchema,
  },
  followThread: {
    method: 'PUT',
    path: '/threads/:id/following',
    summary: 'Follow or unfollow a thread',
    params: idParams,
    body: z.object({ following: z.boolean() }),
    response: threadSchema,
  },
} as const satisfies Record<string, Route>;
