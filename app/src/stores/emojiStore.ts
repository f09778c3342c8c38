import { storage } from '@/device/storage';
import { workStore } from './workStore';

interface EmojiChoices {
  /** Newest first. */
  recent: string[];
  /** From 1 (light) to 5 (dark), or 0 for yellow. */
  skinTone: number;
}

const key = 'emoji';
const maxRecent = 16;

/** Kept on the device. */
export const useEmojiChoices = workStore<EmojiChoices>(() => ({ recent: [], skinTone: 0 }));

function change(choices: Partial<EmojiChoices>): void {
  useEmojiChoices.setState(choices);
  // Should storage fail, the choice still holds for now.
  storage.set(key, useEmojiChoices.getState()).catch(() => {});
}

export const setSkinTone = (skinTone: number): void => change({ skinTone });

export function rememberEmoji(emoji: string): void {
  change({ recent: [...new Set([emoji, ...useEmojiChoices.getState().recent])].slice(0, maxRecent) });
}

export function restoreEmojiChoices(): void {
  storage.get<EmojiChoices>(key).then(
    (saved) => saved && useEmojiChoices.setState(saved),
    () => {},
  );
}
