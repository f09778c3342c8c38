import { findHighlights, type Phrase, tokenise } from '@bpc/protocol';

/** Few enough characters that the match still falls within two lines of a narrow list. */
const lead = 24;
const tail = 160;

/** The part of a text around its first match, cut between words, with an ellipsis for what is left out. */
export function snippetOf(text: string, phrases: Phrase[]): string {
  const { start, end } = findHighlights(text, phrases)[0] ?? { start: 0, end: 0 };
  const cuts = tokenise(text).map((token) => token.start);
  const near = cuts.filter((cut) => cut >= start - lead && cut <= start);
  const from = start <= lead ? 0 : (near.find((cut) => text[cut - 1] === ' ') ?? near[0] ?? start);
  const to = cuts.find((cut) => cut > end + tail) ?? text.length;
  return `${from > 0 ? '…' : ''}${text.slice(from, to).trimEnd()}${to < text.length ? '…' : ''}`;
}
