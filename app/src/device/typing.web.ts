import { type KeyboardEvent, type RefObject, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';

/** Safari ends a composition before the Enter that picks its candidate, and marks that key only by this code. */
const composingKeyCode = 229;

/** With a keyboard, the input starts focused and Enter sends. On a touch screen, Enter breaks the line. */
export function messageInputProps(send: () => void): object {
  if (matchMedia('(pointer: coarse)').matches) return { rows: 1 };
  return {
    rows: 1,
    autoFocus: true,
    onKeyPress(event: KeyboardEvent) {
      const { key, shiftKey, isComposing, keyCode } = event.nativeEvent;
      if (key !== 'Enter' || shiftKey || isComposing || keyCode === composingKeyCode) return;
      event.preventDefault();
      send();
    },
  };
}

function fit(field: HTMLElement | null): void {
  const frame = field?.parentElement;
  if (!field || !frame?.offsetHeight) return;
  // The frame holds its height meanwhile, or the list above would grow for a moment and lose its place.
  frame.style.height = `${frame.offsetHeight}px`;
  field.style.height = '0';
  field.style.height = `${field.scrollHeight}px`;
  frame.style.height = '';
}

export function useFitToText(input: RefObject<HTMLElement | null>, text: string): void {
  const { width } = useWindowDimensions();
  useLayoutEffect(() => fit(input.current), [input, text, width]);
}
