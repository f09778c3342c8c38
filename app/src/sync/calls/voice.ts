import type { MediaPlan } from '@bpc/protocol';
import { holdAudioRoute } from '@/device/audioRoute';
import { openMicrophone, releaseStream } from '@/device/webrtc';
import { type SoundState, useCallStore } from '@/stores/callStore';
import type { Link } from '../link';
import { MediaLinks } from '../media/mediaLinks';

/** The names that browsers and phones give to a refusal. */
const refusals = ['NotAllowedError', 'SecurityError'];

/** The microphone and the links of one call or voicemail. Once closed, it holds nothing, however late that comes. */
export class Voice {
  closed = false;
  private stream?: MediaStream;
  private links?: MediaLinks;
  private muted = false;
  private readonly undo: (() => void)[] = [];

  constructor(
    private readonly link: Link,
    private readonly callId: string,
    private readonly onSound: (state: SoundState) => void,
  ) {}

  /** False when it was closed meanwhile, or when there is no microphone, which it then shows. */
  async open(): Promise<boolean> {
    const stream = await openMicrophone().catch(({ name }: Error) => {
      if (!this.closed)
        useCallStore.setState({ microphoneProblem: refusals.includes(name) ? 'denied' : 'unavailable' });
    });
    if (!stream) return false;
    if (this.closed) {
      releaseStream(stream);
      return false;
    }
    const links = new MediaLinks({
      stream,
      signal: (signal) => this.link.tell('call:signal', { ...signal, id: this.callId }),
      onChange: () => this.onSound(links.state),
    });
    this.stream = stream;
    this.links = links;
    this.mute(this.muted);
    this.undo.push(
      this.link.on('call:signal', (signal) => signal.id === this.callId && links.receive(signal)),
      () => links.close(),
      () => releaseStream(stream),
      holdAudioRoute(),
    );
    return true;
  }

  follow(plan: MediaPlan): void {
    if (!this.closed) this.links?.follow(plan);
  }

  mute(on: boolean): void {
    this.muted = on;
    for (const track of this.stream?.getAudioTracks() ?? []) track.enabled = !on;
  }

  close(): void {
    this.closed = true;
    for (const undo of this.undo.splice(0)) undo();
  }
}
