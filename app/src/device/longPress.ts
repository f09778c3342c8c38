import type { GestureResponderEvent, PressableProps } from 'react-native';
import { byTouch } from './pointer';

let held = false;

/** Props that make a `Pressable` answer a finger's long press. A mouse that is held down is selecting text. */
export function onHold(action: () => void): Pick<PressableProps, 'onLongPress' | 'onTouchEnd' | 'delayLongPress'> {
  if (!byTouch) return {};
  return {
    delayLongPress: 350,
    onLongPress() {
      held = true;
      action();
    },
    onTouchEnd(event: GestureResponderEvent) {
      // A browser would take the lifted finger for a tap on whatever has opened under it.
      if (held && event.cancelable) event.preventDefault();
      held = false;
    },
  };
}
