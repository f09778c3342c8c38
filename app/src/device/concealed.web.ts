import type { ViewProps, ViewStyle } from 'react-native';

export const concealed: ViewProps = { style: { flex: 1, visibility: 'hidden' } as ViewStyle };
