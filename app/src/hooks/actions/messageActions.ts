import { type Conversation, isBlank, mayPostInRoom } from '@bpc/protocol';
import type { Subject } from './messageDialog';

/** What decides which actions a message has. */
export interface Circumstances extends Subject {
  conversation: Conversation | undefined;
  myId: string;
  saved: boolean;
  /** The message is mine, and someone that it is for is off duty. */
  forAbsent: boolean;
}

type Rule = (circumstances: Circumstances) => boolean;

const all =
  (...rules: Rule[]): Rule =>
  (circumstances) =>
    rules.every((rule) => rule(circumstances));
const not =
  (rule: Rule): Rule =>
  (circumstances) =>
    !rule(circumstances);

const stored: Rule = ({ message }) => message.seq > 0 && !message.deletedAt;
const changeable = all(stored, ({ conversation }) => conversation?.archived === false);
const mine: Rule = ({ message, myId }) => message.senderId === myId;
const owner: Rule = ({ conversation, myId }) => conversation?.ownerId === myId;
const mayPost: Rule = ({ conversation, myId }) => conversation !== undefined && mayPostInRoom(conversation, myId);
const inThread: Rule = ({ scope }) => Boolean(scope.place.threadId);
const threadRoot: Rule = ({ scope, message }) => scope.place.threadId === message.id;
const pinned: Rule = ({ message }) => Boolean(message.pin);
const saved: Rule = (circumstances) => circumstances.saved;

/**
 * Everything that can be done to a message, in the menu's order. `keys` work on a focused message.
 * A new action needs a line here, a label in the `actions` texts, and its effect in `useMessageActions`.
 */
export const messageActions = [
  { name: 'react', icon: 'happy-outline', keys: ['R'], applies: changeable },
  { name: 'reply', icon: 'chatbubble-outline', keys: ['T'], applies: all(changeable, not(inThread)) },
  {
    name: 'quote',
    icon: 'arrow-undo-outline',
    keys: ['Q'],
    applies: all(changeable, (c) => inThread(c) || mayPost(c)),
  },
  { name: 'forward', icon: 'arrow-redo-outline', keys: ['F'], applies: stored },
  {
    name: 'edit',
    icon: 'pencil-outline',
    keys: ['E'],
    applies: all(changeable, mine, (c) => c.message.kind === 'text'),
  },
  {
    name: 'reactors',
    icon: 'people-outline',
    keys: [],
    applies: all(stored, (c) => Boolean(c.message.reactions?.length)),
  },
  { name: 'save', icon: 'bookmark-outline', keys: ['S'], applies: all(stored, not(saved)) },
  { name: 'unsave', icon: 'bookmark', keys: ['S'], applies: all(stored, saved) },
  { name: 'remind', icon: 'alarm-outline', keys: ['M'], applies: stored },
  { name: 'task', icon: 'checkbox-outline', keys: ['A'], applies: all(stored, (c) => c.message.kind !== 'task_card') },
  { name: 'markUnread', icon: 'mail-unread-outline', keys: ['U'], applies: all(stored, not(mine), not(threadRoot)) },
  { name: 'pin', icon: 'pin-outline', keys: ['P'], applies: all(changeable, mayPost, not(pinned)) },
  { name: 'unpin', icon: 'pin', keys: ['P'], applies: all(changeable, mayPost, pinned) },
  {
    name: 'urgent',
    icon: 'alert-circle-outline',
    keys: [],
    applies: all(changeable, (c) => c.forAbsent && c.message.kind === 'text' && !c.message.urgent),
  },
  { name: 'copyText', icon: 'copy-outline', keys: ['C'], applies: all((c) => !isBlank(textOf(c.message))) },
  { name: 'copyLink', icon: 'link-outline', keys: ['L'], applies: stored },
  {
    name: 'delete',
    icon: 'trash-outline',
    keys: ['Delete', 'Backspace'],
    applies: all(changeable, (c) => mine(c) || owner(c)),
  },
] as const;

export type ActionDefinition = (typeof messageActions)[number];
export type ActionName = ActionDefinition['name'];

/** A bare forward says nothing itself, so its text is what it holds. */
export function textOf({ body, quote, attachments }: Subject['message']): string {
  return isBlank(body) && !attachments ? (quote?.body ?? '') : body;
}
