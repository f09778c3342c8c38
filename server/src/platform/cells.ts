const untidy = /[^!-~ ]|^ | $| {2}/;

/** A cell as one line, without the invisible marks that come with pasted text. */
export const tidyCell = (cell = ''): string =>
  !untidy.test(cell)
    ? cell
    : cell
        .normalize()
        .replace(/[\u200B\uFEFF]/g, '')
        .replace(/\s+/g, ' ')
        .trim();

/** A cell as a message shows it. */
export const quoted = (cell: string): string => JSON.stringify(cell.length > 60 ? `${cell.slice(0, 60)}…` : cell);

/** A part is undefined where the file has no column for it. */
export function fullNameFrom(name: string, first?: string, last?: string, middle?: string): string {
  // "Name" beside only "Surname" or only "First name" is the other half.
  const isHalf = (first === undefined) !== (last === undefined) && !name.includes(first ?? last ?? '');
  return name && !isHalf ? name : [first || name, middle, last || (first && name)].filter(Boolean).join(' ');
}
