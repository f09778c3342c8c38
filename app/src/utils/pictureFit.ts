export interface Box {
  width: number;
  height: number;
}

/** How much a fitted picture is enlarged, and how far its centre is from the stage's. */
export interface Zoom {
  scale: number;
  x: number;
  y: number;
}

export const fitted: Zoom = { scale: 1, x: 0, y: 0 };

const clamp = (value: number, least: number, most: number): number => Math.min(Math.max(value, least), most);

/** The whole picture inside the room, and never larger than it is. */
export function fitInside({ width, height }: Box, room: Box): Box {
  const scale = Math.min(1, room.width / width, room.height / height);
  return { width: width * scale, height: height * scale };
}

/** A sliver or a speck is cropped to a shape that can be seen and tapped. */
export function thumbnailBox(picture: Box, longest: number, shortest: number): Box {
  const { width, height } = fitInside(picture, { width: longest, height: longest });
  return { width: Math.max(Math.round(width), shortest), height: Math.max(Math.round(height), shortest) };
}

/** Every picture enlarges four times, and a large one until its pixels show double. */
const largestScale = (picture: Box, stage: Box): number =>
  Math.max(4, (2 * picture.width) / fitInside(picture, stage).width);

/** Enlarges about the stage's centre and then moves, keeping the picture's edges from coming away from the stage's. */
export function adjustZoom(zoom: Zoom, change: Partial<Zoom>, picture: Box, stage: Box): Zoom {
  const scale = clamp(zoom.scale * (change.scale ?? 1), 1, largestScale(picture, stage));
  const shown = fitInside(picture, stage);
  const along = (axis: 'x' | 'y', side: keyof Box): number => {
    const slack = Math.max(0, (shown[side] * scale - stage[side]) / 2);
    return clamp((zoom[axis] * scale) / zoom.scale + (change[axis] ?? 0), -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}
