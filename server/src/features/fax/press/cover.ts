import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import fontkit from '@cantoo/fontkit';
import type { PDFDocument, PDFFont } from '@cantoo/pdf-lib';
import type { CoverText, Fault } from './order';

const require = createRequire(import.meta.url);
// It has the Latin, Cyrillic and Greek letters in one file. The fonts that every PDF reader has are Western only.
const fontPath = require.resolve('dejavu-fonts-ttf/ttf/DejaVuSans.ttf');

const margin = 64;
const labelWidth = 80;
const size = { title: 40, text: 13 };
const lineHeight = 19;

const tidy = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/\p{Cf}|\p{Variation_Selector}|\r/gu, '')
    .replace(/[^\S\n]/g, ' ');

/** Breaks at spaces, and inside a word only if it is longer than a line. */
function wrap(text: string, font: PDFFont, width: number): string[] {
  const fits = (line: string): boolean => font.widthOfTextAtSize(line.trimEnd(), size.text) <= width;
  return text.split('\n').flatMap((paragraph) => {
    const lines: string[] = [];
    let line = '';
    for (const piece of paragraph.split(/(?<= )/).flatMap((word) => (fits(word) ? word : [...word]))) {
      if (!fits(line + piece)) {
        lines.push(line);
        line = '';
      }
      line += piece;
    }
    return [...lines, line];
  });
}

/** Puts a cover page first. It refuses what it cannot print in full. */
export async function addCover(
  pdf: PDFDocument,
  paper: [number, number],
  cover: CoverText,
): Promise<Fault | undefined> {
  pdf.registerFontkit(fontkit);
  const font = await pdf.embedFont(await readFile(fontPath), { subset: true });
  const known = new Set(font.getCharacterSet());
  const [to, from, note] = [tidy(cover.to), tidy(cover.from), tidy(cover.note)];
  const character = [...(to + from + note)].find((one) => one !== '\n' && !known.has(one.codePointAt(0) ?? 0));
  if (character) return { cause: 'unprintable', character };

  const page = pdf.insertPage(0, paper);
  const right = page.getWidth() - margin;
  let y = page.getHeight() - margin - size.title;
  const rule = (): void => {
    page.drawLine({ start: { x: margin, y }, end: { x: right, y }, thickness: 1 });
    y -= 1.5 * lineHeight;
  };
  const write = (text: string, x: number): void => {
    for (const line of wrap(text, font, right - x)) {
      page.drawText(line, { x, y, font, size: size.text });
      y -= lineHeight;
    }
  };

  page.drawText('Fax', { x: margin, y, font, size: size.title });
  y -= lineHeight;
  rule();
  for (const [label, value] of Object.entries({ To: to, From: from, Pages: `${pdf.getPageCount()}, with this one` })) {
    page.drawText(label, { x: margin, y, font, size: size.text });
    write(value, margin + labelWidth);
    y -= lineHeight / 2;
  }
  if (!note) return undefined;
  y += lineHeight / 2;
  rule();
  write(note, margin);
  return y < margin - 2 * lineHeight ? { cause: 'noteTooLong' } : undefined;
}
