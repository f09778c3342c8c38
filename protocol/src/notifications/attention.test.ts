import { expect, test } from 'vitest';
import { defaultPreferences } from '../accounts/models';
import { nobodyThrough } from '../hours/models';
import type { Message } from '../messaging/message';
import { attention } from './attention';

const me = { mentionIds: ['me'] };
const everyone = { mentionsRoom: true };
const urgent = { urgentFor: ['me'] };
const off = { onDuty: false };
const reply = { threadId: 'root' };

test.for<[string, object, string]>([
  ['a message', {}, 'alert'],
  ['my own', { message: { senderId: 'me' } }, 'silent'],
  ['a system line', { message: { kind: 'system' } }, 'silent'],
  ['what I am looking at', { message: me, looking: true }, 'silent'],
  ['a message while I am active elsewhere', { activeElsewhere: true }, 'silent'],
  ['the same, if I want it everywhere', { activeElsewhere: true, preferences: { quietElsewhere: false } }, 'alert'],
  ['chatter in a room set to mentions', { notify: 'mentions' }, 'silent'],
  ['a mention there', { notify: 'mentions', message: me }, 'alert'],
  ['@room there', { notify: 'mentions', message: everyone }, 'alert'],
  [
    '@room, if I ignore it',
    { notify: 'mentions', message: everyone, preferences: { alertRoomMentions: false } },
    'silent',
  ],
  ['a mention in a room that is off', { notify: 'off', message: me }, 'silent'],
  ['a reply that I do not follow', { message: { ...reply, ...everyone } }, 'silent'],
  ['a reply that I follow', { message: reply, following: true }, 'alert'],
  ['the same, with threads off', { message: reply, following: true, preferences: { alertThreads: false } }, 'silent'],
  ['a reply also sent to the room', { message: { ...reply, alsoToRoom: true } }, 'alert'],
  ['chatter, if I want only what is for me', { preferences: { alertFor: 'direct' } }, 'silent'],
  ['a direct message then', { direct: true, preferences: { alertFor: 'direct' } }, 'alert'],
  ['a mention, if I want nothing', { message: me, preferences: { alertFor: 'nothing' } }, 'silent'],
  ['an edit', { before: {} }, 'silent'],
  ['an edit that newly mentions me', { before: {}, message: me }, 'alert'],
  ['an edit that still mentions me', { before: me, message: me }, 'silent'],
  [
    'my reminder, whatever else',
    { type: 'reminder', activeElsewhere: true, preferences: { alertFor: 'nothing' } },
    'alert',
  ],
  ['a call, whatever else', { type: 'call', activeElsewhere: true, preferences: { alertFor: 'nothing' } }, 'ring'],
  ['a call that was answered', { type: 'callOver' }, 'silent'],
  ['a missed call', { type: 'missedCall', preferences: { alertFor: 'direct' } }, 'alert'],
  ['a missed call while I am active elsewhere', { type: 'missedCall', activeElsewhere: true }, 'silent'],
  ['a voicemail', { type: 'voicemail' }, 'alert'],
  ['a voicemail, if I want nothing', { type: 'voicemail', preferences: { alertFor: 'nothing' } }, 'silent'],
  ['a mention off duty', { duty: off, message: me }, 'silent'],
  ['a call then', { duty: off, type: 'call' }, 'silent'],
  ['a call that was let through', { duty: off, type: 'call', through: true }, 'ring'],
  ['my reminder then', { duty: off, type: 'reminder' }, 'alert'],
  ['a message that broke through for me', { duty: off, notify: 'mentions', message: urgent }, 'alert'],
  ['one that did so for someone else', { duty: off, message: { ...me, urgentFor: ['ben'] } }, 'silent'],
  ['one that is marked later', { duty: off, before: me, message: { ...me, ...urgent } }, 'alert'],
  ['a mention added to it after that', { duty: off, before: urgent, message: { ...me, ...urgent } }, 'silent'],
  ['an urgent one in a room that is off', { duty: off, notify: 'off', message: urgent }, 'silent'],
  [
    'someone who always gets through',
    { duty: { ...off, alwaysThrough: { ...nobodyThrough, people: ['ana'] } } },
    'alert',
  ],
])('%s', ([, given, expected]) => {
  const { message, preferences, duty, ...rest } = given as { message?: object; preferences?: object; duty?: object };
  const person = {
    id: 'me',
    preferences: { ...defaultPreferences, ...preferences },
    duty: { onDuty: true, alwaysThrough: nobodyThrough, ...duty },
  };
  const usual = {
    type: 'message',
    notify: 'all',
    direct: false,
    following: false,
    looking: false,
    activeElsewhere: false,
  } as const;
  const situation = {
    ...usual,
    ...rest,
    message: { senderId: 'ana', kind: 'text', threadId: null, ...message } as Message,
  };
  expect(attention(person, situation, situation)).toBe(expected);
});
