import { routes } from '@bpc/protocol';
import type { Api } from '../../platform/http/api';
import type { Personal } from './personal';

export function servePersonal({ drafts, scheduler, saved, activity }: Personal, api: Api): void {
  api.on(routes.listDrafts, async ({ caller }) => ({ items: await drafts.list(caller.userId), more: false }));
  api.on(routes.saveDraft, ({ caller: { userId, deviceId }, params, body: { threadId = null, body } }) =>
    drafts.save(userId, { conversationId: params.id, threadId, body, deviceId }),
  );

  api.on(routes.listScheduled, async ({ caller }) => ({ items: await scheduler.list(caller.userId), more: false }));
  api.on(routes.scheduleMessage, ({ caller, params, body }) => scheduler.schedule(caller.userId, params.id, body));
  api.on(routes.updateScheduled, ({ caller, params, body }) => scheduler.update(caller.userId, params.id, body));
  api.on(routes.sendScheduledNow, ({ caller, params }) => scheduler.sendNow(caller.userId, params.id));
  api.on(routes.cancelScheduled, ({ caller, params }) => scheduler.cancel(caller.userId, params.id));

  api.on(routes.listSaved, async ({ caller }) => ({ items: await saved.list(caller.userId), more: false }));
  api.on(routes.saveMessage, ({ caller, params, body }) => saved.save(caller.userId, params.id, body.remindAt));
  api.on(routes.unsaveMessage, ({ caller, params }) => saved.forget(caller.userId, params.id));

  api.on(routes.listActivity, ({ caller, query }) => activity.list(caller.userId, query.before));
  api.on(routes.dismissActivity, ({ caller, params }) => activity.dismiss(caller.userId, params.id));
}
