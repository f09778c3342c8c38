import { useEffect, useEffectEvent } from 'react';
import { watchStrokes } from '@/device/keys';

/** Lets a keyboard press the keypad of a screen or of a call, unless the focus is in a field. */
export function useTypedKeys(place: 'screen' | 'call' | undefined, onKey: (key: string) => void): void {
  const press = useEffectEvent(onKey);
  useEffect(() => {
    if (!place) return undefined;
    return watchStrokes(({ key, command, alt, typing, covered }) => {
      const isOurs = /^[\d*#]$/.test(key) && !command && !alt && !typing && covered === (place === 'call');
      if (isOurs) press(key);
      return isOurs;
    });
  }, [place]);
}
