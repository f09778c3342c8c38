import { isOver, type Notice } from '@bpc/protocol';
import { timestamp } from '../../platform/clock';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { membersAmong } from '../messaging';
import type { Notifications } from '../notifications';
import type { Agenda } from './agenda';
import type { Sittings } from './room/sitting';
import { findSeats } from './room/store';
import { findInvited, findMeeting } from './store';

const titles = { invitation: 'Meeting invitation', start: 'Meeting starting' };

interface Subject {
  id: string;
  stage: keyof typeof titles;
}

/** Tells people that they are invited and that a meeting starts, and counts live meetings on the app's icon. */
export function alertOfMeetings(
  { database, clock }: Platform,
  { accounts, notifications }: { accounts: Accounts; notifications: Notifications },
  { agenda, sittings }: { agenda: Agenda; sittings: Sittings },
): void {
  async function compose(userId: string, { id, stage }: Subject): Promise<Notice | undefined> {
    const meeting = await findMeeting(database, 'id', id);
    if (!meeting || isOver(meeting) || !(await findInvited(database, id)).includes(userId)) return undefined;
    const { hostId, title, startAt, sequence } = meeting;
    if (stage === 'start' && startAt > timestamp(clock)) return undefined;
    const seats = await findSeats(database, 'meetingId', [id]);
    if (seats.some((seat) => seat.userId === userId && seat.status === 'in')) return undefined;
    const host = (await accounts.people.names(database, [hostId])).get(hostId) ?? '';
    return {
      id: `${id}/${stage}/${sequence}`,
      tag: `meeting-${id}`,
      event: { type: 'meeting', hostId },
      path: `/app/meetings/${id}`,
      title: titles[stage],
      body: host,
      preview: { body: `${title} · ${host}` },
    };
  }

  const notices = notifications.notices.define<Subject>('meeting', { compose });
  notifications.badges.add((userIds) => agenda.badges(userIds));

  sittings.changed.listen(async (tx, { cause, before, meeting, invitedBefore }) => {
    if (cause !== 'created' && cause !== 'edited') return;
    const { id, hostId, startAt, conversationId } = meeting;
    const invited = await findInvited(tx, id);
    const isAhead = startAt > timestamp(clock);
    // The card of a meeting that starts now has already told its conversation.
    const hasCard = cause === 'created' && !isAhead && conversationId;
    const aware = [hostId, ...(hasCard ? await membersAmong(tx, conversationId, invited) : [])];
    for (const userId of invited) {
      const isNew = !invitedBefore.includes(userId);
      if (isNew && !aware.includes(userId))
        await notices.send(tx, userId, { id, stage: isAhead ? 'invitation' : 'start' });
      if (isAhead && (isNew || startAt !== before.startAt)) {
        await notices.send(tx, userId, { id, stage: 'start' }, { at: startAt, key: id + userId });
      }
    }
  });
}
