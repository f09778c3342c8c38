import type { Box } from './pictureFit';

const widest = 16 / 9;

/** The largest tile of which `count` fit into the room, in a shape from square to wide. */
export function tileSize(count: number, room: Box, gap: number): Box {
  const share = (length: number, parts: number): number => Math.max(0, Math.floor((length + gap) / parts - gap));
  let best = { width: 0, height: 0 };
  for (let columns = 1; columns <= count; columns++) {
    const [across, down] = [share(room.width, columns), share(room.height, Math.ceil(count / columns))];
    const tile = { width: Math.min(across, Math.floor(down * widest)), height: Math.min(down, across) };
    if (tile.width * tile.height > best.width * best.height) best = tile;
  }
  return best;
}

/** The picture at the largest size that shows all of it. */
export function fillInside({ width, height }: Box, room: Box): Box {
  const scale = Math.min(room.width / width, room.height / height) || 0;
  return { width: width * scale, height: height * scale };
}
