import { type KeyboardEvent, type MouseEvent, type RefObject, type UIEvent, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import type { KeyHandler } from './typing';

/** Safari ends a composition before the Enter that picks its candidate, and marks that key only by this code. */
const composingKeyCode = 229;

export const hasKeys = (): boolean => !matchMedia('(pointer: coarse)').matches;

export const inputTakesStyledText = false;

function nameOf({ key, code, ctrlKey, metaKey, altKey, shiftKey }: KeyboardEvent): string {
  // On a Mac, Ctrl with a letter moves the caret.
  const isApple = /Mac|iP/.test(navigator.platform);
  const [mod, other] = isApple ? [metaKey, ctrlKey] : [ctrlKey, metaKey];
  // Digits with Shift, and letters of other alphabets, go by their place on the keyboard.
  const name = /^[a-z]$/i.test(key) ? key.toUpperCase() : (/^(?:Key|Digit)(.)$/.exec(code)?.[1] ?? key);
  return [mod && 'Mod', (altKey || other) && 'Alt', shiftKey && 'Shift', name].filter(Boolean).join('+');
}

export function messageInputProps(onKeys: KeyHandler): object {
  return {
    rows: 1,
    onKeyPress(event: KeyboardEvent<HTMLTextAreaElement>) {
      const { isComposing, keyCode } = event.nativeEvent;
      if (isComposing || keyCode === composingKeyCode) return;
      const { selectionStart: start, selectionEnd: end } = event.currentTarget;
      if (onKeys(nameOf(event), { start, end })) event.preventDefault();
    },
    // The tints lie just before the input, and move with its text.
    onScroll({ currentTarget: field }: UIEvent) {
      field.previousElementSibling?.scrollTo({ top: field.scrollTop });
    },
  };
}

export const keepsFocus = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

export const listboxProps = { role: 'listbox' };

export function select(input: HTMLTextAreaElement | null, { start, end }: Parameters<KeyHandler>[1]): void {
  input?.setSelectionRange(start, end);
}

function fit(field: HTMLElement | null): void {
  const frame = field?.parentElement;
  if (!field || !frame?.offsetHeight) return;
  // The frame holds its height meanwhile, or the list above would grow for a moment and lose its place.
  frame.style.height = `${frame.offsetHeight}px`;
  // A scroll bar would wrap the text differently from the tints behind it.
  field.style.scrollbarWidth = 'none';
  field.style.height = '0';
  field.style.height = `${field.scrollHeight}px`;
  frame.style.height = '';
  field.previousElementSibling?.scrollTo({ top: field.scrollTop });
}

export function useFitToText(input: RefObject<HTMLElement | null>, text: string): void {
  const { width } = useWindowDimensions();
  useLayoutEffect(() => fit(input.current), [input, text, width]);
}
