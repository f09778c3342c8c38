import type { Absence } from '@bpc/protocol';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { t } from 'i18next';
import { clock } from './listTime';

const weekday = new Intl.DateTimeFormat(undefined, { weekday: 'long' });
const dayOfYear = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'long' });

/** An absence in this device's time, such as "Tuesday 17:30 to Wednesday 09:00". */
export function absenceSpan(absence: Absence, today: number): string {
  const [start, end] = [new Date(absence.since), new Date(absence.until)];
  const day = differenceInCalendarDays(today, start) < 7 ? weekday : dayOfYear;
  const name = (moment: Date): string => `${day.format(moment)} ${clock.format(moment)}`;
  const since = name(start);
  if (since === name(end)) return since;
  const until = differenceInCalendarDays(end, start) === 0 ? clock.format(end) : name(end);
  return t('span', { ns: 'away', since, until });
}
