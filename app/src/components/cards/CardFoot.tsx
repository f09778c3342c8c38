import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';

interface CardFootProps {
  /** How the card's subject stands. */
  state: ReactNode;
  /** Its buttons. */
  children: ReactNode;
}

/** A card's last line, which wraps where its buttons do not fit. */
export function CardFoot({ state, children }: CardFootProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.foot}>
      <View style={styles.state}>{state}</View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, marginLeft: 'auto' },
  state: { flexGrow: 1, flexShrink: 1 },
}));
