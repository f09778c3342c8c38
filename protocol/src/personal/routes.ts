import * as z from 'zod';
import { futureField, idField, idParams, listOf, textField } from '../fields';
import { limits } from '../limits';
import { bodyField, messageContentSchema, messageSchema } from '../messaging/message';
import type { Route } from '../route';
import { activityItemSchema, savedItemSchema, scheduledMessageSchema, syncedDraftSchema } from './models';

export const personalRoutes = {
  listDrafts: { method: 'GET', path: '/drafts', summary: 'My drafts', response: listOf(syncedDraftSchema) },
  saveDraft: {
    method: 'PUT',
    path: '/conversations/:id/draft',
    summary: 'Store my draft for a conversation or thread. An empty body removes it',
    params: idParams,
    body: z.object({ threadId: idField.nullish(), body: textField.max(limits.draftLength) }),
  },

  listScheduled: {
    method: 'GET',
    path: '/scheduled',
    summary: 'My scheduled messages, soonest first',
    response: listOf(scheduledMessageSchema),
  },
  scheduleMessage: {
    method: 'POST',
    path: '/conversations/:id/scheduled',
    summary: 'Schedule a message',
    params: idParams,
    body: messageContentSchema.extend({ sendAt: futureField }),
    response: scheduledMessageSchema,
  },
  updateScheduled: {
    method: 'PATCH',
    path: '/scheduled/:id',
    summary: "Change a scheduled message's text or time",
    params: idParams,
    body: z.object({ body: bodyField, sendAt: futureField }).partial(),
    response: scheduledMessageSchema,
  },
  sendScheduledNow: {
    method: 'POST',
    path: '/scheduled/:id/send',
    summary: 'Send a scheduled message now',
    params: idParams,
    response: messageSchema,
  },
  cancelScheduled: {
    method: 'DELETE',
    path: '/scheduled/:id',
    summary: 'Cancel a scheduled message',
    params: idParams,
  },

  listSaved: {
    method: 'GET',
    path: '/saved',
    summary: 'My saved messages, most recently saved first',
    response: listOf(savedItemSchema),
  },
  saveMessage: {
    method: 'PUT',
    path: '/messages/:id/saved',
    summary: 'Save a message, and set or clear its reminder',
    params: idParams,
    body: z.object({ remindAt: futureField.nullish() }).prefault({}),
  },
  unsaveMessage: {
    method: 'DELETE',
    path: '/messages/:id/saved',
    summary: 'Forget a saved message and its reminder',
    params: idParams,
  },

  listActivity: {
    method: 'GET',
    path: '/activity',
    summary: 'Mentions of me, replies in threads that I follow, reactions to me and due reminders, newest first',
    /** `before` is the last item's `at` and `id`, joined by a space. */
    query: z.object({ before: textField.max(200).optional() }),
    response: listOf(activityItemSchema),
  },
  dismissActivity: {
    method: 'DELETE',
    path: '/activity/:id',
    summary: 'Take an item off my activity',
    params: z.object({ id: textField.max(100) }),
  },
} as const satisfies Record<string, Route>;
