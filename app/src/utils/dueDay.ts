import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';
import { wallMoment } from './dutyTime';

interface DueDay {
  state: 'overdue' | 'today' | 'tomorrow' | 'later';
  day: string;
}

/** Where a due date stands on this device's calendar. It is read as a local day, so no time zone can shift it. */
export function dueDay(dueDate: string, today: number): DueDay {
  const noon = wallMoment('date', dueDate);
  const days = differenceInCalendarDays(noon, today);
  const year = isSameYear(noon, today) ? undefined : 'numeric';
  return {
    state: days < 0 ? 'overdue' : ((['today', 'tomorrow'] as const)[days] ?? 'later'),
    day: noon.toLocaleDateString(undefined, { day: 'numeric', month: 'short', year }),
  };
}
