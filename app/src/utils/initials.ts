/** The first letters of a name's first and last words. */
export function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]\p{M}*/u.exec(word)?.[0] ?? []);
  const [first = [...name.trim()][0] ?? '', ...others] = letters;
  return (first + (others.at(-1) ?? '')).toUpperCase();
}
