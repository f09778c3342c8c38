import { type Emoji, matchEmoji, withSkinTone } from '@/utils/emoji';

/** The groups by Unicode's numbers, each with the icon that leads to it. */
export const emojiGroups = [
  { group: 0, name: 'smileys', icon: 'happy-outline' },
  { group: 1, name: 'people', icon: 'hand-left-outline' },
  { group: 3, name: 'nature', icon: 'leaf-outline' },
  { group: 4, name: 'food', icon: 'pizza-outline' },
  { group: 5, name: 'travel', icon: 'car-outline' },
  { group: 6, name: 'activities', icon: 'football-outline' },
  { group: 7, name: 'objects', icon: 'bulb-outline' },
  { group: 8, name: 'symbols', icon: 'shapes-outline' },
  { group: 9, name: 'flags', icon: 'flag-outline' },
] as const;

export type EmojiCell = Pick<Emoji, 'emoji' | 'label'>;

export interface EmojiRow {
  key: string;
  /** A row is a heading, or holds cells. */
  heading?: (typeof emojiGroups)[number]['name'] | 'recent';
  cells: EmojiCell[];
}

interface RowOptions {
  query: string;
  columns: number;
  recent: string[];
  skinTone: number;
}

/** The picker's rows: the matches of a search, or the recent emoji and then every group. */
export function layOutEmoji(all: Emoji[], { query, columns, recent, skinTone }: RowOptions): EmojiRow[] {
  const toned = (entry: Emoji): EmojiCell => ({ emoji: withSkinTone(entry, skinTone), label: entry.label });
  const section = (cells: EmojiCell[], heading?: EmojiRow['heading']): EmojiRow[] => [
    ...(heading && cells.length > 0 ? [{ key: heading, heading, cells: [] }] : []),
    ...Array.from({ length: Math.ceil(cells.length / columns) }, (_, row) => ({
      key: `${heading ?? 'found'}:${row}`,
      cells: cells.slice(row * columns, (row + 1) * columns),
    })),
  ];
  if (query.trim()) return section(matchEmoji(all, query).map(toned));
  const used = recent.map((emoji) => ({
    emoji,
    label: all.find((entry) => entry.emoji === emoji || entry.tones.includes(emoji))?.label ?? emoji,
  }));
  return [
    ...section(used, 'recent'),
    ...emojiGroups.flatMap(({ group, name }) => section(all.filter((entry) => entry.group === group).map(toned), name)),
  ];
}

export interface Cursor {
  row: number;
  column: number;
}

export const firstCell = (rows: EmojiRow[]): Cursor => ({ row: rows[0]?.heading ? 1 : 0, column: 0 });

/** Where an arrow key leads. It steps over headings, and stays put at either end. */
export function moveCursor(rows: EmojiRow[], from: Cursor, key: string): Cursor {
  const step = key === 'ArrowDown' || key === 'ArrowRight' ? 1 : -1;
  const sideways = key === 'ArrowLeft' || key === 'ArrowRight';
  if (sideways && rows[from.row]?.cells[from.column + step]) return { ...from, column: from.column + step };
  const row = from.row + step * (rows[from.row + step]?.heading ? 2 : 1);
  const last = (rows[row]?.cells.length ?? 0) - 1;
  if (last < 0) return from;
  if (!sideways) return { row, column: Math.min(from.column, last) };
  return { row, column: step > 0 ? 0 : last };
}
