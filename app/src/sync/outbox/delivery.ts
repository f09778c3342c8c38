import { type Message, routes } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import type { Uploads } from '../files/uploads';
import type { Histories } from '../history/histories';
import type { Link } from '../link';
import type { Action, OutboxEntry } from './entry';

function change(api: ApiClient, action: Exclude<Action, { type: 'send' }>): Promise<Message> {
  const params = { id: action.messageId };
  if (action.type === 'edit') return api.call(routes.editMessage, { params, body: { body: action.body } });
  if (action.type === 'delete') return api.call(routes.deleteMessage, { params });
  const route = action.on ? routes.addReaction : routes.removeReaction;
  return api.call(route, { params: { ...params, emoji: action.emoji } });
}

/** Carries an entry out. It resolves only once the history shows the result, so that nothing blinks out. */
export function createDelivery(
  api: ApiClient,
  link: Link,
  histories: Histories,
  uploads: Uploads,
): (entry: OutboxEntry) => Promise<void> {
  return async ({ id, conversationId, action }) => {
    const keeper = histories.peek(conversationId);
    if (action.type !== 'send') {
      await (keeper ? keeper.mergeAnswer(() => change(api, action)) : change(api, action));
      return;
    }
    const { content, files = [] } = action;
    await uploads.whenUploaded(files, (uploaded) => {
      const attachmentIds = [...content.attachmentIds, ...uploaded];
      return link.ask('message:send', { ...content, attachmentIds, conversationId, clientId: id });
    });
    if (keeper && !keeper.history.all().some(({ clientId }) => clientId === id)) await keeper.catchUp();
  };
}
