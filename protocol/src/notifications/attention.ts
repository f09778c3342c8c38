import type { Preferences } from '../accounts/models';
import type { Notify } from '../messaging/conversation';
import { type Message, showsInRoom } from '../messaging/message';

export type Attention = 'alert' | 'silent';

export type AttentionEvent =
  | {
      type: 'message';
      message: Message;
      /** For an edit, the message as it was. */
      before?: Pick<Message, 'mentionIds' | 'mentionsRoom'>;
      /** The person's setting for the conversation. */
      notify: Notify;
      direct: boolean;
      /** Whether they follow the message's thread. */
      following: boolean;
    }
  | { type: 'reminder' };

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

function matters(userId: string, preferences: Preferences, event: MessageEvent): boolean {
  const { message, before, notify, direct, following } = event;
  const { alertFor, alertThreads } = preferences;
  if (message.senderId === userId || message.kind === 'system' || message.deletedAt) return false;
  if (notify === 'off' || alertFor === 'nothing' || !(showsInRoom(message) || following)) return false;
  const mentioned = callsOn(userId, preferences, message);
  if (before) return mentioned && !callsOn(userId, preferences, before);
  // A room set to mentions counts nothing else in its badge, so it alerts for nothing else.
  if (mentioned || notify === 'mentions') return mentioned;
  return (following && alertThreads) || (showsInRoom(message) && (direct || alertFor === 'all'));
}

/** The one rule for whether something may interrupt a person: for toasts, sounds and push alike. */
export function attention(
  { id, preferences }: { id: string; preferences: Preferences },
  { looking, activeElsewhere }: Moment,
  event: AttentionEvent,
): Attention {
  if (event.type === 'reminder') return 'alert';
  if (looking || (activeElsewhere && preferences.quietElsewhere)) return 'silent';
  return matters(id, preferences, event) ? 'alert' : 'silent';
}
