import type { Meeting } from '@bpc/protocol';
import { addMinutes } from 'date-fns/addMinutes';
import { clock } from './listTime';
import { momentName } from './timeChoices';
import { unbroken } from './unbroken';

/** In the device's own zone, such as "Tomorrow at 09:00 – 09:30". */
export function meetingTime({ startAt, durationMin }: Pick<Meeting, 'startAt' | 'durationMin'>, today: number): string {
  const start = momentName(startAt, today);
  const end = unbroken(clock.format(addMinutes(startAt, durationMin)));
  return `${start.charAt(0).toUpperCase()}${start.slice(1)} – ${end}`;
}
