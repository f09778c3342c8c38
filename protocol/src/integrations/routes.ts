import * as z from 'zod';
import { idParams, lineField, listOf } from '../fields';
import type { Route } from '../route';
import { crmConnectionSchema } from './connections';
import { integrationSchema } from './models';

export const numberTrialSchema = z.object({ number: lineField(100).min(1, 'Enter a number.') });

const adminsWithPlan = { access: 'admin', feature: 'integrations' } as const;

export const integrationRoutes = {
  listIntegrations: {
    method: 'GET',
    path: '/integrations',
    summary: 'What is connected, never with its secrets',
    response: listOf(integrationSchema),
  },
  connectCrm: {
    method: 'POST',
    path: '/integrations',
    summary: 'Test a CRM, and connect it if it answers as it should',
    ...adminsWithPlan,
    body: crmConnectionSchema,
    response: integrationSchema,
  },
  reconnectCrm: {
    method: 'PUT',
    path: '/integrations/:id',
    summary: 'Test and save new settings for a CRM, such as a new password, and keep its records',
    ...adminsWithPlan,
    params: idParams,
    body: crmConnectionSchema,
    response: integrationSchema,
  },
  syncCrm: {
    method: 'POST',
    path: '/integrations/:id/sync',
    summary: 'Start reading all of a CRM’s records again',
    ...adminsWithPlan,
    params: idParams,
  },
  tryCrm: {
    method: 'POST',
    path: '/integrations/:id/try',
    summary: 'Whom a CRM knows by a number',
    ...adminsWithPlan,
    params: idParams,
    body: numberTrialSchema,
    response: listOf(z.object({ name: z.string(), company: z.string(), title: z.string() })),
  },
  disconnectCrm: {
    method: 'DELETE',
    path: '/integrations/:id',
    summary: 'Forget a CRM, its secret and its records',
    access: 'admin',
    params: idParams,
  },
} as const satisfies Record<string, Route>;
