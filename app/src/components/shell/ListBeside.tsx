import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles } from '@/theme';

interface ListBesideProps {
  list: ReactNode;
  children: ReactNode;
}

/** A tab's open screen, with the tab's list beside it when wide. */
export function ListBeside({ list, children }: ListBesideProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panes}>
      {useLayout().wide && <View style={styles.list}>{list}</View>}
      <View style={styles.open}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, line }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: size.sideList, backgroundColor: colors.bar, borderRightWidth: line.thin, borderColor: colors.border },
  open: { flex: 1 },
}));
