const nonJoiner = '\u200C';

/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word)?.[0] ?? []);
  const [first = [...name.trim()][0] ?? '', ...others] = letters;
  const last = others.at(-1) ?? '';
  // Two Arabic letters would join, and read as a word.
  const gap = last && /[\u0600-\u06FF]/.test(first) ? nonJoiner : '';
  return (first + gap + last).toUpperCase();
}
