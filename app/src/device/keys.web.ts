import type { KeyboardEvent as ReactKeyboardEvent, SyntheticEvent } from 'react';
import type { Stroke } from './keys';
import { isCovered, isField } from './pageState';

const isMac = /Mac|iPhone|iPad/.test(navigator.userAgent);

export const modifierNames = isMac ? { command: '⌘', alt: '⌥' } : { command: 'Ctrl', alt: 'Alt' };

/** In the capture phase, because react-native-web's inputs stop their keys from bubbling. */
function watch(type: 'keydown' | 'keyup', listener: (event: KeyboardEvent) => void, capture = true): () => void {
  addEventListener(type, listener, capture);
  return () => removeEventListener(type, listener, capture);
}

export function watchStrokes(take: (stroke: Stroke) => boolean): () => void {
  return watch('keydown', (event) => {
    // Autofill sends key events that have no key.
    if (event.isComposing || !event.key) return;
    const taken = take({
      key: event.key,
      command: isMac ? event.metaKey : event.ctrlKey,
      alt: event.altKey,
      shift: event.shiftKey,
      typing: isField(event.target),
      covered: isCovered(),
    });
    if (!taken) return;
    event.preventDefault();
    event.stopPropagation();
  });
}

/** It acts on release, as sheets do, so that one press never closes two things. */
export function watchEscape(escape: () => void): () => void {
  let press: KeyboardEvent | undefined;
  const stopPresses = watch('keydown', (event) => {
    if (event.key === 'Escape' && !event.repeat) press = event.isComposing || isCovered() ? undefined : event;
  });
  const release = ({ key }: KeyboardEvent): void => {
    if (key !== 'Escape') return;
    if (press && !press.defaultPrevented) escape();
    press = undefined;
  };
  const stopReleases = watch('keyup', release, false);
  return () => {
    stopPresses();
    stopReleases();
  };
}

export function menuTriggerProps(open: () => void): object {
  const openInstead = (event: SyntheticEvent): void => {
    event.preventDefault();
    open();
  };
  return {
    onContextMenu: openInstead,
    onKeyDown(event: ReactKeyboardEvent) {
      if (event.key === '.' || (event.key === 'F10' && event.shiftKey)) openInstead(event);
    },
  };
}
