import { filesOf } from '@bpc/protocol';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Overlay } from '@/components/common/Overlay';
import { holdBackStep } from '@/device/backStep';
import { modalAnimation } from '@/device/modalAnimation';
import { byTouch } from '@/device/pointer';
import { useEngine } from '@/hooks/session/useWorkspace';
import { useReducedMotion } from '@/hooks/shell/useReducedMotion';
import { closeViewer, useViewer } from '@/stores/viewerStore';
import { ThemeContext, themes } from '@/theme';
import { PictureViewer } from './PictureViewer';

/** Shows opened pictures over everything, dark in either scheme. Mounted once for a signed-in person. */
export function ViewerHost(): ReactElement | null {
  const { t } = useTranslation('files');
  const { link } = useEngine();
  const { viewing } = useViewer();
  const still = useReducedMotion();
  const messageId = viewing?.messageId;
  const fileId = viewing?.pictures[0]?.id;
  useEffect(() => {
    if (!messageId) return;
    if (byTouch) Keyboard.dismiss();
    return holdBackStep(closeViewer);
  }, [messageId]);
  useEffect(
    () =>
      link.on('message:updated', (messages) => {
        const holder = messages.find(({ id }) => id === messageId);
        if (holder && !filesOf(holder).some(({ id }) => id === fileId)) closeViewer();
      }),
    [link, messageId, fileId],
  );
  useEffect(() => closeViewer, []);
  const file = viewing?.pictures[viewing.index];
  if (!viewing || !file) return null;
  return (
    <Overlay
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('viewer.title')}
      animationType={still ? 'none' : modalAnimation}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={closeViewer}
    >
      <ThemeContext value={themes.dark}>
        <StatusBar style="light" />
        <PictureViewer viewing={viewing} file={file} />
      </ThemeContext>
    </Overlay>
  );
}
