import type { KeyboardEvent } from 'react';

/** react-native-web presses only buttons on the space bar, but radios, switches and tabs should follow it too. */
export function pressOnSpace(press: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      press();
    },
  };
}
