import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { hasKeys } from '@/device/typing';
import { changeMode } from '@/stores/composerStore';
import { type Place, placeKey } from '@/sync/drafts';
import { useComposerMode } from './useComposerMode';

/** Puts the focus in the composer on arriving with a keyboard, and whenever an edit or a quote calls for it. */
export function useComposerFocus(place: Place, focusAtEnd: () => void): void {
  const key = placeKey(place);
  const { summoned } = useComposerMode(place);
  const inView = useIsFocused();
  const focus = useEffectEvent(focusAtEnd);
  useEffect(() => {
    if (inView && hasKeys()) focus();
  }, [inView, key]);
  useEffect(() => {
    if (!summoned) return;
    focus();
    // A menu that is closing hands the focus back to where it came from.
    const frame = requestAnimationFrame(() => {
      focus();
      changeMode(key, { summoned: false });
    });
    return () => cancelAnimationFrame(frame);
  }, [summoned, key]);
}
