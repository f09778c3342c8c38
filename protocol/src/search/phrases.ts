import { tokenise } from './tokens';

/** Terms that must stand next to each other, in order. */
export interface Phrase {
  terms: string[];
  /** The last term may be the start of a longer one. */
  prefix: boolean;
  /** The last term is a pair of unspaced characters, so a highlight takes in the token after it. */
  endsInPair: boolean;
}

export interface TextRange {
  start: number;
  end: number;
}

/** A shorter start of a Latin word would match a large part of everything. */
const minPrefixLength = 3;

export function toPhrase(text: string, exact: boolean): Phrase | undefined {
  const tokens = tokenise(text);
  const [before, last] = [tokens.at(-2), tokens.at(-1)];
  if (!last) return undefined;
  const endsInPair = last.kind === 'unspaced' && before?.kind === 'unspaced' && before.end === last.start;
  const longEnough = last.term.length >= minPrefixLength || /[\uAC00-\uD7AF]/.test(last.term);
  return {
    terms: (endsInPair ? tokens.slice(0, -1) : tokens).map(({ term }) => term),
    prefix: last.kind === 'unspaced' || (last.kind === 'word' && !exact && longEnough),
    endsInPair,
  };
}

/** Where each phrase stands in a text. */
function locate(text: string, phrases: Phrase[]): TextRange[][] {
  const tokens = tokenise(text);
  return phrases.map(({ terms, prefix, endsInPair }) =>
    tokens.flatMap(({ start }, at) => {
      const stands = terms.every((term, offset) => {
        const found = tokens[at + offset]?.term;
        return prefix && offset === terms.length - 1 ? found?.startsWith(term) : found === term;
      });
      const last = tokens[at + terms.length - (endsInPair ? 0 : 1)];
      return stands && last ? { start, end: last.end } : [];
    }),
  );
}

export function holdsAll(text: string, phrases: Phrase[]): boolean {
  return locate(text, phrases).every((ranges) => ranges.length > 0);
}

/** The parts of a text to highlight, in order and not overlapping. */
export function findHighlights(text: string, phrases: Phrase[]): TextRange[] {
  const joined: TextRange[] = [];
  for (const range of locate(text, phrases)
    .flat()
    .sort((a, b) => a.start - b.start)) {
    const last = joined.at(-1);
    if (last && range.start <= last.end) last.end = Math.max(last.end, range.end);
    else joined.push(range);
  }
  return joined;
}
