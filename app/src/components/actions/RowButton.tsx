import type { ComponentProps, ReactElement } from 'react';
import { byTouch } from '@/device/pointer';
import { useRowTabIndex } from '@/hooks/actions/rowFocus';
import { makeStyles } from '@/theme';
import { Touchable } from '../common/Touchable';

/** A line inside a message that leads somewhere: as tall as a finger needs, and shorter for a mouse. */
export function RowButton({ style, ...rest }: ComponentProps<typeof Touchable>): ReactElement {
  const styles = useStyles();
  return <Touchable tabIndex={useRowTabIndex()} {...rest} style={[styles.button, style]} />;
}

const useStyles = makeStyles(({ size, space, radius }) => ({
  button: {
    minHeight: byTouch ? size.touch : size.compact,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
  },
}));
