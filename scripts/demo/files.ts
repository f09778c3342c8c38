// The story's files, all made here.
import { PDFDocument, StandardFonts } from '@cantoo/pdf-lib';
import sharp from 'sharp';

const png = (width: number, height: number, shapes: string): Promise<Buffer> =>
  sharp(Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${shapes}</svg>`))
    .png({ palette: true })
    .toBuffer();

const box = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;

const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

/** A slatted oak counter under three lamps. */
export function drawCounter(): Promise<Buffer> {
  const lamp = (x: number): string =>
    `${box(x - 1, 0, 3, 110, '#3b3631')}<circle cx="${x}" cy="146" r="12" fill="#f6c667"/>` +
    `<path d="M${x - 42} 146a42 42 0 0 1 84 0z" fill="#3f5347"/>`;
  return png(
    960,
    600,
    box(0, 0, 960, 600, '#efe7db') +
      box(0, 530, 960, 70, '#cfc4b4') +
      repeat(3, (index) => lamp(280 + index * 200)) +
      box(140, 330, 680, 204, '#6d4a2b') +
      repeat(28, (index) => box(146 + index * 24, 336, 19, 182, index % 3 ? '#c8955c' : '#bb8650')) +
      box(120, 308, 720, 26, '#3b3631') +
      box(600, 228, 150, 80, '#9aa3a1') +
      box(616, 262, 118, 34, '#3b3631') +
      repeat(3, (index) => box(210 + index * 44, 280, 30, 28, '#fffdf8')),
  );
}

export function drawPortrait(): Promise<Buffer> {
  return png(
    256,
    256,
    `${box(0, 0, 256, 256, '#d9e2d5')}<ellipse cx="128" cy="122" rx="70" ry="78" fill="#33261f"/>` +
      '<ellipse cx="128" cy="270" rx="96" ry="80" fill="#b9562f"/><ellipse cx="128" cy="128" rx="48" ry="58" fill="#d9a57e"/>' +
      '<path d="M76 118q8-62 56-58t50 58q-40-8-62-34q-14 26-44 34z" fill="#33261f"/>',
  );
}

export async function writePdf(title: string, lines: string[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([612, 792]);
  page.drawText(title, { x: 72, y: 700, size: 20, font: await pdf.embedFont(StandardFonts.HelveticaBold) });
  page.drawText(lines.join('\n'), { x: 72, y: 660, size: 12, lineHeight: 22 });
  return pdf.save();
}

/** Three seconds of chimes as a WAV file, standing in for a voice. */
export function playChimes(): Buffer {
  const rate = 8000;
  const notes = [523, 659, 784];
  const samples = Uint8Array.from({ length: rate * notes.length }, (_, index) => {
    const seconds = index / rate;
    return 128 + 60 * Math.exp(-4 * (seconds % 1)) * Math.sin(2 * Math.PI * notes[Math.floor(seconds)]! * seconds);
  });
  const words = (...values: number[]): Buffer => Buffer.from(Uint32Array.from(values).buffer);
  // Two 16-bit fields share a word: PCM with one channel, and one byte a frame with eight bits a sample.
  const format = words(16, 1 + (1 << 16), rate, rate, 1 + (8 << 16));
  const parts = ['RIFF', words(36 + samples.length), 'WAVEfmt ', format, 'data', words(samples.length), samples];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
