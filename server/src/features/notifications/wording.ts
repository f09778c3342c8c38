import { filesOf, type Message, mentionsPerson, plainText, type Reference } from '@bpc/protocol';
import type { Alert } from './audience';

/** Short enough for every gateway's 4 KB, in any script. */
const maxPreviewLength = 200;

export interface Names {
  people: Map<string, string>;
  /** Null for a direct chat. */
  room: string | null;
}

function previewOf(message: Message, { people }: Names): string {
  // A linked room may be one that the reader cannot see.
  const label = ({ kind, id = '' }: Reference): string =>
    ({ person_mention: `@${people.get(id) ?? 'someone'}`, room_mention: '@room', room_link: '#room' })[kind];
  const text =
    plainText(message.body, label) || plainText(message.quote?.body ?? '', label) || filesOf(message)[0]?.fileName;
  const characters = [...(text ?? '')];
  return characters.slice(0, maxPreviewLength).join('') + (characters.length > maxPreviewLength ? '…' : '');
}

function kindOf({ cause, message, target }: Alert): string {
  if (cause.reminderOf) return 'You asked to be reminded of a message';
  if (mentionsPerson(message, target.userId)) return 'Mentioned you';
  return message.threadId ? 'New reply' : 'New message';
}

/** A message's words leave the server only for someone who has asked for previews. */
export function wordAlert(alert: Alert, names: Names): { title: string; body: string } {
  const { cause, message, preferences, target } = alert;
  const sender = message.appName ? `${message.appName} (app)` : (names.people.get(message.senderId) ?? 'Someone');
  const origin = names.room ? `${sender} in ${names.room}` : sender;
  const title = message.urgentFor?.includes(target.userId) ? `Urgent: ${origin}` : origin;
  return {
    title: cause.reminderOf ? `Reminder: ${origin}` : title,
    body: (preferences.showPreviews && previewOf(message, names)) || kindOf(alert),
  };
}
