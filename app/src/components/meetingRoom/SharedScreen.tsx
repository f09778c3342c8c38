import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Video } from '@/device/Video';
import { useBox } from '@/hooks/meetingRoom/useBox';
import { makeStyles } from '@/theme';
import { fillInside } from '@/utils/tileLayout';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { MarkupLayer, type Stroke } from './MarkupLayer';

interface SharedScreenProps {
  name: string;
  track?: MediaStreamTrack;
  marks: Stroke[];
  onStroke: (stroke: Stroke) => Promise<unknown>;
  onClear: () => void;
}

/** A shared screen as large as it fits. Its frame has the picture's own shape, which keeps marks in their place. */
export function SharedScreen({ name, track, marks, onStroke, onClear }: SharedScreenProps): ReactElement {
  const { t } = useTranslation('meetingRoom');
  const styles = useStyles();
  const [room, onLayout] = useBox();
  const [picture, setPicture] = useState({ width: 16, height: 9 });
  const [drawing, setDrawing] = useState(false);
  const box = fillInside(picture, room);
  const title = t('screenOf', { name });
  return (
    <View style={styles.whole}>
      <View style={styles.tools}>
        <Text variant="small" tone="secondary" numberOfLines={1} style={styles.whole}>
          {title}
        </Text>
        {marks.length > 0 && <Button compact variant="secondary" label={t('clear')} onPress={onClear} />}
        <Button
          compact
          icon="brush-outline"
          variant={drawing ? 'inverse' : 'secondary'}
          label={t(drawing ? 'stopMarking' : 'markUp')}
          onPress={() => setDrawing(!drawing)}
        />
      </View>
      <View onLayout={onLayout} style={styles.room}>
        <View role="img" aria-label={title} style={[styles.frame, box]}>
          {track && <Video track={track} fit="contain" onSize={(size) => size.width > 0 && setPicture(size)} />}
          <MarkupLayer box={box} marks={marks} drawing={drawing} onStroke={onStroke} />
        </View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  whole: { flex: 1 },
  tools: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.sm },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', backgroundColor: colors.card },
}));
