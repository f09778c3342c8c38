/** A searchable unit of text, and where it stands in the original. */
export interface Token {
  term: string;
  start: number;
  end: number;
  /** `unspaced` is a pair of characters, or the last one, of a script that does not put spaces between words. */
  kind: 'word' | 'symbol' | 'unspaced';
}

/** Thai, Lao, Myanmar, Khmer, kana and Han. */
const unspaced = String.raw`\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3005\u3040-\u30FA\u30FC-\u30FF\u3400-\u9FFF\uF900-\uFAFF\uFF66-\uFF9D\u{20000}-\u{323AF}`;
const pieces = new RegExp(
  String.raw`([a-zA-Z0-9]+(?![^\0-\x7F]|[a-zA-Z0-9]))|([${unspaced}][\p{M}\uFF9E\uFF9F]*)|((?:(?![${unspaced}])[\p{L}\p{N}\p{M}\u00AD])+)|[^\s\p{Cf}]\p{M}*`,
  'gu',
);

/** Accents, vowel points, soft hyphens and variation selectors. Marks that make another letter, as in Hindi, stay. */
const ignorable = /\u00AD|[\u0300-\u036F]|[\u0591-\u05C7]|[\u064B-\u065F]|[\uFE00-\uFE0F]|\s/gu;
const respelled: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const respellable = new RegExp(`[${Object.keys(respelled).join('')}]`, 'g');
const maxTermLength = 64;

/** ASCII punctuation moves out of ASCII, where no database reads it as syntax or as a separator. */
const widen = (symbol: string): string => String.fromCharCode(symbol.charCodeAt(0) + 0xfee0);

function fold(piece: string): string {
  if (/^[!-/:-@]$/.test(piece)) return widen(piece);
  const plain = piece.normalize('NFKD').toLowerCase().replace(ignorable, '').normalize('NFC');
  return [...plain.replace(respellable, (letter) => respelled[letter] ?? letter)]
    .slice(0, maxTermLength)
    .join('')
    .replace(/[^a-z0-9\u0080-\uFFFF]/g, widen);
}

/** The one tokeniser, for both databases' indexes, for queries, for highlights and for searching offline. */
export function tokenise(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: piece, 1: ascii, 2: character, 3: word, index: start } of text.matchAll(pieces)) {
    const term = ascii ? ascii.toLowerCase().slice(0, maxTermLength) : fold(piece);
    if (!term) continue;
    const previous = tokens.at(-1);
    if (character && previous?.kind === 'unspaced' && previous.end === start) previous.term += term;
    const kind = character ? 'unspaced' : (ascii ?? word) ? 'word' : 'symbol';
    tokens.push({ term, start, end: start + piece.length, kind });
  }
  return tokens;
}
