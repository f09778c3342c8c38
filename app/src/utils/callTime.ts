import { t } from 'i18next';
import { clock, listTime } from './listTime';

/** When a call was, with its day unless that is today. */
export function callTime(timestamp: string, today: number): string {
  const [day, time] = [listTime(timestamp, today), clock.format(new Date(timestamp))];
  return day === time ? time : t('dayAndTime', { ns: 'calls', day, time });
}
