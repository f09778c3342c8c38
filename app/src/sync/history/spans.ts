/** A stretch of a timeline that is held without holes. Null `toSeq` means up to the newest, and growing. */
export interface Span {
  fromSeq: number;
  toSeq: number | null;
}

const endOf = (span: Span): number => span.toSeq ?? Infinity;

/** Null stands for the newest end of the timeline. */
export function covers(span: Span, seq: number | null): boolean {
  return seq === null ? span.toSeq === null : span.fromSeq <= seq && seq <= endOf(span);
}

/** The same stretches in order, with those that touch joined. */
export function joinSpans(spans: Span[]): Span[] {
  const joined: Span[] = [];
  for (const span of [...spans].sort((a, b) => a.fromSeq - b.fromSeq)) {
    const last = joined.at(-1);
    if (!last || span.fromSeq > endOf(last) + 1) joined.push({ ...span });
    else if (endOf(span) > endOf(last)) last.toSeq = span.toSeq;
  }
  return joined;
}
