// Browsers make room for the keyboard themselves: see `interactive-widget` in public/index.html.
export { Fragment as KeyboardRoot } from 'react';
export { ScrollView as KeyboardScroll, View as AboveKeyboard } from 'react-native';
