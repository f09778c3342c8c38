import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { TopLayer } from '@/device/TopLayer';
import { useLayout } from '@/hooks/shell/useLayout';
import { makeStyles } from '@/theme';
import { Veil } from '../lock/Veil';

interface CallCoverProps {
  label: string;
  onLeave: () => void;
  children: ReactNode;
}

/** A call's ground: the whole of a phone's screen, or a card over a wide one. */
export function CallCover({ label, onLeave, children }: CallCoverProps): ReactElement {
  const styles = useStyles();
  const { wide } = useLayout();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <TopLayer label={label} onLeave={onLeave}>
      <AboveKeyboard style={[styles.ground, wide && styles.scrim, { paddingTop: top, paddingBottom: bottom }]}>
        {/* It takes the focus, so that a space typed as a call arrives presses no button. */}
        <View tabIndex={-1} onAccessibilityEscape={onLeave} style={[styles.page, wide && styles.card]}>
          <Veil>{children}</Veil>
        </View>
      </AboveKeyboard>
    </TopLayer>
  );
}

const useStyles = makeStyles(({ colors, size, space, radius }) => ({
  ground: { flex: 1, backgroundColor: colors.page },
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  page: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  card: {
    width: size.dialog,
    maxHeight: size.callDialog,
    marginVertical: space.lg,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
}));
