import {
  type Card,
  findMentions,
  literalBody,
  mayPostInRoom,
  type Mentions,
  type Message,
  Refusal,
  type SendMessage,
  showsInRoom,
} from '@bpc/protocol';
import type { Pair } from '../../../platform/database/bulk';
import { notFound } from '../../../platform/refusals';
import { checkMembers, type IsMember, requireUnarchived } from '../access';
import { lockAttachments, toSharedFile } from '../attachments/store';
import { toInfo } from '../conversations/store';
import type { Ledger } from '../ledger';
import type { AttachmentRow } from '../tables';
import { impliedFollowers, ThreadUpdates } from '../threads/threadUpdates';
import { mentionExtras, quoteOf, requireContent } from './content';
import { findByClientIds, findMessages } from './store';
import type { Urgency } from './urgency';

export interface Post extends SendMessage {
  senderId: string;
  /** Only a feature can give one: no request has this field. The body then says the same in plain text. */
  card?: Card;
  /** Nor this. It marks a post by one of the room's incoming webhooks, which is no member and needs no leave. */
  appName?: string;
  /** Nor this: those for whose return a scheduled message has waited. */
  heldFor?: string[];
}

/** What a batch needs to know, fetched in a few queries however many posts it has. */
interface Facts {
  ledger: Ledger;
  isMember: IsMember;
  /** Messages by sender and `clientId`, so that a repeat gets the first answer. */
  posted: Map<string, Message>;
  /** Thread roots and quoted messages. */
  referenced: Map<string, Message>;
  files: Map<string, AttachmentRow>;
  threads: ThreadUpdates;
  /** The new messages that ask to be urgent. A repeat is not among them, so it uses up nothing. */
  urgent: Message[];
}

const repeatKey = ({ senderId, clientId }: Pick<Post, 'senderId' | 'clientId'>): string => senderId + clientId;

async function gatherFacts(ledger: Ledger, posts: Post[], mentions: Mentions[]): Promise<Facts> {
  const { tx } = ledger;
  // A quote's source is locked too, so that deleting it cannot miss a copy that is being made.
  const sources = await findMessages(
    tx,
    posts.flatMap(({ quoteId }) => quoteId ?? []),
  );
  await ledger.lock([...posts, ...sources].map(({ conversationId }) => conversationId));

  const referencedIds = posts.flatMap(({ threadId, quoteId }) => [threadId ?? [], quoteId ?? []].flat());
  const referenced = new Map((await findMessages(tx, referencedIds)).map((message) => [message.id, message]));
  const pairs: Pair[] = [];
  const roots: Message[] = [];
  posts.forEach(({ conversationId, senderId, threadId, quoteId }, index) => {
    const root = threadId ? referenced.get(threadId) : undefined;
    const source = quoteId ? referenced.get(quoteId) : undefined;
    pairs.push([conversationId, senderId]);
    for (const userId of mentions[index]?.userIds ?? []) pairs.push([conversationId, userId]);
    if (source) pairs.push([source.conversationId, senderId]);
    if (root?.conversationId !== conversationId) return;
    roots.push(root);
    for (const userId of impliedFollowers(root, ledger.conversation(conversationId)))
      pairs.push([conversationId, userId]);
  });
  const isMember = await checkMembers(tx, pairs);
  const earlier = await findByClientIds(
    tx,
    posts.map(({ senderId, clientId }) => [clientId, senderId]),
  );
  const posted = new Map(earlier.map((message) => [repeatKey(message), message]));
  const attached = await lockAttachments(
    tx,
    posts.flatMap(({ attachmentIds }) => attachmentIds),
  );
  const files = new Map(attached.map((file) => [file.id, file]));
  return {
    ledger,
    isMember,
    posted,
    referenced,
    files,
    urgent: [],
    threads: await ThreadUpdates.open(ledger, roots, isMember),
  };
}

function accept(
  { ledger, isMember, posted, referenced, files, threads, urgent }: Facts,
  post: Post,
  mentions: Mentions,
): Message {
  const { conversationId, senderId, clientId, body, threadId = null, quoteId, card, appName } = post;
  const first = posted.get(repeatKey(post));
  if (first?.conversationId === conversationId) return first;
  if (!appName && !isMember(conversationId, senderId)) throw notFound('conversation');
  if (first) throw new Refusal('conflict', 'This clientId already names a message in another conversation.');
  const conversation = ledger.conversation(conversationId);
  requireUnarchived(conversation);
  const attachments = [...new Set(post.attachmentIds)].map((id) => {
    const file = files.get(id);
    if (file?.ownerId !== senderId) throw notFound('file');
    return toSharedFile(file);
  });

  const root = threadId ? referenced.get(threadId) : undefined;
  if (threadId && root?.conversationId !== conversationId) throw notFound('thread');
  if (root && (root.threadId || root.kind === 'system'))
    throw new Refusal('invalid', 'This message cannot have a thread.');
  const source = quoteId ? referenced.get(quoteId) : undefined;
  if (quoteId && !(source && isMember(source.conversationId, senderId))) throw notFound('quoted message');

  const draft = {
    senderId,
    clientId,
    kind: card?.type ?? ('text' as const),
    card,
    appName,
    heldFor: post.heldFor,
    body: card ? literalBody(body) : body,
    threadId,
    ...mentionExtras(mentions, (userId) => isMember(conversationId, userId)),
    alsoToRoom: (root && post.alsoToRoom) || undefined,
    attachments: attachments.length > 0 ? attachments : undefined,
    quote: source && quoteOf(source),
  };
  requireContent(draft);
  if (conversation.announcement && !appName && showsInRoom(draft) && !mayPostInRoom(toInfo(conversation), senderId)) {
    throw new Refusal('forbidden', 'Only the owner posts in an announcement room. You can reply in a thread.');
  }
  const message = ledger.append(conversation, draft);
  if (root) threads.addReply(root, message);
  if (post.urgent) urgent.push(message);
  posted.set(repeatKey(message), message);
  return message;
}

/** Enters in the ledger the posts that may be stored. Each gets its message, or the reason why not. */
export async function judgeBatch(
  ledger: Ledger,
  posts: Post[],
): Promise<{ outcomes: (Message | Refusal)[] } & Pick<Facts, 'threads' | 'urgent'>> {
  const mentions = posts.map(({ body, card }) => findMentions(card ? '' : body));
  const facts = await gatherFacts(ledger, posts, mentions);
  const outcomes = posts.map((post, index) => {
    try {
      return accept(facts, post, mentions[index] as Mentions);
    } catch (error) {
      if (error instanceof Refusal) return error;
      throw error;
    }
  });
  return { outcomes, threads: facts.threads, urgent: facts.urgent };
}

export async function postBatch(ledger: Ledger, posts: Post[], urgency: Urgency): Promise<(Message | Refusal)[]> {
  const { outcomes, threads, urgent } = await judgeBatch(ledger, posts);
  for (const message of urgent) Object.assign(message, await urgency.mark(ledger, message));
  await threads.save();
  return outcomes;
}
