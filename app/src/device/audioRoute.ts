import InCallManager from 'react-native-incall-manager';

/** Takes the earpiece or headset and the proximity sensor for a conversation. Returns a way to give them back. */
export function holdAudioRoute(): () => void {
  InCallManager.start({ media: 'audio' });
  return () => InCallManager.stop();
}

export const hasSpeakerChoice = (): Promise<boolean> => Promise.resolve(true);

export function routeToSpeaker(on: boolean): Promise<void> {
  // Anything but a boolean gives the choice back to the system, where `false` would pass over a headset.
  InCallManager.setForceSpeakerphoneOn((on || null) as boolean);
  return Promise.resolve();
}
