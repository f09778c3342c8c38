import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '@/device/keyboard';
import { TopLayer } from '@/device/TopLayer';
import { makeStyles } from '@/theme';

interface RoomCoverProps {
  /** What Back and Esc do, which is never to leave the meeting. */
  onBack: () => void;
  children: ReactNode;
}

/** A meeting's ground: the whole window. */
export function RoomCover({ onBack, children }: RoomCoverProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <TopLayer label={t('meeting')} onLeave={onBack}>
      <AboveKeyboard
        style={[styles.page, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
      >
        <View tabIndex={-1} onAccessibilityEscape={onBack} style={styles.page}>
          {children}
        </View>
      </AboveKeyboard>
    </TopLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page, outlineStyle: 'solid', outlineWidth: 0 },
}));
