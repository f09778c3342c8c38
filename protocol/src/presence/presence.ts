import * as z from 'zod';
import { futureField, idField, idParams, lineField, listOf } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';

export const presenceSchema = z.object({
  userId: idField,
  /** Off duty hides all else. On duty: offline with no device connected; otherwise in a call, busy or available. */
  presence: z.enum(['available', 'busy', 'in_call', 'offline', 'off_duty']),
  onDuty: z.boolean(),
  /** While off duty: when they are back, if that is known, and the colleague who takes their calls now. */
  backAt: z.string().nullable(),
  coverUserId: idField.nullable(),
  status: z.object({ text: z.string(), expiresAt: z.string().nullable() }).nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;

export const typingSchema = z.object({ conversationId: idField, threadId: idField.nullish() });

export const presenceEvents = {
  typing: typingSchema,
  'presence:set': z.object({ presence: z.enum(['available', 'busy']) }),
  /** Whether the person is using this device now. It starts false on each connection. */
  'presence:active': z.object({ active: z.boolean() }),
  /** Replaces the people whose presence this socket gets: a snapshot of the new ones, then changes. */
  'presence:watch': z.object({ userIds: z.array(idField).max(limits.watchedPeople) }),
} as const;

export const presenceRoutes = {
  setStatus: {
    method: 'PUT',
    path: '/me/status',
    summary: 'Set my status text and when it clears. Empty text clears it now',
    body: z.object({ text: lineField(limits.statusLength), expiresAt: futureField.nullish() }),
  },
  listSeenBy: {
    method: 'GET',
    path: '/messages/:id/seen',
    summary: 'Who has read a message of mine, among those who share that',
    params: idParams,
    response: listOf(idField),
  },
} as const satisfies Record<string, Route>;
