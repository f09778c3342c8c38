import type { Preferences } from '../accounts/models';
import type { MyDuty } from '../hours/models';
import { isTaskCardFor } from '../messaging/card';
import { showsInRoom } from '../messaging/message';
import type { AttentionEvent } from './noticeSchema';

export type Attention = 'ring' | 'alert' | 'silent';

/** The person who might be interrupted. */
export interface Listener {
  id: string;
  preferences: Preferences;
  duty: Pick<MyDuty, 'onDuty' | 'alwaysThrough'>;
}

/** How things stand on the device that would alert. */
export interface Moment {
  /** The event's conversation or thread is on screen, in a focused app. */
  looking: boolean;
  /** The person is using another device, and not this one. */
  activeElsewhere: boolean;
}

type MessageEvent = Extract<AttentionEvent, { type: 'message' }>;

function callsOn(userId: string, { alertRoomMentions }: Preferences, mentions: MessageEvent['before']): boolean {
  return (mentions?.mentionIds?.includes(userId) ?? false) || (mentions?.mentionsRoom === true && alertRoomMentions);
}

function breaksThrough(userId: string, { message, before }: MessageEvent): boolean {
  return message.urgentFor?.includes(userId) === true && !before?.urgentFor?.includes(userId);
}

function reachesOffDuty({ id, duty }: Listener, event: Exclude<AttentionEvent, { type: 'reminder' }>): boolean {
  if (event.type === 'meeting') return duty.alwaysThrough.people.includes(event.hostId);
  if (event.type !== 'message') return 'through' in event && event.through === true;
  const { people, rooms } = duty.alwaysThrough;
  return (
    breaksThrough(id, event) || people.includes(event.message.senderId) || rooms.includes(event.message.conversationId)
  );
}

function matters(userId: string, preferences: Preferences, event: MessageEvent): boolean {
  const { message, before, notify, direct, following } = event;
  const { alertFor, alertThreads } = preferences;
  if (message.senderId === userId || message.kind === 'system' || message.deletedAt) return false;
  if (isTaskCardFor(message.card, userId)) return false;
  if (notify === 'off' || alertFor === 'nothing') return false;
  if (breaksThrough(userId, event)) return true;
  if (!before && message.heldFor?.includes(userId)) return false;
  if (!(showsInRoom(message) || following)) return false;
  const mentioned = callsOn(userId, preferences, message);
  if (before) return mentioned && !callsOn(userId, preferences, before);
  // A room set to mentions counts nothing else in its badge, so it alerts for nothing else.
  if (mentioned || notify === 'mentions') return mentioned;
  return (following && alertThreads) || (showsInRoom(message) && (direct || alertFor === 'all'));
}

/** The one rule for whether something may interrupt a person: for ringing, toasts, sounds and push alike. */
export function attention(listener: Listener, { looking, activeElsewhere }: Moment, event: AttentionEvent): Attention {
  const { id, preferences, duty } = listener;
  if (event.type === 'reminder') return 'alert';
  if (!duty.onDuty && !reachesOffDuty(listener, event)) return 'silent';
  // Every device rings, since any of them may be the one to answer on.
  if (event.type === 'call') return 'ring';
  if (event.type === 'callOver') return 'silent';
  if (looking || (activeElsewhere && preferences.quietElsewhere)) return 'silent';
  const isWanted = event.type === 'message' ? matters(id, preferences, event) : preferences.alertFor !== 'nothing';
  return isWanted ? 'alert' : 'silent';
}
