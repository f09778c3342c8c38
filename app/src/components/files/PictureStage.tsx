import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ownGestures, wheelZoomProps } from '@/device/zoomInput';
import { useFileSource } from '@/hooks/files/useFileSource';
import { useStageGestures } from '@/hooks/files/useStageGestures';
import { makeStyles } from '@/theme';
import type { Picture } from '@/utils/fileKinds';
import { type Box, fitInside, type Zoom } from '@/utils/pictureFit';
import { ErrorState } from '../common/ErrorState';
import { LoadingState } from '../common/LoadingState';
import { SourceImage } from './SourceImage';
import { Thumbnail } from './Thumbnail';

const doubleTapScale = 3;

interface PictureStageProps {
  file: Picture;
  stage: Box;
  zoom: Zoom;
  onAdjust: (change: Partial<Zoom>) => void;
  onStep: (step: number) => void;
}

/** One picture at full quality, to drag and pinch. Its thumbnail stands in while it loads. */
export function PictureStage({ file, stage, zoom, onAdjust, onStep }: PictureStageProps): ReactElement {
  const { t } = useTranslation('files');
  const styles = useStyles();
  const source = useFileSource(file.id, 'path');
  const [loaded, setLoaded] = useState(false);
  const { scale, x, y } = zoom;
  const gestures = useStageGestures({
    onAdjust,
    onDoubleTap: () => onAdjust({ scale: scale > 1 ? 0 : doubleTapScale }),
    onSwipe: (step) => scale === 1 && onStep(step),
  });
  if (source.failure) return <ErrorState message={t(`failure.${source.failure}`)} onRetry={source.retry} />;
  const transform = [{ translateX: x }, { translateY: y }, { scale }];
  return (
    <View {...gestures} {...wheelZoomProps((by) => onAdjust({ scale: by }))} style={[styles.stage, ownGestures]}>
      <View style={[fitInside(file.picture, stage), { transform }]}>
        {!loaded && <Thumbnail id={file.id} />}
        <SourceImage source={source} label={file.fileName} onLoad={() => setLoaded(true)} />
      </View>
      {!loaded && (
        <View style={StyleSheet.absoluteFill}>
          <LoadingState />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(() => ({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
}));
