import type { Message } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import { isRefusedAs } from '@/api/failure';
import { readAll, scoped } from '@/utils/keyValueStore';
import type { Cache } from '../cache';
import type { BookState } from '../conversations/conversationBook';
import type { SavedHistory } from './history';
import { HistoryKeeper } from './historyKeeper';

const maxConversations = 30;
const cacheScope = 'history';

/** The histories of the conversations that were opened most recently. */
export class Histories {
  /** Least recently opened first. */
  private readonly keepers = new Map<string, HistoryKeeper>();

  constructor(
    private readonly api: ApiClient,
    private readonly cache: Cache,
  ) {}

  async open(): Promise<void> {
    const newest = ({ messages }: SavedHistory): string => messages.at(-1)?.createdAt ?? '';
    const saved = await readAll<SavedHistory>(scoped(this.cache.store, cacheScope));
    saved.sort((a, b) => newest(a).localeCompare(newest(b)));
    for (const history of saved) this.keep(history.conversationId, history);
  }

  peek(conversationId: string): HistoryKeeper | undefined {
    return this.keepers.get(conversationId);
  }

  /** Every message held, for searching offline. */
  allMessages(): Message[] {
    return [...this.keepers.values()].flatMap(({ history }) => history.all());
  }

  /** Starts holding a conversation's history, and makes room for it. */
  keep(conversationId: string, saved?: SavedHistory): HistoryKeeper {
    const keeper =
      this.keepers.get(conversationId) ??
      new HistoryKeeper(conversationId, this.api, () => this.save(conversationId), saved);
    this.keepers.delete(conversationId);
    for (const [id, { viewers }] of this.keepers) {
      if (this.keepers.size >= maxConversations && viewers.size === 0) this.drop(id);
    }
    this.keepers.set(conversationId, keeper);
    return keeper;
  }

  /** Drops the histories of conversations that are gone, and catches up those that have moved. */
  async follow({ byId, loaded }: BookState): Promise<void> {
    if (!loaded) return;
    const behind: HistoryKeeper[] = [];
    for (const [id, keeper] of this.keepers) {
      const conversation = byId.get(id);
      if (!conversation) this.drop(id);
      else if (keeper.isBehind(conversation.rev)) behind.push(keeper);
    }
    await Promise.all(
      behind.map((keeper) =>
        keeper.catchUp().catch((error: unknown) => {
          if (!isRefusedAs(error, 'not_found')) throw error;
        }),
      ),
    );
  }

  clear(): void {
    for (const id of [...this.keepers.keys()]) this.drop(id);
  }

  private drop(conversationId: string): void {
    const keeper = this.keepers.get(conversationId);
    if (!keeper?.viewers.size) this.keepers.delete(conversationId);
    if (keeper?.history.sequencer.cursor !== undefined) keeper.reset();
  }

  private save(conversationId: string): void {
    this.cache.put(`${cacheScope}/${conversationId}`, () => this.keepers.get(conversationId)?.save());
  }
}
