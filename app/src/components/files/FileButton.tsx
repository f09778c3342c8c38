import { type ComponentProps, type ReactElement, use } from 'react';
import { onHold } from '@/device/longPress';
import { RowMenuContext, useRowTabIndex } from '@/hooks/actions/rowFocus';
import { makeStyles } from '@/theme';
import { Touchable } from '../common/Touchable';

/** A file as a control. Holding it opens its message's menu, since a message may be nothing but files. */
export function FileButton({ style, ...rest }: ComponentProps<typeof Touchable>): ReactElement {
  const styles = useStyles();
  const openMenu = use(RowMenuContext);
  return (
    <Touchable
      feedback="fade"
      tabIndex={useRowTabIndex()}
      {...(openMenu && onHold(openMenu))}
      {...rest}
      style={[styles.button, style]}
    />
  );
}

const useStyles = makeStyles(({ radius }) => ({ button: { maxWidth: '100%', borderRadius: radius.md } }));
