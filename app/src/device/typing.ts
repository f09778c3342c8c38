import type { RefObject } from 'react';
import type { TextInput, TextInputProps, ViewProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

/** Takes a key such as `Enter` or `Mod+Shift+X`, where Mod is Cmd or Ctrl, and says whether it was used. */
export type KeyHandler = (keys: string, selection: Selection) => boolean;

/** Whether there are real keys, so that taking the focus covers nothing and Enter can send. */
export const hasKeys = (): boolean => false;

/** A phone's input can colour parts of its text. A browser's cannot, so they are tinted from behind. */
export const inputTakesStyledText: boolean = true;

/** Props for an input that messages are written in. Phones report no keys that could be kept from the text. */
export const messageInputProps: (onKeys: KeyHandler) => TextInputProps = () => ({});

/** Props for an area whose controls must leave the focus in the input. A tap on a phone never moves it. */
export const keepsFocus: ViewProps = {};

export const listboxProps: ViewProps = { role: 'list' };

export function select(input: TextInput | null, { start, end }: Selection): void {
  input?.setSelection(start, end);
}

/** Keeps an input as tall as its text. Phones do that by themselves. */
export const useFitToText: (input: RefObject<TextInput | null>, text: string) => void = () => {};
