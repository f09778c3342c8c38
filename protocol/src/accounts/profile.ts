import * as z from 'zod';
import { idField, idParams, listOf } from '../fields';
import type { Route } from '../route';
import { meSchema } from './models';

export const profileRoutes = {
  setPhoto: {
    method: 'PUT',
    path: '/me/photo',
    summary: 'Set my photo from the multipart field `file`. It is cropped square and loses its metadata',
    multipart: true,
    response: meSchema,
  },
  removePhoto: { method: 'DELETE', path: '/me/photo', summary: 'Remove my photo', response: meSchema },
  getPhoto: {
    method: 'GET',
    path: '/users/:id/photos/:photoId',
    summary: "A colleague's current photo, as WebP",
    params: idParams.extend({ photoId: idField }),
    bytes: true,
  },
  listTimeZones: {
    method: 'GET',
    path: '/time-zones',
    summary: 'The time zones to choose from, which a phone cannot list by itself',
    response: listOf(z.string()),
  },
} as const satisfies Record<string, Route>;
