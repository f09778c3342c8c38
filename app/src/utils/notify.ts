import type { AlertNote } from '@bpc/protocol';
import Toast from 'react-native-toast-message';

let offered: AlertNote | undefined;

/** Shows a short notice that goes away by itself. */
export function notify(text: string, type: 'info' | 'error' = 'info'): void {
  offered = undefined;
  Toast.show({ type, text1: text });
}

interface Words {
  title: string;
  detail?: string;
}

/** Shows a notice that does something when tapped. */
export function offer(words: Words, accept: () => void): void {
  const onPress = (): void => {
    Toast.hide();
    accept();
  };
  Toast.show({ type: 'alert', text1: words.title, text2: words.detail, onPress });
  offered = undefined;
}

/** Shows an alert as a notice that opens its message when tapped. */
export function offerToOpen(note: AlertNote, words: Words, open: () => void): void {
  offer(words, open);
  offered = note;
}

/** Takes the alert on show away, if it is over. */
export function withdrawOffer(isOver: (note: AlertNote) => boolean): void {
  if (offered && isOver(offered)) withdrawNotices();
}

export function withdrawNotices(): void {
  offered = undefined;
  Toast.hide();
}
