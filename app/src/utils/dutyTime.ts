import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import { clock } from './listTime';
import { momentName } from './timeChoices';
import { unbroken } from './unbroken';

const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const calendarDay = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' });

/** When duty changes, in this device's time: "17:00", "tomorrow 09:00" or "Thursday 09:00". */
export function dutyTime(timestamp: string, today: number): string {
  const moment = new Date(timestamp);
  const time = unbroken(clock.format(moment));
  const days = differenceInCalendarDays(moment, today);
  if (days <= 0) return time;
  if (days === 1) return t('tomorrow', { ns: 'hours', time });
  return days < 7 ? `${weekday.format(moment)} ${time}` : momentName(moment, today);
}

/** A day such as 2027-12-24, or a time such as 09:00, on this device's calendar. */
export function wallMoment(kind: 'date' | 'time', value: string): Date {
  return new Date(kind === 'date' ? `${value}T12:00` : `2024-01-01T${value}`);
}

/** The same in the device's own format. */
export function wallText(kind: 'date' | 'time', value: string): string {
  return (kind === 'date' ? calendarDay : clock).format(wallMoment(kind, value));
}
