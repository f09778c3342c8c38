import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { largeText, makeStyles } from '@/theme';

interface ControlGridProps {
  children: ReactNode;
}

/** A call's round controls in columns: four, or two when large text needs the room. */
export function ControlGrid({ children }: ControlGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {Children.map(children, (control) => control && <View style={styles.cell}>{control}</View>)}
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  grid: { marginTop: 'auto', flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.lg },
  cell: { flexDirection: 'row', width: largeText ? '50%' : '25%' },
}));
