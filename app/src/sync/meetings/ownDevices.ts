import type { MediaSwitches } from '@bpc/protocol';
import { openCamera, openMicrophone, openScreen, releaseStream } from '@/device/webrtc';
import type { Tracks } from './roomMedia';

export type Device = keyof MediaSwitches;

/** Small enough to encode once for each of seven peers. */
const cameraShape = { facingMode: 'user', width: 640, height: 360, frameRate: 24 };
const openers = { mic: openMicrophone, camera: () => openCamera(cameraShape), screen: openScreen };

/** My microphone, camera and screen. One that is released while it opens is let go of as it arrives. */
export class OwnDevices {
  private readonly streams = new Map<Device, MediaStream>();
  private readonly opening = new Map<Device, symbol>();

  constructor(private readonly onChange: (device: Device) => void) {}

  get tracks(): Tracks {
    return Object.fromEntries([...this.streams].map(([device, stream]) => [device, stream.getTracks()[0]]));
  }

  /** Gives nothing if it is open or opening already, or was released meanwhile. */
  async open(device: Device): Promise<MediaStream | undefined> {
    if (this.streams.has(device) || this.opening.has(device)) return undefined;
    const turn = Symbol();
    this.opening.set(device, turn);
    const isWanted = (): boolean => this.opening.get(device) === turn && this.opening.delete(device);
    const stream = await openers[device]?.().catch((error: unknown) => {
      if (isWanted()) throw error;
    });
    if (!stream) return undefined;
    if (!isWanted()) return void releaseStream(stream);
    // Unplugged, or stopped with the system's own button.
    stream.getTracks()[0]?.addEventListener('ended', () => this.streams.get(device) === stream && this.release(device));
    this.streams.set(device, stream);
    this.onChange(device);
    return stream;
  }

  release(device: Device): void {
    const stream = this.streams.get(device);
    this.opening.delete(device);
    if (!stream) return;
    this.streams.delete(device);
    releaseStream(stream);
    this.onChange(device);
  }

  close(): void {
    this.opening.clear();
    for (const stream of this.streams.values()) releaseStream(stream);
    this.streams.clear();
  }
}
