import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TopLayer } from '@/device/TopLayer';
import { makeStyles } from '@/theme';

interface LockCoverProps {
  children: ReactNode;
}

/** The ground of a locked app, over every screen and sheet. Back leaves the app. */
export function LockCover({ children }: LockCoverProps): ReactElement {
  const { t } = useTranslation('lock');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <TopLayer label={t('locked')} onLeave={() => BackHandler.exitApp()}>
      <View style={[styles.ground, { paddingTop: top, paddingBottom: bottom }]}>{children}</View>
    </TopLayer>
  );
}

const useStyles = makeStyles(({ colors }) => ({ ground: { flex: 1, backgroundColor: colors.page } }));
