import { listOf } from '../fields';
import type { Route } from '../route';
import { integrationSchema } from './models';

export const integrationRoutes = {
  listIntegrations: {
    method: 'GET',
    path: '/integrations',
    summary: 'What is connected, never with its secrets',
    response: listOf(integrationSchema),
  },
} as const satisfies Record<string, Route>;
