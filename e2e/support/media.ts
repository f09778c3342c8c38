import type { Page } from '@playwright/test';
import sharp from 'sharp';

/** A JPEG whose stored left half is red and right half blue. Orientation 6 turns the red half to the top. */
export function photo(width: number, height: number, orientation = 1) {
  const half = { width: Math.ceil(width / 2), height, channels: 3, background: 'red' } as const;
  return sharp({ create: { ...half, width, background: 'blue' } })
    .composite([{ input: { create: half }, left: 0, top: 0 }])
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** A WAV that repeats one wave, by default a quiet one: mono, 8 bits, 48 kHz. */
export function tone(seconds: number, wave = [126, 128, 130, 128]) {
  const rate = 48_000;
  const wav = Buffer.alloc(44 + seconds * rate, Buffer.from(wave));
  wav.write('RIFF    WAVEfmt ');
  wav.write('data', 36);
  const words = { 4: wav.length - 8, 16: 16, 20: 0x10001, 24: rate, 28: rate, 32: 0x80001, 40: wav.length - 44 };
  for (const [offset, value] of Object.entries(words)) wav.writeUInt32LE(value, Number(offset));
  return wav;
}

/** A short WebM, which the browser records from a canvas. */
export async function clip(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 320, height: 180 });
    const pen = canvas.getContext('2d')!;
    const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm;codecs=vp8' });
    const parts: Blob[] = [];
    recorder.ondataavailable = ({ data }) => parts.push(data);
    recorder.start(100);
    for (let frame = 0; parts.length < 8; frame++) {
      pen.fillStyle = `hsl(${frame * 4} 60% 50%)`;
      pen.fillRect(0, 0, 320, 180);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((onstop) => Object.assign(recorder, { onstop }).stop());
    return [...new Uint8Array(await new Blob(parts).arrayBuffer())];
  });
  return Buffer.from(bytes);
}
