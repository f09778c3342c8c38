import * as z from 'zod';
import { idField, listOf, textField, timeZoneField } from '../fields';
import { limits } from '../limits';
import { messageSchema } from '../messaging/message';
import { pageSizeParam } from '../messaging/messageRoutes';
import type { Route } from '../route';

export const searchRoutes = {
  search: {
    method: 'GET',
    path: '/search',
    summary: 'Messages that I may read, by their words and file names, newest first',
    query: z.object({
      q: textField.max(limits.searchLength, `Search for at most ${limits.searchLength} characters.`),
      /** The last message of the page before. */
      before: idField.optional(),
      limit: pageSizeParam.optional(),
      /** For `before:` and `after:`. Left out, my own. */
      timeZone: timeZoneField.optional(),
    }),
    response: listOf(messageSchema),
  },
} as const satisfies Record<string, Route>;
