import * as z from 'zod';
import { idParams, listOf, positionParam, textField } from '../fields';
import type { Route } from '../route';
import { attachmentSchema } from './attachment';
import { messageSchema } from './message';

export const attachmentRoutes = {
  uploadAttachment: {
    method: 'POST',
    path: '/attachments',
    summary: 'Upload one file, as the multipart field `file`',
    /** Some clients escape a part's file name, so `name` can give it exactly. */
    query: z.object({ name: textField.max(1000).optional() }),
    multipart: true,
    response: attachmentSchema,
  },
  downloadAttachment: {
    method: 'GET',
    path: '/attachments/:id',
    summary: "A file's bytes, or a range of them",
    params: idParams,
    bytes: true,
  },
  linkAttachment: {
    method: 'POST',
    path: '/attachments/:id/link',
    summary: 'Short-lived paths to a file, for media tags and downloads, which cannot send a token',
    params: idParams,
    response: z.object({
      path: z.string(),
      downloadPath: z.string(),
      thumbnailPath: z.string().optional(),
      /** For a PDF: it opens in the browser's own viewer. */
      viewPath: z.string().optional(),
      expiresInMs: z.int(),
    }),
  },
  openLink: {
    method: 'GET',
    path: '/files',
    summary: 'The bytes behind a short-lived path. Access is checked again each time',
    access: 'public',
    query: z.object({ ticket: z.string().max(400), as: z.enum(['thumbnail', 'download', 'view']).optional() }),
    bytes: true,
  },
  listFiles: {
    method: 'GET',
    path: '/conversations/:id/files',
    summary: 'The messages that hold files, newest first',
    params: idParams,
    /** `before` is a `seq`. */
    query: z.object({ before: positionParam.optional() }),
    response: listOf(messageSchema),
  },
} as const satisfies Record<string, Route>;
