import { type AlwaysThrough, type MyDuty, nobodyThrough, type UsualHours } from '@bpc/protocol';
import type { DutyRow, UsualHoursRow } from './tables';

/** All that is stored about one person's duty. */
export interface DutyFile {
  row: DutyRow;
  timeZone: string;
  usual?: UsualHoursRow;
}

const parsed = <Value>(json: string | null | undefined, otherwise: Value): Value =>
  json ? (JSON.parse(json) as Value) : otherwise;

export const toUsualHours = (row?: UsualHoursRow): UsualHours => ({
  shifts: parsed(row?.shifts, []),
  holidays: parsed(row?.holidays, []),
});

export const toAlwaysThrough = (row: DutyRow): AlwaysThrough => parsed(row.alwaysThrough, nobodyThrough);

export function toDutySettings({ row, timeZone, usual }: DutyFile): Omit<MyDuty, 'onDuty' | 'changesAt'> {
  const { shifts, holidays } = toUsualHours(usual);
  return {
    rev: row.rev,
    hours: {
      timeZone,
      shifts: parsed(row.shifts, shifts),
      daysOff: parsed(row.daysOff, undefined),
      coverUserId: row.coverUserId ?? undefined,
      autoReply: row.autoReply ?? undefined,
    },
    followsUsual: row.shifts === null,
    holidays,
    override: parsed(row.override, null),
    onSince: row.onSince,
    allowUrgent: row.allowUrgent === 1,
    alwaysThrough: toAlwaysThrough(row),
  };
}
