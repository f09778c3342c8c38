import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

interface PageProps {
  children: ReactNode;
}

/** The ground of a screen: fills its place, in the page colour. */
export function Page({ children }: PageProps): ReactElement {
  return <View style={useStyles().page}>{children}</View>;
}

const useStyles = makeStyles(({ colors }) => ({ page: { flex: 1, backgroundColor: colors.page } }));
