import type { TextProps } from 'react-native';
import { openOutside } from './openOutside';

/** Props that make a piece of text lead to an address outside the app. With `instead`, a press runs that. */
export function outsideLink(url: string, instead?: () => void): TextProps {
  return insideLink(instead ?? (() => openOutside(url)));
}

/** Props that make a piece of text open something in the app. */
export function insideLink(open: () => void): TextProps {
  return { role: 'link', onPress: open };
}
