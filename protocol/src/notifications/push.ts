import * as z from 'zod';
import type { Message } from '../messaging/message';
import type { Route } from '../route';

/** What a push carries. An alert replaces an earlier one with the same tag. */
export type PushNote =
  | {
      type: 'alert';
      tag: string;
      title: string;
      body: string;
      sound: boolean;
      /** The number for the app's icon. Off duty there is none, and the icon stays as it is. */
      badge?: number;
      /** The message that a tap opens. */
      message?: Pick<Message, 'id' | 'conversationId' | 'threadId' | 'seq'>;
      /** For anything but a message: the page of the app that a tap opens, and the notice's id. */
      path?: string;
      noticeId?: string;
      callId?: string;
      /** For a ringing call, how much longer it rings. */
      ringSeconds?: number;
    }
  /** The alert is over. A browser allows no silent push, so it gets this only with `parting` words to show briefly. */
  | { type: 'clear'; tag: string; badge?: number; callId?: string; parting?: string };

export type AlertNote = Extract<PushNote, { type: 'alert' }>;

/** The Android channel of everything but a ringing call. */
export const messageChannel = 'messages';
/** The Android channel of a ringing call, and the category that gives it Accept and Decline on both phones. */
export const callChannel = 'calls';

export const testTag = 'test';

export const isRing = (note: PushNote): note is AlertNote & { ringSeconds: number } =>
  note.type === 'alert' && note.ringSeconds !== undefined;

export const channelOf = (note: PushNote): string => (isRing(note) ? callChannel : messageChannel);

const key = (bytes: number): z.ZodString =>
  z.string().regex(new RegExp(`^[\\w-]{${Math.ceil((bytes * 4) / 3)}}=*$`), 'This is not a Web Push key.');

export const pushTargetSchema = z.discriminatedUnion('service', [
  z.object({ service: z.literal('apns'), token: z.string().regex(/^[0-9a-f]{16,400}$/i) }),
  z.object({ service: z.literal('fcm'), token: z.string().regex(/^[\w:.-]{16,1000}$/) }),
  z.object({
    service: z.literal('web'),
    endpoint: z.url({ protocol: /^https?$/, normalize: true }).max(2000),
    keys: z.object({ p256dh: key(65), auth: key(16) }),
  }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export const pushServicesSchema = z.object({
  /** The key that a browser subscribes with, or null while Web Push is off. */
  webPushKey: z.string().nullable(),
  apns: z.boolean(),
  fcm: z.boolean(),
});
export type PushServices = z.infer<typeof pushServicesSchema>;

export const pushRoutes = {
  getPushServices: {
    method: 'GET',
    path: '/push',
    summary: 'The kinds of push that are on',
    response: pushServicesSchema,
  },
  switchWebPush: {
    method: 'PUT',
    path: '/push/web',
    summary: 'Switch Web Push on or off for my organisation',
    access: 'admin',
    body: z.object({ on: z.boolean() }),
    response: pushServicesSchema,
  },
  setPushTarget: {
    method: 'PUT',
    path: '/push/target',
    inPerson: true,
    summary: 'Say where to push for this device',
    body: pushTargetSchema,
  },
  removePushTarget: { method: 'DELETE', path: '/push/target', summary: 'Stop pushing to this device' },
  testPush: { method: 'POST', path: '/push/test', summary: 'Push a test notification to this device now' },
} as const satisfies Record<string, Route>;
