import type { IceServer } from '@bpc/protocol';
import { routeToOutput } from './audioRoute.web';

export const mayAskForMedia = isSecureContext;

export const openMediaSettings = undefined;

export function createConnection(iceServers: IceServer[]): RTCPeerConnection {
  return new RTCPeerConnection({ iceServers });
}

export function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ audio: true });
}

export function openCamera(video: MediaTrackConstraints): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({ video });
}

// The browsers of phones have no such function.
export const openScreen =
  isSecureContext && 'getDisplayMedia' in navigator.mediaDevices
    ? (): Promise<MediaStream> =>
        navigator.mediaDevices.getDisplayMedia({ video: { width: { max: 1920 }, frameRate: { max: 15 } } })
    : undefined;

export function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export function playSound(track: MediaStreamTrack): () => void {
  const player: HTMLAudioElement = Object.assign(new Audio(), { autoplay: true, srcObject: new MediaStream([track]) });
  const stopRouting = routeToOutput(player);
  return () => {
    stopRouting();
    player.srcObject = null;
  };
}
