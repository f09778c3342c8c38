import type { Mark } from '@bpc/protocol';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useRef, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { makeStyles, useTheme } from '@/theme';
import type { Box } from '@/utils/pictureFit';

export type Stroke = Pick<Mark, 'id' | 'points'>;

interface MarkupLayerProps {
  /** The size of the picture under it. */
  box: Box;
  marks: Stroke[];
  drawing: boolean;
  /** The stroke stays on show until this has settled. */
  onStroke: (stroke: Stroke) => Promise<unknown>;
}

/** A long line is sent in parts, so that the others see it grow. */
const pointsInPart = 40;

/** Otherwise a browser takes a drag for scrolling or selecting. */
const keepsDrags: object = { touchAction: 'none', userSelect: 'none' };

const fraction = (part: number, whole: number): number => Number(Math.min(1, Math.max(0, part / whole)).toFixed(4));

/** Everyone's marks over the shared screen, and the surface on which I draw mine. */
export function MarkupLayer({ box: { width, height }, marks, drawing, onStroke }: MarkupLayerProps): ReactElement {
  const styles = useStyles();
  const { colors, line, space } = useTheme();
  const open = useRef<Stroke>(undefined);
  const [unsent, setUnsent] = useState<Stroke[]>([]);

  function extend({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    const { id, points } = open.current ?? { id: randomUUID(), points: [] };
    const point: [number, number] = [fraction(locationX, width), fraction(locationY, height)];
    const stroke = { id, points: [...points, point] };
    open.current = stroke;
    setUnsent((strokes) => [...strokes.filter((each) => each.id !== id), stroke]);
    if (stroke.points.length < pointsInPart) return;
    finish();
    open.current = { id: randomUUID(), points: [point] };
  }

  function finish(): void {
    const stroke = open.current;
    open.current = undefined;
    if (stroke) void onStroke(stroke).then(() => setUnsent((strokes) => strokes.filter(({ id }) => id !== stroke.id)));
  }

  // The empty step at the end makes a dot of a single point.
  const path = [...marks, ...unsent]
    .map(({ points }) => `M${points.map(([x, y]) => `${x * width} ${y * height}`).join('L')}l0 0`)
    .join('');
  const pen = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View
      style={[StyleSheet.absoluteFill, drawing && [styles.drawing, keepsDrags]]}
      onStartShouldSetResponder={() => drawing}
      onResponderTerminationRequest={() => false}
      onResponderGrant={extend}
      onResponderMove={extend}
      onResponderRelease={finish}
      onResponderTerminate={finish}
    >
      <View style={styles.marks}>
        {path !== '' && (
          <Svg width={width} height={height}>
            <Path {...pen} stroke={colors.ink} strokeWidth={space.xs + line.thick} />
            <Path {...pen} stroke={colors.accent} strokeWidth={space.xs} />
          </Svg>
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, line }) => ({
  drawing: { outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: line.thick, cursor: 'pointer' },
  marks: { flex: 1, pointerEvents: 'none' },
}));
