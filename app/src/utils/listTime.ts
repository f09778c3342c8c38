import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';

const formatter = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat(undefined, options);
export const clock = formatter({ timeStyle: 'short' });
const weekday = formatter({ weekday: 'short' });
const dayOfYear = formatter({ day: 'numeric', month: 'short' });
const date = formatter({ dateStyle: 'short' });

/** A moment as briefly as its age allows, in the device's own formats. */
export function listTime(timestamp: string, today: number): string {
  const moment = new Date(timestamp);
  const days = differenceInCalendarDays(today, moment);
  if (days <= 0) return clock.format(moment);
  if (days === 1) return t('list.yesterday', { ns: 'conversations' });
  if (days < 7) return weekday.format(moment);
  return (isSameYear(today, moment) ? dayOfYear : date).format(moment);
}

export const fullTime = (timestamp: string): string =>
  formatter({ dateStyle: 'medium', timeStyle: 'short' }).format(new Date(timestamp));
