import { limits } from '@bpc/protocol';
import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';

/** `waiting` is a second call during one, and `ringback` is what a caller hears. */
export type Ring = 'incoming' | 'waiting' | 'ringback';

const buzzes = [0, 600, 1400, 600, 1400, 600];
const keyBuzzMs = 10;

/** Returns a way to stop. */
export function startRing(ring: Ring): () => void {
  if (ring === 'waiting') {
    Vibration.vibrate(buzzes);
    return () => Vibration.cancel();
  }
  if (ring === 'ringback') {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  }
  InCallManager.startRingtone('_DEFAULT_', buzzes, 'default', limits.ringSeconds);
  return () => InCallManager.stopRingtone();
}

/** Confirms a key of the keypad. A phone does so by touch. */
export const soundKey: (key: string) => void = () => Vibration.vibrate(keyBuzzMs);
