import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

interface ControlRowProps {
  children: ReactNode;
}

/** Round controls side by side, in equal shares. */
export function ControlRow({ children }: ControlRowProps): ReactElement {
  return <View style={useStyles().row}>{children}</View>;
}

const useStyles = makeStyles(({ space }) => ({ row: { flexDirection: 'row', gap: space.xs } }));
