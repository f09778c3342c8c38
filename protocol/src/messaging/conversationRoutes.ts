import * as z from 'zod';
import { idField, idParams, listOf, nameField, positionField, textField, timestampField } from '../fields';
import { limits } from '../limits';
import type { Route } from '../route';
import { conversationInfoSchema, conversationSchema, notifySchema, standingSchema } from './conversation';
import { clientIdField } from './message';

const userIdsField = z
  .array(idField)
  .max(limits.membersPerRequest, `Add at most ${limits.membersPerRequest} people at a time.`);

const roomSettingsSchema = z
  .object({
    name: nameField,
    description: textField
      .trim()
      .max(limits.descriptionLength, `Use at most ${limits.descriptionLength} characters.`)
      .nullable(),
    open: z.boolean(),
    autoJoin: z.boolean(),
    announcement: z.boolean(),
  })
  .partial();

export const newRoomSchema = roomSettingsSchema.extend({
  kind: z.literal('room'),
  name: nameField,
  memberIds: userIdsField.default([]),
  /** Repeating a request with the same key gives the room that the first one made. */
  clientId: clientIdField.optional(),
});
export type NewRoom = z.infer<typeof newRoomSchema>;

export const roomChangesSchema = roomSettingsSchema.extend({
  archived: z.boolean().optional(),
  ownerId: idField.optional(),
});
export type RoomChanges = z.infer<typeof roomChangesSchema>;

export const readMarkSchema = z.object({
  conversationId: idField,
  threadId: idField.nullish(),
  /** Left out, everything is read: for a conversation, its threads too. */
  seq: positionField.optional(),
});
export type ReadMark = z.infer<typeof readMarkSchema>;

/** What a client holds of a conversation. They come as a list, since an object with ids for keys is slow to parse. */
const knownHeadSchema = z.object({ id: z.string(), rev: z.number(), version: z.number(), stamp: z.number() });
export type KnownHead = z.infer<typeof knownHeadSchema>;

export const conversationRoutes = {
  listConversations: {
    method: 'GET',
    path: '/conversations',
    summary: 'My conversations, most recently active first',
    response: listOf(conversationSchema),
  },
  compareConversations: {
    method: 'POST',
    path: '/conversations/changes',
    summary: 'Those of my conversations that are new or have changed, and the ids of those that are gone',
    body: z.object({ known: z.array(knownHeadSchema) }),
    response: listOf(conversationSchema).extend({ goneIds: z.array(z.string()) }),
  },
  getConversation: {
    method: 'GET',
    path: '/conversations/:id',
    summary: 'One of my conversations',
    params: idParams,
    response: conversationSchema,
  },
  createConversation: {
    method: 'POST',
    path: '/conversations',
    summary: 'Create a room, or open the direct chat of a set of people',
    body: z.discriminatedUnion('kind', [
      newRoomSchema,
      z.object({ kind: z.literal('direct'), memberIds: userIdsField }),
    ]),
    response: conversationSchema,
  },
  updateRoom: {
    method: 'PATCH',
    path: '/conversations/:id',
    summary: 'Change a room that I own',
    params: idParams,
    body: roomChangesSchema,
    response: conversationSchema,
  },
  listMembers: {
    method: 'GET',
    path: '/conversations/:id/members',
    summary: 'The members, longest-standing first',
    params: idParams,
    response: listOf(z.object({ userId: idField, joinedAt: timestampField })),
  },
  addMembers: {
    method: 'POST',
    path: '/conversations/:id/members',
    summary: 'Add people to a room that I own, or to an open room',
    params: idParams,
    body: z.object({ userIds: userIdsField.min(1, 'Choose someone to add.') }),
    response: conversationSchema,
  },
  removeMember: {
    method: 'DELETE',
    path: '/conversations/:id/members/:userId',
    summary: 'Leave a room, or remove someone from a room that I own',
    params: idParams.extend({ userId: idField }),
  },
  updateMembership: {
    method: 'PATCH',
    path: '/conversations/:id/membership',
    summary: 'Change my own settings for a conversation',
    params: idParams,
    body: z.object({ notify: notifySchema, favourite: z.boolean() }).partial(),
    response: standingSchema,
  },
  listOpenRooms: {
    method: 'GET',
    path: '/directory',
    summary: 'The open rooms of my organisation',
    response: listOf(conversationInfoSchema),
  },
  joinRoom: {
    method: 'POST',
    path: '/conversations/:id/join',
    summary: 'Join an open room',
    params: idParams,
    response: conversationSchema,
  },
  markAllRead: { method: 'POST', path: '/read-all', summary: 'Mark every conversation and thread read' },
} as const satisfies Record<string, Route>;
