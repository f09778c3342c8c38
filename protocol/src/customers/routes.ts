import * as z from 'zod';
import { callRecordSchema } from '../calls/models';
import { idField, idParams, listOf } from '../fields';
import { isBlank } from '../messaging/message';
import type { Route } from '../route';
import {
  callerCardSchema,
  customerLinkSchema,
  newLinkSchema,
  noteEditSchema,
  noteField,
  roomCustomerSchema,
} from './models';

export const customerRoutes = {
  getCallerCard: {
    method: 'GET',
    path: '/calls/:id/card',
    summary: 'Who is at the other end of a call of mine, with notes and linked rooms',
    params: idParams,
    response: callerCardSchema,
  },
  chooseCaller: {
    method: 'PUT',
    path: '/calls/:id/contact',
    summary: 'Say which of several matches a call of mine is with',
    params: idParams,
    body: z.object({ contactId: idField.nullable() }),
    response: callRecordSchema,
  },
  saveCallNote: {
    method: 'PUT',
    path: '/calls/:id/note',
    summary: 'Save my private note on a call',
    params: idParams,
    body: noteEditSchema,
    response: z.object({ text: z.string() }),
  },
  shareCallNote: {
    method: 'POST',
    path: '/calls/:id/note/share',
    summary: 'Show a note on my call in a room that is linked to the caller, or bring it up to date there',
    params: idParams,
    body: z.object({
      conversationId: idField,
      text: noteField.refine((text) => !isBlank(text), 'Write the note first.'),
    }),
  },
  reportCallBack: {
    method: 'POST',
    path: '/messages/:id/call-back',
    summary: 'Show on a call card that I have called back, with this call',
    params: idParams,
    body: z.object({ callId: idField }),
  },
  listRoomCustomers: {
    method: 'GET',
    path: '/conversations/:id/customers',
    summary: 'The contacts and companies that a room is linked to',
    params: idParams,
    response: listOf(roomCustomerSchema),
  },
  linkCustomer: {
    method: 'POST',
    path: '/conversations/:id/customers',
    summary: 'Link a contact, or their company, to a room',
    params: idParams,
    body: newLinkSchema,
    response: customerLinkSchema,
  },
  listContactRooms: {
    method: 'GET',
    path: '/contacts/:id/rooms',
    summary: 'The links of a contact and their company, in rooms that I am in',
    params: idParams,
    response: listOf(customerLinkSchema),
  },
  unlinkCustomer: {
    method: 'DELETE',
    path: '/customer-links/:id',
    summary: 'Unlink a customer from a room. Its cards stay',
    params: idParams,
  },
  shareCalls: {
    method: 'PUT',
    path: '/customer-links/:id/sharing',
    summary: 'Choose whether my calls with a linked customer show in the room',
    params: idParams,
    body: z.object({ on: z.boolean() }),
  },
} as const satisfies Record<string, Route>;
