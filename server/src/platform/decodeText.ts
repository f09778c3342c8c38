import { Refusal } from '@bpc/protocol';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { quoted } from './cells';

/** Where Windows saves in another code page than the western European one. */
const countriesByCodePage = {
  cp1250: 'AL BA CZ HR HU MD ME PL RO RS SI SK TM',
  cp1251: 'BG BY KG KZ MK MN RU TJ UA',
  cp1253: 'CY GR',
  cp1254: 'AZ TR UZ',
  cp1255: 'IL',
  cp1256: 'AE BH DZ EG IQ IR JO KW LB LY MA OM PK QA SA SY TN YE',
  cp1257: 'EE LT LV',
  cp874: 'TH',
  cp932: 'JP',
  gb18030: 'CN',
  cp949: 'KR',
  big5hkscs: 'HK MO TW',
};
const unicode = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];
/** These can be told apart by their letters, but with fewer different ones than `enoughLetters` it is chance. */
const european = ['cp1252', 'cp1250', 'cp1251', 'cp1253'];
const enoughLetters = 9;
const detectionReach = 2 ** 18;
const wordsShown = 12;
const wordReach = 20;

export interface Decoded {
  text: string;
  /** For whoever saved the file, if its bytes could stand for other letters too. */
  doubt: string | null;
}

/** One word for each different letter, so that a wrong reading shows. */
function doubtAbout(text: string): string | null {
  const [letters, words] = [new Set<string>(), new Set<string>()];
  for (const { 0: letter, index } of text.matchAll(/[\x80-\uffff]/g)) {
    if (letters.has(letter)) continue;
    const before = /[\p{L}\p{M}]*$/u.exec(text.slice(Math.max(0, index - wordReach), index))?.[0] ?? '';
    const word = before + (/^.[\p{L}\p{M}]*/su.exec(text.slice(index, index + wordReach))?.[0] ?? '');
    for (const each of word) letters.add(each);
    if (words.add(word).size === wordsShown) break;
  }
  const shown = [...words].join(', ');
  const advice = 'If any is wrong, save the file as UTF-8 (in Excel, "CSV UTF-8").';
  return shown ? `This file does not name its encoding, so check the letters of: ${shown}. ${advice}` : null;
}

/** The text of a file that was probably saved in `country`. */
export function decodeText(bytes: Buffer, country: string): Decoded {
  const home = Object.entries(countriesByCodePage).find(([, list]) => list.includes(country))?.[0] ?? 'cp1252';
  // From near the first accent, which may be in the last row. All of a large file would take seconds.
  const start = Math.max(0, bytes.toString('latin1').search(/[\x80-\xff]/) - 1000) & ~1;
  const sample = bytes.subarray(start, start + 2 * detectionReach);
  const canTell = european.includes(home) && new Set(sample.filter((byte) => byte > 0x7f)).size >= enoughLetters;
  const { encoding } = chardet.detect(sample, {
    includeEncodings: [...unicode, ...(canTell ? european : [home])],
    noMatchEncoding: home,
    maxBytes: detectionReach,
    compatNames: false,
  });
  if (!encoding) throw new Refusal('invalid', 'This file is not text that can be read. Save it as CSV UTF-8.');
  const text = iconv.decode(bytes, encoding);
  return { text, doubt: encoding.startsWith('utf') ? null : doubtAbout(text) };
}

/** Bytes that fit no letter become U+FFFD, here or in a program that had the file earlier. */
export function lostLetters(name: string): string | undefined {
  return name.includes('\uFFFD')
    ? `${quoted(name)} has lost a letter to a wrong encoding. Save the file as UTF-8, or type the name again.`
    : undefined;
}
