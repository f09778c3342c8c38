import { limits, Refusal } from '@bpc/protocol';
import type { Transaction } from '../../platform/database/database';
import { type Mail, zonedTime } from '../../platform/mail';
import type { Platform } from '../../platform/platform';
import type { Accounts } from '../accounts';
import { joinUrlOf, toCalendar } from './calendar';
import type { MeetingNews, Sittings } from './room/sitting';
import { findInvited, meetingsWithFailedMail, setFailedMails } from './store';
import type { MeetingRow } from './tables';

const wordings = {
  invited: { subject: 'Invitation', deed: 'has invited you to a meeting' },
  changed: { subject: 'Changed', deed: 'has changed this meeting' },
  cancelled: { subject: 'Cancelled', deed: 'has cancelled this meeting' },
  dropped: { subject: 'Cancelled', deed: 'has withdrawn your invitation to this meeting' },
};
type Occasion = keyof typeof wordings;

interface Letter {
  to: Mail['to'];
  userId?: string;
  occasion: Occasion;
  timeZone: string;
  url: string;
}

const guestsOf = ({ guestEmails }: MeetingRow): string[] => JSON.parse(guestEmails) as string[];
const unreachedOf = ({ failedMails }: MeetingRow): string[] => JSON.parse(failedMails) as string[];
const isWithdrawal = (occasion: Occasion): boolean => occasion === 'cancelled' || occasion === 'dropped';

/** Who has to hear of a change, given one kind of invitee before it and after it. */
function occasionsOf({ cause, before, meeting }: MeetingNews, were: string[], are: string[]): Map<string, Occasion> {
  const all = (who: string[], occasion: Occasion): [string, Occasion][] => who.map((one) => [one, occasion]);
  if (cause === 'created') return new Map(all(are, 'invited'));
  if (meeting.state === 'cancelled') return new Map(all(are, 'cancelled'));
  const differs = (['title', 'startAt', 'durationMin'] as const).some((key) => before[key] !== meeting[key]);
  const [added, dropped] = [are.filter((one) => !were.includes(one)), were.filter((one) => !are.includes(one))];
  return new Map([...all(differs ? are : [], 'changed'), ...all(added, 'invited'), ...all(dropped, 'dropped')]);
}

function compose(meeting: MeetingRow, host: Mail['to'], now: Date, { to, occasion, timeZone, url }: Letter): Mail {
  const { subject, deed } = wordings[occasion];
  const method = isWithdrawal(occasion) ? 'CANCEL' : 'REQUEST';
  const paragraphs = [
    `${host.name} ${deed}:`,
    `${meeting.title}\n${zonedTime(meeting.startAt, timeZone)}, for ${meeting.durationMin} minutes`,
    ...(method === 'REQUEST' ? ['Join in a browser, with nothing to install:', url] : []),
  ];
  return {
    to,
    subject: `${subject}: ${meeting.title}`,
    text: `${paragraphs.join('\n\n')}\n`,
    icalEvent: { method, content: toCalendar(meeting, now, { method, url, between: { host, to } }) },
  };
}

/** Mails a calendar entry to invitees and guests when a meeting is scheduled, changed or cancelled. */
export function mailInvitations(platform: Platform, { people }: Accounts, sittings: Sittings): void {
  const { mail, clock, config } = platform;
  const guestMails = platform.rateLimit({ name: 'guest mail', uses: limits.guestMailsPerDay, seconds: 24 * 3600 });

  /** Withdrawals are free: each follows an invitation that was counted. */
  async function countGuestMail(tx: Transaction, hostId: string, occasions: Occasion[]): Promise<void> {
    const count = occasions.filter((occasion) => !isWithdrawal(occasion)).length;
    if (count === 0) return;
    const uses = await Promise.allSettled(Array.from({ length: count }, () => guestMails.use(hostId)));
    tx.afterRollback(() => guestMails.refund(hostId, count));
    if (uses.every(({ status }) => status === 'fulfilled')) return;
    throw new Refusal(
      'rate_limited',
      `You can mail guests ${limits.guestMailsPerDay} times a day. Share the link instead.`,
    );
  }

  async function toColleagues(tx: Transaction, news: MeetingNews): Promise<Letter[]> {
    const { cause, before, meeting, invitedBefore } = news;
    // A meeting that has begun needs a notice, not a calendar entry.
    const hasBegun = [before, meeting].every(({ startAt }) => new Date(startAt) <= clock.now());
    if (hasBegun && meeting.state !== 'cancelled') return [];
    const invited = await findInvited(tx, meeting.id);
    const occasions = occasionsOf(news, cause === 'edited' ? invitedBefore : invited, invited);
    occasions.delete(meeting.hostId);
    const ids = [...occasions.keys()];
    const [addresses, gone] = [await people.addresses(tx, ids), await people.goneAmong(tx, ids)];
    const url = `${config.publicUrl}/app/meetings/${meeting.id}`;
    return (await people.zones(tx, ids)).flatMap(({ id, timeZone }) => {
      const [to, occasion] = [addresses.get(id), occasions.get(id)];
      return to && occasion && !gone.has(id) ? { to, userId: id, occasion, timeZone, url } : [];
    });
  }

  async function toGuests(tx: Transaction, news: MeetingNews): Promise<Letter[]> {
    const { before, meeting } = news;
    const occasions = occasionsOf(news, guestsOf(before), guestsOf(meeting));
    await countGuestMail(tx, meeting.hostId, [...occasions.values()]);
    const timeZone = (await people.zones(tx, [meeting.hostId]))[0]?.timeZone ?? 'UTC';
    const url = joinUrlOf(config.publicUrl, meeting.code);
    return [...occasions].map(([address, occasion]) => ({ to: { name: '', address }, occasion, timeZone, url }));
  }

  sittings.changed.listen(async (tx, news) => {
    const { cause, before, meeting } = news;
    const isCalledOff = meeting.state === 'cancelled' && before.state !== 'cancelled';
    if (!mail.enabled || !(isCalledOff || cause === 'created' || cause === 'edited')) return;
    const host = (await people.addresses(tx, [meeting.hostId])).get(meeting.hostId);
    if (!host) return;
    const letters = [...(await toColleagues(tx, news)), ...(await toGuests(tx, news))];
    const unreached = new Set(unreachedOf(meeting));
    for (const letter of letters) {
      const hadFailed = unreached.delete(letter.to.address);
      // Taking a mistyped address off the list must end its warning.
      const isSettled = hadFailed && letter.occasion === 'dropped';
      const topic = isSettled ? undefined : ({ kind: 'meeting', id: meeting.id, userId: letter.userId } as const);
      await mail.send(tx, compose(meeting, host, clock.now(), letter), { bulk: true, topic });
    }
    await setFailedMails(tx, meeting.id, [...unreached]);
  });

  const changeUnreached = (tx: Transaction, id: string, change: (addresses: string[]) => string[]): Promise<unknown> =>
    sittings.change(tx, id, (sitting) => {
      sitting.meeting.failedMails = JSON.stringify(change(unreachedOf(sitting.meeting)));
      sitting.announce('mail');
    });

  mail.failed.listen(async (tx, { kind, id, userId, address }) => {
    if (kind !== 'meeting' || (userId && (await people.goneAmong(tx, [userId])).has(userId))) return;
    await changeUnreached(tx, id, (addresses) => [...new Set([...addresses, address])]);
  });

  // A deleted person's address must stay nowhere.
  people.removed.listen(async (tx, { userId, orgId }) => {
    const address = (await people.addresses(tx, [userId])).get(userId)?.address ?? '';
    for (const meeting of await meetingsWithFailedMail(tx, orgId)) {
      if (!unreachedOf(meeting).includes(address)) continue;
      await changeUnreached(tx, meeting.id, (addresses) => addresses.filter((each) => each !== address));
    }
  });
}
