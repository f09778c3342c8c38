import type { Contact } from '@bpc/protocol';
import type { Handle } from '../../platform/database/database';
import type { Platform } from '../../platform/platform';
import { channels } from '../../platform/realtime/realtime';
import type { Accounts } from '../accounts';
import type { Messaging } from '../messaging';
import type { Links } from './links';
import { deleteShares, saveShare } from './linkStore';

/**
 * Each person's choice to let a room see their dealings with a customer. It is made for one link, so that nobody
 * can widen it by linking someone else.
 */
export class Sharing {
  constructor(
    private readonly platform: Platform,
    private readonly messaging: Messaging,
    private readonly links: Links,
    { people }: Accounts,
  ) {
    messaging.signals.memberLeft.listen((tx, { userId, conversationId }) => deleteShares(tx, userId, conversationId));
    people.removed.listen((tx, { userId }) => deleteShares(tx, userId));
  }

  async choose(userId: string, linkId: string, on: boolean): Promise<void> {
    const { conversationId } = await this.links.require(this.platform.database, userId, linkId);
    await this.messaging.rooms.holding(userId, conversationId, async (tx) => {
      await this.links.require(tx, userId, linkId);
      await saveShare(tx, linkId, userId, on);
    });
    this.platform.realtime.emit(channels.user(userId), 'customers:changed', null);
  }

  /** The rooms in which a person's dealings with any of these contacts may show, in the order in which to lock them. */
  async roomsFor(db: Handle, userId: string, contacts: Contact[]): Promise<string[]> {
    const links = await this.links.about(db, userId, contacts);
    return [...new Set(links.flatMap(({ sharing, conversationId }) => (sharing ? conversationId : [])))].sort();
  }
}
