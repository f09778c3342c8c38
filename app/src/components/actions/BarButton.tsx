import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import type { View } from 'react-native';
import { makeStyles } from '@/theme';
import type { Anchor } from '@/utils/rowInput';
import { Touchable } from '../common/Touchable';
import { Tooltip } from './Tooltip';

interface BarButtonProps {
  label: string;
  onPress: (anchor: Anchor) => void;
  children: ReactNode;
}

/** A button of the hover bar, which names itself under the mouse. */
export function BarButton({ label, onPress, children }: BarButtonProps): ReactElement {
  const styles = useStyles();
  const button = useRef<View>(null);
  const [hovered, setHovered] = useState(false);
  return (
    <Touchable
      ref={button}
      aria-label={label}
      tabIndex={-1}
      onHoverIn={() => setHovered(true)}
      onHoverOut={() => setHovered(false)}
      onPress={() => button.current?.measureInWindow((x, y, _, height) => onPress({ x, y: y + height }))}
      style={styles.button}
    >
      {children}
      {hovered && <Tooltip text={label} side="right" />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ size, radius }) => ({
  button: {
    width: size.compact,
    height: size.compact,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
}));
