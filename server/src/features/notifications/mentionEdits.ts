import type { MentionEdit, Message } from '@bpc/protocol';
import type { Platform } from '../../platform/platform';
import { conversationChannel, type Messaging, type Revision } from '../messaging';

export const mentionsOf = ({ mentionIds, mentionsRoom, urgentFor }: Message): MentionEdit['before'] => ({
  mentionIds,
  mentionsRoom,
  urgentFor,
});

export const gainsMention = ({ before, after }: Revision): boolean =>
  (after.mentionsRoom && !before.mentionsRoom) ||
  (after.mentionIds ?? []).some((id) => !before.mentionIds?.includes(id)) ||
  (after.urgentFor?.length ?? 0) > (before.urgentFor?.length ?? 0);

/** An app may never have held the message as it was, so it is told whom that mentioned. */
export function announceMentionEdits({ realtime }: Platform, messaging: Messaging): void {
  messaging.signals.written.listen(async (tx, { revised }) => {
    for (const { before, after } of revised.filter(gainsMention)) {
      const follows = after.threadId ? await messaging.lookups.findFollows(tx, [after.threadId]) : [];
      const followerIds = follows.filter(({ following }) => following).map(({ userId }) => userId);
      const edit = { message: { ...after, followerIds }, before: mentionsOf(before) };
      tx.afterCommit(() => realtime.emit(conversationChannel(after.conversationId), 'message:mentioned', edit));
    }
  });
}
