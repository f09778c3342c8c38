import type { ViewProps } from 'react-native';

/** Takes a view out of sight and reach while it keeps its layout, and so its scroll position. */
export const concealed: ViewProps = { 'aria-hidden': true, style: { flex: 1, opacity: 0, pointerEvents: 'none' } };
