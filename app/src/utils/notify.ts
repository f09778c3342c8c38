import Toast from 'react-native-toast-message';

/** Shows a short notice that goes away by itself. */
export function notify(text: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: text });
}
