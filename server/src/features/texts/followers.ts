import { createHash } from 'node:crypto';
import { canDial, type Notice, type TextCard, type TextThread, textThreadPath } from '@bpc/protocol';
import { formatNumber } from '@bpc/protocol/numbers';
import type { Handle, Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import type { Away } from '../away';
import type { Customers } from '../customers';
import type { Lines } from '../lines';
import type { Messaging } from '../messaging';
import type { Notifications } from '../notifications';
import type { Inbox } from './inbox';
import type { Journal } from './journal';
import { partyKey } from './rules';
import { countUnseen, findText, findTexts } from './store';
import type { TextRow } from './tables';

interface Parts {
  journal: Journal;
  inbox: Inbox;
}

const previewLength = 140;
/** How far back the caller card looks for a text from before a call. */
const recentTexts = 200;

/** The thread of a text, as that text left it. Spam gives nothing, since it asks for nobody's attention. */
async function arrivalOf(db: Handle, inbox: Inbox, id: string): Promise<(TextThread & { orgId: string }) | undefined> {
  const row = await findText(db, { id });
  if (!row) return undefined;
  const [thread] = await inbox.threadsAt(db, row.userId, new Map([[row.party, id]]));
  return thread && thread.caller.label !== 'spam' ? { ...thread, orgId: row.orgId } : undefined;
}

const nameOf = ({ caller, remoteNumber }: TextThread): string =>
  caller.name ?? (remoteNumber ? formatNumber(remoteNumber) : 'Number withheld');

const tagOf = (userId: string, number: string): string =>
  `text-${createHash('sha256')
    .update(userId + partyKey(number))
    .digest('hex')
    .slice(0, 24)}`;

export function alertOnArrival(
  { database }: Platform,
  { lines, notifications }: { lines: Lines; notifications: Notifications },
  { journal, inbox }: Parts,
): void {
  async function compose(userId: string, textId: string): Promise<Notice | undefined> {
    const thread = await arrivalOf(database, inbox, textId);
    if (!thread || thread.last.seen || thread.last.userId !== userId) return undefined;
    const { orgId, remoteKind: kind, last } = thread;
    const through = await lines.getsThrough(database, orgId, userId, { kind, number: thread.with });
    const from = nameOf(thread) + (last.simulated ? ' · Simulated line' : '');
    const path = textThreadPath(thread.with);
    const tag = tagOf(userId, thread.with);
    const preview = { title: from, body: [...last.body].slice(0, previewLength).join('') };
    return { id: textId, tag, path, event: { type: 'text', through }, title: 'New work text', body: from, preview };
  }
  const notice = notifications.notices.define<string>('text', { compose, withdrawn: true });
  inbox.seen.listen((tx, { userId, number }) => notifications.clearing.withdraw(tx, userId, [tagOf(userId, number)]));
  journal.changed.listen(async (tx, { text }) => {
    if (text.status === 'received') await notice.send(tx, text.userId, text.id);
  });
  notifications.badges.add((userIds) => inbox.badges(userIds));
}

export function listWhileAway(away: Away, inbox: Inbox): void {
  away.add(async (db, userId, absence) => {
    const counts = await countUnseen(db, [userId], absence);
    if (counts.length === 0) return [];
    const threads = await inbox.threadsAt(db, userId, new Map(counts.map(({ party, newestId }) => [party, newestId])));
    const countAt = new Map(counts.map(({ newestId, count }) => [newestId, count]));
    return threads
      .filter(({ caller }) => caller.label !== 'spam')
      .map((thread) => {
        const { id, createdAt: at } = thread.last;
        return { type: 'text', id: `text:${id}`, section: 'needsYou', at, count: countAt.get(id) ?? 1, thread };
      });
  });
}

export function tellCallerCards({ callerCards }: Customers): void {
  callerCards.addLastContactSource(async (db, { userId, startedAt }, numbers) => {
    const texts: TextRow[] = [];
    for (const party of new Set(numbers.map(partyKey)))
      texts.push(...(await findTexts(db, { userId, party }, recentTexts)));
    const [last] = texts
      .filter(({ createdAt, status, autoReply }) => createdAt <= startedAt && status !== 'failed' && !autoReply)
      .sort((a, b) => (a.id < b.id ? 1 : -1));
    return last && { channel: 'text', outcome: last.direction, at: last.createdAt };
  });
}

export function showInRooms(
  { jobs, database }: Platform,
  { customers, messaging }: { customers: Customers; messaging: Messaging },
  { journal, inbox }: Parts,
): void {
  async function show(tx: Transaction, textId: string): Promise<void> {
    const thread = await arrivalOf(tx, inbox, textId);
    if (!thread || !canDial(thread.remoteKind)) return;
    const { userId: senderId, body: text, createdAt: at, simulated } = thread.last;
    const { roomIds, heading } = await customers.roomCards.audienceOf(tx, thread.orgId, senderId, thread);
    const card: TextCard = { type: 'text_card', ...heading, at, simulated, text };
    const body = `Text from ${card.name}${simulated ? ' (Simulated line)' : ''}: ${text}`;
    for (const conversationId of roomIds) {
      const clientId = `${textId}:${conversationId}`;
      await messaging.posting.postWithin(tx, { conversationId, senderId, clientId, attachmentIds: [], card, body });
    }
  }
  // A job, so that nothing about a room can hold up a text or fail it.
  const showing = jobs.define('text-cards', (textId: string) => database.write((tx) => show(tx, textId)));
  journal.changed.listen(async (tx, { text }) => {
    if (text.status === 'received') await showing.schedule(tx, text.id);
  });
}
