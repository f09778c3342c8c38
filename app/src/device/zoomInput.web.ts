import type { WheelEvent } from 'react';

const doublingDistance = 300;

export function wheelZoomProps(zoomBy: (factor: number) => void): object {
  // With Ctrl, the browser zooms the whole page.
  return { onWheel: ({ deltaY, ctrlKey }: WheelEvent) => ctrlKey || zoomBy(2 ** (-deltaY / doublingDistance)) };
}

export const ownGestures: object = { touchAction: 'none', userSelect: 'none' };
