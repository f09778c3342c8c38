import InCallManager from 'react-native-incall-manager';

/** Takes the earpiece and the proximity sensor, or for video the loudspeaker. Returns a way to give them back. */
export function holdAudioRoute(media: 'audio' | 'video' = 'audio'): () => void {
  InCallManager.start({ media });
  return () => InCallManager.stop();
}

export const hasSpeakerChoice = (): Promise<boolean> => Promise.resolve(true);

export function routeToSpeaker(on: boolean): Promise<void> {
  // Anything but a boolean gives the choice back to the system, where `false` would pass over a headset.
  InCallManager.setForceSpeakerphoneOn((on || null) as boolean);
  return Promise.resolve();
}
