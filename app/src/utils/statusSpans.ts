import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';

/** How long a status can last, each as the moment that it would end. */
export const statusSpans = {
  hour: (): Date => addHours(Date.now(), 1),
  fourHours: (): Date => addHours(Date.now(), 4),
  today: (): Date => startOfTomorrow(),
  week: (): Date => addWeeks(Date.now(), 1),
  never: (): undefined => undefined,
};
export type StatusSpan = keyof typeof statusSpans;
