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
      /** The number for the app's icon. */
      badge: number;
      /** The message that a tap opens. A test has none. */
      message?: Pick<Message, 'id' | 'conversationId' | 'threadId' | 'seq'>;
    }
  /** The alert's messages have been read elsewhere. Browsers allow no silent push, so only phones get this. */
  | { type: 'clear'; tag: string; badge: number };

export type AlertNote = Extract<PushNote, { type: 'alert' }>;

/** The Android channel that alerts for messages use. */
export const messageChannel = 'messages';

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

const pushServicesSchema = z.object({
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
    summary: 'Say where to push for this device',
    body: pushTargetSchema,
  },
  removePushTarget: { method: 'DELETE', path: '/push/target', summary: 'Stop pushing to this device' },
  testPush: { method: 'POST', path: '/push/test', summary: 'Push a test notification to this device now' },
} as const satisfies Record<string, Route>;
