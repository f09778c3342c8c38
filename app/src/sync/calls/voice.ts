import type { MediaPlan } from '@bpc/protocol';
import { holdAudioRoute } from '@/device/audioRoute';
import { openMicrophone, releaseStream } from '@/device/webrtc';
import { type SoundState, useCallStore } from '@/stores/callStore';
import type { Link } from '../link';
import { MediaLinks } from '../media/mediaLinks';
import { mediaProblem } from '../media/mediaProblem';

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
    const stream = await openMicrophone().catch((error: Error) => {
      if (!this.closed) useCallStore.setState({ microphoneProblem: mediaProblem(error) });
    });
    if (!stream) return false;
    if (this.closed) {
      releaseStream(stream);
      return false;
    }
    const links = new MediaLinks({
      stream,
      lanes: () => [{ kind: 'audio', track: stream.getAudioTracks()[0] }],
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
