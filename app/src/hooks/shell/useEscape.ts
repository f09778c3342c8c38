import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { watchEscape } from '@/device/keys';

const layers: (() => void)[] = [];
let stopWatching: (() => void) | undefined;

/**
 * Lets Esc close something, for as long as `close` is given and its screen is in front. What opened last closes
 * first. An open sheet comes before them all, and so does a field that calls `preventDefault` on the key.
 */
export function useEscape(close: (() => void) | undefined): void {
  const active = useIsFocused() && close !== undefined;
  const closeLatest = useEffectEvent(() => close?.());
  useEffect(() => {
    if (!active) return;
    const layer = (): void => closeLatest();
    if (layers.push(layer) === 1) stopWatching = watchEscape(() => layers.at(-1)?.());
    return () => {
      layers.splice(layers.indexOf(layer), 1);
      if (layers.length === 0) stopWatching?.();
    };
  }, [active]);
}
