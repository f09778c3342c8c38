import * as z from 'zod';
import { idField, textField, timestampField } from '../fields';
import { limits } from '../limits';
import { availabilitySchema, type Duty, overrideSchema, scheduleSchema } from './schedule';

export const hoursSchema = scheduleSchema.extend({
  /** The colleague who takes my calls while I am off duty. */
  coverUserId: idField.nullish(),
  /** The answer to a text that comes while I am off duty. */
  autoReply: textField
    .trim()
    .max(limits.autoReplyLength, `Use at most ${limits.autoReplyLength} characters.`)
    .nullish(),
});
export type WorkingHours = z.infer<typeof hoursSchema>;

/** An organisation's hours and holidays. Each person's own time zone says when they fall. */
export const usualHoursSchema = z.object({
  shifts: scheduleSchema.shape.shifts,
  holidays: scheduleSchema.shape.daysOff.unwrap().default([]),
});
export type UsualHours = z.infer<typeof usualHoursSchema>;

/** Who and what reaches me even when I am off duty, by id. */
export const alwaysThroughSchema = z.object({
  people: z.array(idField),
  rooms: z.array(idField),
  contacts: z.array(idField),
});
export type AlwaysThrough = z.infer<typeof alwaysThroughSchema>;

export const nobodyThrough: AlwaysThrough = { people: [], rooms: [], contacts: [] };

/** All that decides whether I am on duty, and what reaches me when I am not. Only I see it. */
export const myDutySchema = availabilitySchema.extend({
  /** Rises with each change, so that a late event can be told from a new one. */
  rev: z.int(),
  hours: hoursSchema,
  /** True while my shifts are the organisation's usual ones. */
  followsUsual: z.boolean(),
  /** The organisation's, which apply on top of my own days off. */
  holidays: usualHoursSchema.shape.holidays,
  override: overrideSchema.nullable(),
  /** When I last came back on duty. */
  onSince: timestampField.nullable(),
  allowUrgent: z.boolean(),
  alwaysThrough: alwaysThroughSchema,
});
export type MyDuty = z.infer<typeof myDutySchema>;

export function dutyOf({ hours, holidays, override }: Pick<MyDuty, 'hours' | 'holidays' | 'override'>): Duty {
  const { timeZone, shifts, daysOff = [] } = hours;
  return { schedule: { timeZone, shifts, daysOff: [...daysOff, ...holidays] }, override };
}

/** How often I can still break through to one colleague, by urgent messages and calls together. */
export const urgentAllowanceSchema = z.object({
  /** False if they have turned it off. */
  allowed: z.boolean(),
  left: z.int(),
  /** When the oldest use stops counting. */
  renewsAt: timestampField.nullable(),
});
export type UrgentAllowance = z.infer<typeof urgentAllowanceSchema>;
