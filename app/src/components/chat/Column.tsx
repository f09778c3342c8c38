import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/theme';

/** The centred column that messages and the composer share. */
export function Column({ style, ...rest }: ViewProps): ReactElement {
  return <View {...rest} style={[useStyles().column, style]} />;
}

const useStyles = makeStyles(({ size, space }) => ({
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center', paddingHorizontal: space.lg },
}));
