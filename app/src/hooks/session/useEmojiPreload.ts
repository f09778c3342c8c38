import { useEffect } from 'react';
import { loadEmoji } from '@/utils/emoji';
import { useOffline } from './useOffline';

const afterStartMs = 2000;

/** Fetches the emoji once the first screen is up, so that the pickers have them when the connection goes. */
export function useEmojiPreload(): void {
  const offline = useOffline();
  useEffect(() => {
    if (offline) return;
    // Should this fail, the picker tries again and says so.
    const timer = setTimeout(() => void loadEmoji().catch(() => {}), afterStartMs);
    return () => clearTimeout(timer);
  }, [offline]);
}
