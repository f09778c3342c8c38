import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { PictureStage } from '@/components/files/PictureStage';
import { useStrokes } from '@/hooks/shortcuts/useStrokes';
import { closeViewer, type Viewing, viewPictures } from '@/stores/viewerStore';
import { makeStyles, useTheme } from '@/theme';
import type { Picture } from '@/utils/fileKinds';
import { adjustZoom, type Box, fitted, type Zoom } from '@/utils/pictureFit';
import { ViewerBar } from './ViewerBar';

interface PictureViewerProps {
  viewing: Viewing;
  file: Picture;
}

/** A message's pictures, one at a time. The arrow keys move a picture that is enlarged, and otherwise step. */
export function PictureViewer({ viewing, file }: PictureViewerProps): ReactElement {
  const { t } = useTranslation(['files', 'common']);
  const styles = useStyles();
  const { huge: nudge } = useTheme().space;
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [stage, setStage] = useState<Box>();
  const [zoom, setZoom] = useState(fitted);
  const { index, pictures } = viewing;
  const several = pictures.length > 1;

  function adjust(change: Partial<Zoom>): void {
    if (stage) setZoom((current) => adjustZoom(current, change, file.picture, stage));
  }

  function step(by: number): void {
    setZoom(fitted);
    viewPictures({ ...viewing, index: (index + by + pictures.length) % pictures.length });
  }

  const zoomIn = (): void => adjust({ scale: 2 });
  const zoomOut = (): void => adjust({ scale: 1 / 2 });
  const keys: Record<string, (() => void) | undefined> = {
    ArrowLeft: () => (zoom.scale > 1 ? adjust({ x: nudge }) : step(-1)),
    ArrowRight: () => (zoom.scale > 1 ? adjust({ x: -nudge }) : step(1)),
    ArrowUp: () => adjust({ y: nudge }),
    ArrowDown: () => adjust({ y: -nudge }),
    '+': zoomIn,
    '=': zoomIn,
    '-': zoomOut,
    '0': () => setZoom(fitted),
  };
  useStrokes(({ key, command, alt }) => {
    const run = command || alt ? undefined : keys[key];
    run?.();
    return run !== undefined;
  });

  return (
    <View
      onAccessibilityEscape={closeViewer}
      style={[styles.viewer, { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      <View style={styles.bar}>
        <IconButton icon="close" label={t('common:close')} onPress={closeViewer} />
        <ViewerBar key={file.id} file={file} number={index + 1} total={pictures.length} />
      </View>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => {
          setStage(nativeEvent.layout);
          setZoom(fitted);
        }}
      >
        {stage && <PictureStage key={file.id} {...{ file, stage, zoom }} onAdjust={adjust} onStep={step} />}
      </View>
      <View style={styles.bar}>
        {several && <IconButton icon="chevron-back" label={t('viewer.previous')} onPress={() => step(-1)} />}
        <IconButton icon="remove" label={t('viewer.zoomOut')} onPress={zoomOut} />
        <IconButton icon="add" label={t('viewer.zoomIn')} onPress={zoomIn} />
        {several && <IconButton icon="chevron-forward" label={t('viewer.next')} onPress={() => step(1)} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  viewer: { flex: 1, backgroundColor: colors.ink },
  bar: {
    minHeight: size.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  stage: { flex: 1 },
}));
