import { type CallRecord, limits, routes } from '@bpc/protocol';
import { t } from 'i18next';
import type { ApiClient } from '@/api/client';
import { type SoundState, useCallStore, type VoicemailDraft } from '@/stores/callStore';
import { notify } from '@/utils/notify';
import type { Link } from '../link';
import { insist } from './insist';
import { Voice } from './voice';

function change(changes: Partial<VoicemailDraft>): void {
  useCallStore.setState(({ voicemail }) => ({ voicemail: voicemail && { ...voicemail, ...changes } }));
}

/** Leaving a voicemail for a colleague who did not answer. */
export class VoicemailLeaving {
  private voice?: Voice;
  private starting?: Promise<unknown>;
  private limit?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly api: ApiClient,
    private readonly link: Link,
  ) {}

  offer(record: CallRecord): void {
    useCallStore.setState({ voicemail: { record, phase: 'offered' } });
  }

  async start(): Promise<void> {
    const id = useCallStore.getState().voicemail?.record.id;
    if (!id || this.voice) return;
    const voice = new Voice(this.link, id, (state) => this.showSound(state));
    this.voice = voice;
    change({ phase: 'connecting' });
    try {
      if (!(await voice.open())) return this.backToOffer(voice);
      const starting = this.api.call(routes.startVoicemail, { params: { id } });
      this.starting = starting;
      voice.follow(await starting);
      // At its longest, the server delivers it by itself.
      if (!voice.closed) this.limit = setTimeout(() => this.sent(), limits.voicemailSeconds * 1000);
    } catch (error) {
      this.backToOffer(voice);
      throw error;
    }
  }

  /** If it fails, the voicemail stays, to be sent again. */
  async send(): Promise<void> {
    const { voice } = this;
    const id = useCallStore.getState().voicemail?.record.id;
    if (!id || !voice) return;
    change({ phase: 'sending' });
    voice.mute(true);
    try {
      await this.api.call(routes.finishVoicemail, { params: { id }, body: { send: true } });
      if (!voice.closed) this.sent();
    } catch (error) {
      if (voice.closed) return;
      voice.mute(false);
      change({ phase: 'recording' });
      throw error;
    }
  }

  /** Closes at once, and tells the server behind the scenes. */
  leave(send: boolean): void {
    const id = useCallStore.getState().voicemail?.record.id;
    const { starting, api } = this;
    this.close();
    if (!id || !starting) return;
    const until = Date.now() + limits.voicemailSeconds * 1000;
    const finish = (): Promise<void> =>
      insist(
        () => api.call(routes.finishVoicemail, { params: { id }, body: { send } }),
        () => Date.now() < until,
      );
    void starting.then(finish, finish);
  }

  private showSound(state: SoundState): void {
    const { phase, startedAt = Date.now() } = useCallStore.getState().voicemail ?? {};
    if (phase !== 'sending') change(state === 'connected' ? { phase: 'recording', startedAt } : { phase: state });
  }

  private backToOffer(voice: Voice): void {
    if (voice.closed) return;
    this.release();
    change({ phase: 'offered' });
  }

  private sent(): void {
    const wasHeard = useCallStore.getState().voicemail?.startedAt !== undefined;
    this.close();
    if (wasHeard) notify(t('liveCall:voicemail.sent'));
  }

  private close(): void {
    this.release();
    useCallStore.setState({ voicemail: undefined });
  }

  private release(): void {
    clearTimeout(this.limit);
    this.voice?.close();
    this.voice = this.starting = undefined;
  }
}
