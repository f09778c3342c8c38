import * as z from 'zod';
import { futureField, idParams } from '../fields';
import type { Route } from '../route';
import { alwaysThroughSchema, hoursSchema, myDutySchema, urgentAllowanceSchema, usualHoursSchema } from './models';
import { availabilitySchema } from './schedule';

export const dutyTapSchema = z.discriminatedUnion('action', [
  z.object({ action: z.enum(['start', 'end']) }),
  z.object({ action: z.literal('pause'), until: futureField }),
]);
export type DutyTap = z.infer<typeof dutyTapSchema>;

export const dutyChangesSchema = hoursSchema
  .pick({ daysOff: true, coverUserId: true, autoReply: true })
  .extend({ allowUrgent: z.boolean().optional() });
export type DutyChanges = z.infer<typeof dutyChangesSchema>;

const momentParam = z
  .string()
  // A plus that was not escaped in the address arrives as a space.
  .transform((time) => time.replace(/ (?=\d\d:\d\d$)/, '+').replace(/(T\d\d:\d\d)(?=[Z+-])/, '$1:00'))
  .pipe(z.iso.datetime({ offset: true, error: 'Give a time such as 2027-03-10T09:00:00Z.' }));

const myHours = { path: '/me/hours', response: hoursSchema } as const;
const myDuty = { path: '/me/duty', response: myDutySchema } as const;
const usualHours = { path: '/organisation/hours', response: usualHoursSchema } as const;
const onePass = {
  path: '/me/always/:kind/:id',
  params: idParams.extend({ kind: alwaysThroughSchema.keyof() }),
  response: myDutySchema,
} as const;

export const hoursRoutes = {
  getHours: { ...myHours, method: 'GET', summary: 'My working hours, which are the usual ones until I set my own' },
  setHours: {
    ...myHours,
    method: 'PUT',
    summary: 'Replace my time zone, shifts, days off, cover and auto-reply',
    body: hoursSchema,
  },
  followUsualHours: { ...myHours, method: 'DELETE', summary: "Go back to the organisation's usual shifts" },
  getDuty: { ...myDuty, method: 'GET', summary: 'Whether I am on duty, with all that decides it' },
  tapDuty: { ...myDuty, method: 'POST', summary: 'Start work now, end it, or pause it', body: dutyTapSchema },
  updateDuty: {
    ...myDuty,
    method: 'PATCH',
    summary: 'Change my days off, cover, auto-reply or whether urgent things reach me, and keep my shifts',
    body: dutyChangesSchema,
  },
  letThrough: { ...onePass, method: 'PUT', summary: 'Let a person, room or contact always reach me' },
  stopLettingThrough: { ...onePass, method: 'DELETE', summary: 'Stop letting them through' },
  getUsualHours: { ...usualHours, method: 'GET', summary: "The organisation's usual hours and holidays" },
  setUsualHours: {
    ...usualHours,
    method: 'PUT',
    summary: "Replace the organisation's usual hours and holidays",
    access: 'admin',
    body: usualHoursSchema,
  },
  getAvailability: {
    method: 'GET',
    path: '/users/:id/availability',
    summary: 'Whether a colleague is on duty, now or at a moment, and when that next changes',
    params: idParams,
    query: z.object({ at: momentParam.optional() }),
    response: availabilitySchema,
  },
  getUrgentAllowance: {
    method: 'GET',
    path: '/users/:id/urgent',
    summary: 'How often I can still break through to a colleague who is off duty',
    params: idParams,
    response: urgentAllowanceSchema,
  },
} as const satisfies Record<string, Route>;
