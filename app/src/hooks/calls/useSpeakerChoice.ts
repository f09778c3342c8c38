import { useEffect, useState } from 'react';
import { hasSpeakerChoice } from '@/device/audioRoute';

/** Whether sound can go anywhere else. A browser lists its outputs only once the microphone is open. */
export function useSpeakerChoice(isMicrophoneOpen: boolean): boolean {
  const [hasChoice, setHasChoice] = useState(false);
  useEffect(() => {
    if (isMicrophoneOpen) hasSpeakerChoice().then(setHasChoice, () => {});
  }, [isMicrophoneOpen]);
  return hasChoice;
}
