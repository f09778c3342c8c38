import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

/** Marks something new. The control that holds it says so in its own name. */
export function Dot(): ReactElement {
  return <View style={useStyles().dot} />;
}

const useStyles = makeStyles(({ colors, space, radius }) => ({
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round, backgroundColor: colors.accent },
}));
