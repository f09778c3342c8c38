import { Readable } from 'node:stream';
import ical, { ICalCalendarMethod, ICalEventStatus } from 'ical-generator';
import { minute } from '../../platform/clock';
import type { Bytes } from '../../platform/http/sendBytes';
import type { Mail } from '../../platform/mail';
import type { Platform } from '../../platform/platform';
import type { MeetingRow } from './tables';

interface Entry {
  method: keyof Pick<typeof ICalCalendarMethod, 'PUBLISH' | 'REQUEST' | 'CANCEL'>;
  url: string;
  /** A mailed entry names its sender and its one recipient, so that nobody learns the others' addresses. */
  between?: { host: Mail['to']; to: Mail['to'] };
}

export const joinUrlOf = (publicUrl: string, code: string): string => `${publicUrl}/join/${code}`;

/** A meeting as iCalendar text. Its times are in UTC, which each calendar shows as local time. */
export function toCalendar(meeting: MeetingRow, now: Date, { method, url, between }: Entry): string {
  const calendar = ical({ method: ICalCalendarMethod[method], prodId: '//Business Phone Chat//Meetings//EN' });
  const start = new Date(meeting.startAt);
  const event = calendar.createEvent({
    id: meeting.id,
    sequence: meeting.sequence,
    stamp: now,
    start,
    end: new Date(start.getTime() + meeting.durationMin * minute),
    summary: meeting.title,
    description: `Join: ${url}`,
    location: url,
    url,
    status:
      method === 'CANCEL' || meeting.state === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  if (between) {
    event.organizer({ name: between.host.name, email: between.host.address });
    event.createAttendee({ name: between.to.name || null, email: between.to.address, rsvp: false });
  }
  return calendar.toString();
}

export function calendarFile({ config, clock }: Platform, meeting: MeetingRow): Bytes {
  const text = toCalendar(meeting, clock.now(), { method: 'PUBLISH', url: joinUrlOf(config.publicUrl, meeting.code) });
  return { fileName: 'meeting.ics', mime: 'text/calendar', read: async () => Readable.from(Buffer.from(text)) };
}
