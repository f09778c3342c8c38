import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Zoom } from '@/utils/pictureFit';

const tapSlack = 8;
const doubleTapMs = 300;
const swipeDistance = 64;

interface StageListeners {
  onAdjust: (change: Partial<Zoom>) => void;
  onDoubleTap: () => void;
  /** 1 for a swipe towards the next picture, -1 towards the previous. */
  onSwipe: (step: number) => void;
}

interface Grip {
  x: number;
  y: number;
  /** Between two fingers. Zero for one. */
  spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [a = nativeEvent, b = a] = nativeEvent.touches;
  const spread = Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY);
  return { x: (a.pageX + b.pageX) / 2, y: (a.pageY + b.pageY) / 2, spread };
}

/** Props for dragging, pinching, swiping and double-tapping a view, by finger or mouse. */
export function useStageGestures({ onAdjust, onDoubleTap, onSwipe }: StageListeners): ViewProps {
  const gesture = useRef<{ first: Grip; last: Grip; pinched: boolean }>(undefined);
  const tappedAt = useRef(0);
  return {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      const grip = gripOf(event);
      gesture.current = { first: grip, last: grip, pinched: false };
    },
    onResponderMove(event) {
      if (!gesture.current) return;
      const { first, last, pinched } = gesture.current;
      const grip = gripOf(event);
      gesture.current = { first, last: grip, pinched: pinched || grip.spread > 0 };
      // A finger that lands or lifts shifts the grip without moving anything.
      if (grip.spread > 0 !== last.spread > 0) return;
      onAdjust({ scale: last.spread ? grip.spread / last.spread : 1, x: grip.x - last.x, y: grip.y - last.y });
    },
    onResponderRelease() {
      if (!gesture.current || gesture.current.pinched) return;
      const { first, last } = gesture.current;
      const [across, down] = [first.x - last.x, first.y - last.y];
      if (Math.abs(across) > Math.max(swipeDistance, Math.abs(down))) onSwipe(Math.sign(across));
      if (Math.hypot(across, down) > tapSlack) return;
      const second = Date.now() - tappedAt.current < doubleTapMs;
      tappedAt.current = second ? 0 : Date.now();
      if (second) onDoubleTap();
    },
  };
}
