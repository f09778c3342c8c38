import type { IceServer } from '@bpc/protocol';
import { Linking, Platform } from 'react-native';
import * as native from 'react-native-webrtc';

// The library follows the browser's interfaces, but declares types of its own.

/** False on a page that a browser refuses the microphone without asking. */
export const mayAskForMedia: boolean = true;

/** Missing where an app cannot open them. */
export const openMediaSettings: (() => void) | undefined = () => void Linking.openSettings();

export function createConnection(iceServers: IceServer[]): RTCPeerConnection {
  return new native.RTCPeerConnection({ iceServers }) as unknown as RTCPeerConnection;
}

export async function openMicrophone(): Promise<MediaStream> {
  return (await native.mediaDevices.getUserMedia({ audio: true })) as unknown as MediaStream;
}

export async function openCamera(video: MediaTrackConstraints): Promise<MediaStream> {
  return (await native.mediaDevices.getUserMedia({ video: video as never })) as unknown as MediaStream;
}

/** Missing where a screen cannot be shared. iOS would need an app extension. */
export const openScreen: (() => Promise<MediaStream>) | undefined =
  Platform.OS === 'android'
    ? async () => (await native.mediaDevices.getDisplayMedia({})) as unknown as MediaStream
    : undefined;

export function releaseStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
  (stream as unknown as native.MediaStream).release();
}

/** Plays a received sound track, and returns a way to stop. A phone plays each by itself. */
export const playSound: (track: MediaStreamTrack) => () => void = () => () => {};
