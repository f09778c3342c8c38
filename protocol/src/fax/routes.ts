import { idParams, listOf } from '../fields';
import type { Route } from '../route';
import { faxQuerySchema, faxSchema, faxSummarySchema, newFaxSchema } from './models';

export const faxRoutes = {
  sendFax: {
    method: 'POST',
    path: '/fax',
    summary: 'Fax an uploaded PDF or photos',
    feature: 'fax',
    body: newFaxSchema,
    slow: true,
    response: faxSchema,
  },
  listFaxes: {
    method: 'GET',
    path: '/fax',
    summary: 'My faxes, newest first',
    query: faxQuerySchema,
    response: listOf(faxSchema),
  },
  summariseFaxes: {
    method: 'GET',
    path: '/fax/summary',
    summary: 'How many faxes I have not opened, and whether I have any at all',
    response: faxSummarySchema,
  },
  getFax: { method: 'GET', path: '/fax/:id', summary: 'One fax of mine', params: idParams, response: faxSchema },
  retryFax: {
    method: 'POST',
    path: '/fax/:id/retry',
    summary: 'Send a failed fax again. It does nothing to any other',
    feature: 'fax',
    params: idParams,
    response: faxSchema,
  },
  markFaxSeen: { method: 'POST', path: '/fax/:id/seen', summary: 'Mark a fax opened', params: idParams },
  deleteFax: { method: 'DELETE', path: '/fax/:id', summary: 'Delete a fax of mine, with its pages', params: idParams },
} as const satisfies Record<string, Route>;
