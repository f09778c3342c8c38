import { routes } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import { isPassing } from '@/api/failure';
import { Chore } from '@/utils/chore';
import { type Place, placeKey } from '../drafts';
import type { Link } from '../link';
import type { ConversationBook } from './conversationBook';

/** What I have read. It shows at once, and reaches the server whenever there is a connection. */
export class ReadMarks {
  private readonly sending = new Chore(() => this.sendAll());

  constructor(
    private readonly api: ApiClient,
    private readonly link: Link,
    private readonly book: ConversationBook,
  ) {}

  /** Records that a timeline has been on screen up to `seq`. */
  markRead(place: Place, seq: number): void {
    const conversation = this.book.get(place.conversationId);
    const readSeq = place.threadId
      ? conversation?.unreadThreads.find(({ threadId }) => threadId === place.threadId)?.readSeq
      : conversation?.readSeq;
    if (readSeq === undefined || seq <= readSeq) return;
    this.book.setMark(place.conversationId, placeKey(place), seq);
    void this.flush();
  }

  /** Marks a conversation read, with its threads. */
  markConversationRead(conversationId: string): void {
    const conversation = this.book.get(conversationId);
    if (!conversation) return;
    for (const threadId of [null, ...conversation.unreadThreads.map((thread) => thread.threadId)]) {
      this.markRead({ conversationId, threadId }, conversation.lastSeq);
    }
  }

  async markUnread(messageId: string): Promise<void> {
    // A mark that is still on its way would undo this.
    await this.flush();
    this.book.applyStanding(await this.api.call(routes.markUnread, { params: { id: messageId } }));
  }

  flush(): Promise<void> {
    return this.sending.run();
  }

  private async sendAll(): Promise<void> {
    for (const { conversationId, place, seq } of this.book.marks()) {
      try {
        await this.link.ask('read', { conversationId, threadId: place === conversationId ? null : place, seq });
      } catch (error) {
        if (isPassing(error)) return;
      }
      const movedOn = this.book.marks().some((mark) => mark.place === place && mark.seq > seq);
      if (!movedOn) this.book.setMark(conversationId, place, undefined);
    }
  }
}
