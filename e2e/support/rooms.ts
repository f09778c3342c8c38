import { routes } from '@bpc/protocol';
import type { Page } from '@playwright/test';
import type { ApiCaller } from './api';

/** A row of the Messages list. Its name reads: title, counts, preview, time. */
export const listRow = (page: Page, title: string) => page.getByRole('button', { name: new RegExp(`^${title}, `) });

export function createRoom(owner: { api: ApiCaller }, name: string, ...members: { id: string }[]) {
  const memberIds = members.map(({ id }) => id);
  return owner.api(routes.createConversation, { body: { kind: 'room', name, memberIds } });
}

export function post(sender: { api: ApiCaller }, { id }: { id: string }, body: string) {
  return sender.api(routes.postMessage, { params: { id }, body: { body } });
}
