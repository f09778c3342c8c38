import * as z from 'zod';
import type { Route } from '../route';
import { awaySummarySchema } from './models';

export const awayRoutes = {
  getAway: {
    method: 'GET',
    path: '/me/away',
    summary: 'What came while I was off duty, and has not been dealt with',
    response: awaySummarySchema,
  },
  dismissAway: {
    method: 'POST',
    path: '/me/away/done',
    summary: 'Clear that summary, up to the end of the absence that I saw. Nothing in it is marked read',
    body: z.object({ until: z.iso.datetime({ precision: 3 }) }),
  },
} as const satisfies Record<string, Route>;
