import type { Platform } from '../../platform/platform';
import type { Connection } from '../../platform/realtime/connection';
import { notFound } from '../../platform/refusals';
import type { Hours } from '../hours';
import { conversationChannel } from '../messaging';

/** Passes on that someone is typing, unless they are off duty. */
export class TypingRelay {
  constructor(
    private readonly platform: Platform,
    private readonly hours: Hours,
  ) {}

  async relay(connection: Connection, conversationId: string, threadId: string | null): Promise<void> {
    const { database, realtime } = this.platform;
    const { userId } = connection.caller;
    const channel = conversationChannel(conversationId);
    // Being subscribed is the access check's standing result.
    if (!connection.isIn(channel)) throw notFound('conversation');
    const { onDuty } = await this.hours.rota.ofOne(database, userId);
    if (onDuty) realtime.emit(channel, 'typing', { conversationId, threadId, userId });
  }
}
