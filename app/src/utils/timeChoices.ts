import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { isSunday } from 'date-fns/isSunday';
import { nextMonday } from 'date-fns/nextMonday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';
import { clock } from './listTime';

export interface TimeChoice {
  label: string;
  /** Worked out when it is picked, since a sheet can stay open for a while. */
  at: (now: Date) => Date;
}

const ns = 'inbox';
const dayParts = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const dayOfYear = new Intl.DateTimeFormat(undefined, dayParts);
const fullDay = new Intl.DateTimeFormat(undefined, { ...dayParts, year: 'numeric' });
const morningOf = (day: Date): Date => setHours(startOfDay(day), 9);

/** Soon, a little later, tomorrow morning and Monday morning. */
export function usualTimeChoices(): TimeChoice[] {
  const choices: TimeChoice[] = [
    { label: t('time.soon', { ns }), at: (now) => addMinutes(now, 20) },
    { label: t('time.hour', { ns }), at: (now) => addMinutes(now, 60) },
    { label: t('time.tomorrow', { ns }), at: (now) => morningOf(addDays(now, 1)) },
    { label: t('time.monday', { ns }), at: (now) => morningOf(nextMonday(now)) },
  ];
  return isSunday(new Date()) ? choices.slice(0, -1) : choices;
}

/** A coming moment within a sentence, such as "tomorrow at 09:00". */
export function momentName(when: Date | string, today: Date | number = new Date()): string {
  const moment = new Date(when);
  const time = clock.format(moment);
  const days = differenceInCalendarDays(moment, today);
  if (days === 0) return t('time.todayAt', { ns, time });
  if (days === 1) return t('time.tomorrowAt', { ns, time });
  return t('time.dayAt', { ns, day: (isSameYear(moment, today) ? dayOfYear : fullDay).format(moment), time });
}
