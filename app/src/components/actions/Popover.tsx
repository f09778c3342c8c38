import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles, useTheme } from '@/theme';
import type { Anchor } from '@/utils/rowInput';
import { Overlay } from '../common/Overlay';
import { Sheet } from '../common/Sheet';

interface PopoverProps {
  title: string;
  anchor?: Anchor;
  /** For content that brings its own list. */
  tall?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A panel beside the point that opened it, kept inside the window. On a phone, or with no such point, it is a sheet. */
export function Popover({ title, anchor, tall, onClose, children }: PopoverProps): ReactElement {
  const { size, space } = useTheme();
  const styles = useStyles();
  const window = useWindowDimensions();
  const { wide } = useLayout();
  const [height, setHeight] = useState(0);
  if (!anchor || !wide) {
    return (
      <Sheet visible title={title} tall={tall} onClose={onClose}>
        {children}
      </Sheet>
    );
  }
  const width = tall ? size.dialog : size.menu;
  const within = (wanted: number, room: number): number => Math.max(space.sm, Math.min(wanted, room - space.sm));
  const place = {
    width,
    maxHeight: window.height - space.lg,
    left: within(anchor.x, window.width - width),
    top: within(anchor.y, window.height - height),
  };
  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.panel, place, tall && styles.tall, height === 0 && styles.unplaced]}
      >
        {tall ? children : <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>}
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius, line }) => ({
  panel: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: line.thin,
    borderColor: colors.border,
    backgroundColor: colors.page,
    boxShadow: `0 ${space.xs}px ${space.xl}px ${colors.shadow}`,
  },
  tall: { height: size.dialog, paddingTop: space.md },
  unplaced: { opacity: 0 },
  content: { paddingVertical: space.xs, paddingHorizontal: space.md },
}));
