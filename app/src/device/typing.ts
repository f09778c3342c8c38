import type { RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Props for an input that messages are written in. On a phone, Return breaks the line. */
export const messageInputProps: (send: () => void) => TextInputProps = () => ({});

/** Keeps an input as tall as its text. Phones do that by themselves. */
export const useFitToText: (input: RefObject<TextInput | null>, text: string) => void = () => {};
