import { limits, type SyncedDraft } from '@bpc/protocol';
import type { Platform } from '../../../platform/platform';
import { channels } from '../../../platform/realtime/realtime';
import { notFound } from '../../../platform/refusals';
import { requireMember, requireReadable } from '../../messaging';
import { requireWithin } from '../lists';
import { deleteDraft, findDrafts, putDraft } from './store';

/** Drafts are the person's own words, so they outlast a membership until the person clears them. */
export class Drafts {
  constructor(private readonly platform: Platform) {}

  async list(userId: string): Promise<SyncedDraft[]> {
    return (await findDrafts(this.platform.database, userId)).map(({ conversationId, place, body, deviceId }) => ({
      conversationId,
      threadId: place === conversationId ? null : place,
      body,
      deviceId,
    }));
  }

  save(userId: string, draft: SyncedDraft): Promise<void> {
    const { conversationId, threadId, body, deviceId } = draft;
    const row = { userId, place: threadId ?? conversationId, conversationId, body, deviceId };
    return this.platform.database.write(async (tx) => {
      if (body) {
        await requireMember(tx, conversationId, userId);
        if (threadId && (await requireReadable(tx, threadId, userId)).conversationId !== conversationId)
          throw notFound('thread');
        await putDraft(tx, row);
        await requireWithin(tx, 'drafts', userId, limits.drafts, 'drafts');
      } else await deleteDraft(tx, row);
      tx.afterCommit(() => this.platform.realtime.emit(channels.user(userId), 'draft:updated', draft));
    });
  }
}
