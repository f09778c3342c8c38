import { newClientId, noteField, routes } from '@bpc/protocol';
import type { ApiClient } from '@/api/client';
import { isPassing, isRefusedAs } from '@/api/failure';
import { Chore } from '@/utils/chore';
import type { UnsentRecords } from '../unsentRecords';

/** Typing on a call's note that the server does not have yet. */
interface UnsavedNote {
  callId: string;
  text: string;
  base: string;
  editId: string;
}

const pushDelayMs = 600;
const retryDelayMs = 5000;

/** Call notes as they are typed. Each stays on the device, through restarts, until the server has it. */
export class CallNotes {
  /** Runs before the typing is let go, so that whatever shows the note can take over from it. */
  onSaved?: (callId: string, text: string) => Promise<void>;
  private readonly pushing = new Chore(() => this.pushAll());
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;

  constructor(
    readonly records: UnsentRecords<UnsavedNote>,
    private readonly api: ApiClient,
  ) {}

  /** `base` is the saved note that was on screen. */
  type(callId: string, text: string, base: string): Promise<void> {
    this.flushAfter(pushDelayMs);
    const edit = this.records.get(callId) ?? { callId, base, editId: newClientId() };
    return this.records.writeBehind(callId, { ...edit, text });
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    // Only the device's own storage can fail here, and the note then stays waiting.
    return this.pushing.run().catch(() => {});
  }

  close(): void {
    this.closed = true;
    clearTimeout(this.timer);
    this.records.close();
  }

  private flushAfter(delayMs: number): void {
    clearTimeout(this.timer);
    if (!this.closed) this.timer = setTimeout(() => void this.flush(), delayMs);
  }

  private async pushAll(): Promise<void> {
    for (const { callId, ...edit } of this.records.values()) {
      // Its field says what is wrong with it.
      if (!noteField.safeParse(edit.text).success) continue;
      try {
        const { text } = await this.api.call(routes.saveCallNote, { params: { id: callId }, body: edit });
        await this.onSaved?.(callId, text);
      } catch (error) {
        if (isPassing(error)) return this.flushAfter(retryDelayMs);
        if (!isRefusedAs(error, 'not_found')) continue;
      }
      if (this.records.get(callId)?.text === edit.text) await this.records.writeBehind(callId, undefined);
    }
  }
}
