import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { type MeetingCard, type MeetingState, Refusal } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { conversationChannel, type Messaging } from '../messaging';
import type { Sittings } from './room/sitting';
import { saveMeeting } from './store';
import type { MeetingRow } from './tables';

const openings: Record<MeetingState, string> = {
  scheduled: 'Meeting',
  live: 'Meeting',
  ended: 'Ended meeting',
  cancelled: 'Cancelled meeting',
};

/** The text names no time, since its readers are in different zones. */
function contentOf({ id, title, startAt, durationMin, state }: MeetingRow): { card: MeetingCard; body: string } {
  const card = { type: 'meeting_card', meetingId: id, title, startAt, durationMin, state } as const;
  return { card, body: `${openings[state]}: ${title}` };
}

/** Posts a meeting's card to its conversation, and keeps it true. A refused post refuses the meeting. */
export function showCards({ realtime }: Platform, { posting, revisions }: Messaging, sittings: Sittings): void {
  async function post(tx: Transaction, meeting: MeetingRow, conversationId: string): Promise<string> {
    const from = { conversationId, senderId: meeting.hostId, clientId: randomUUID(), attachmentIds: [] };
    const posted = await posting.postWithin(tx, { ...from, ...contentOf(meeting) });
    if (posted instanceof Refusal) throw posted;
    await saveMeeting(tx, { ...meeting, cardMessageId: posted.id });
    return posted.id;
  }

  sittings.changed.listen(async (tx, { before, meeting }) => {
    const { conversationId, cardMessageId } = meeting;
    const content = contentOf(meeting);
    if (!conversationId || (cardMessageId && isDeepStrictEqual(content, contentOf(before)))) return;
    if (cardMessageId) await revisions.reviseCard(tx, cardMessageId, () => content);
    const messageId = cardMessageId ?? (await post(tx, meeting, conversationId));
    const news = { ...content.card, conversationId, messageId };
    tx.afterCommit(() => realtime.emit(conversationChannel(conversationId), 'meeting:card', news));
  });
}
