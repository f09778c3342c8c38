import type { Sharp } from 'sharp';

/** SVG is not among them: it is a document, and is never drawn. */
export const pictureTypes = /^image\/(jpeg|png|apng|gif|webp|avif|heic|heif)/;
/** Decoding more would take too much memory. */
const maxPixels = 110_000_000;

/** A picture, turned upright. What is written from it has no metadata unless that is asked for. */
export async function loadImage(path: string, limitInputPixels: number | false = maxPixels): Promise<Sharp> {
  // Loaded on first use, since commands and most starts never need it.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  return sharp(path, { limitInputPixels, failOn: 'truncated', autoOrient: true });
}
