import type { Flag } from '../../platform/database/schema';

/** Lists are JSON. */
export interface UsualHoursRow {
  orgId: string;
  shifts: string;
  holidays: string;
}

/** A person has a row once there is something to keep. Lists and the override are JSON. */
export interface DutyRow {
  /** The person's. */
  id: string;
  rev: number;
  /** Null while they follow the usual hours. */
  shifts: string | null;
  daysOff: string | null;
  override: string | null;
  tappedAt: string | null;
  coverUserId: string | null;
  autoReply: string | null;
  allowUrgent: Flag;
  alwaysThrough: string | null;
  /** The last turn that was signalled, and when the next is due. Duty itself is always worked out from the schedule. */
  offSince: string | null;
  onSince: string | null;
  dueAt: string | null;
}

/** A sender has a few slots for each recipient, and a slot is free again a day after its use. */
export interface BreakthroughRow {
  senderId: string;
  recipientId: string;
  slot: number;
  usedAt: string;
}

declare module '../../platform/database/schema' {
  interface Tables {
    usualHours: UsualHoursRow;
    duties: DutyRow;
    breakthroughs: BreakthroughRow;
  }
}
