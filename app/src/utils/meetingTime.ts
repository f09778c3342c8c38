import type { Meeting } from '@bpc/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { clock } from './listTime';
import { momentName } from './timeChoices';

/** In the device's own zone, such as "Tomorrow at 09:00 – 09:30". */
export function meetingTime({ startAt, durationMin }: Pick<Meeting, 'startAt' | 'durationMin'>, today: number): string {
  const start = momentName(startAt, today);
  // A narrow row must not wrap between the time and its PM.
  const end = clock.format(addMinutes(startAt, durationMin)).replaceAll(' ', '\u00A0');
  return `${start.charAt(0).toUpperCase()}${start.slice(1)} – ${end}`;
}
