import type { Message } from '@bpc/protocol';
import type { FoundName } from './useFoundNames';

type NameSection = 'people' | 'rooms';

export type ResultRow =
  | FoundName
  | { type: 'heading'; id: NameSection | 'messages' }
  | { type: 'more'; id: string; section: NameSection; total: number }
  | { type: 'message'; id: string; message: Message };

/** Few enough that the messages start within reach. */
const namesAtFirst = 4;

/** The element that shows a row, by which the field tells a screen reader what the arrow keys have reached. */
export const elementIdOf = (rowId: string): string => `found-${rowId}`;

export function resultRows(
  names: Record<NameSection, FoundName[]>,
  messages: Message[],
  unfolded: NameSection[],
): ResultRow[] {
  const under = (id: NameSection | 'messages', rows: ResultRow[]): ResultRow[] =>
    rows.length > 0 ? [{ type: 'heading', id }, ...rows] : [];
  const nameRows = (section: NameSection): ResultRow[] => {
    const all = names[section];
    if (all.length <= namesAtFirst + 1 || unfolded.includes(section)) return all;
    return [...all.slice(0, namesAtFirst), { type: 'more', id: `more-${section}`, section, total: all.length }];
  };
  const messageRows = messages.map((message): ResultRow => ({ type: 'message', id: message.id, message }));
  return [
    ...under('people', nameRows('people')),
    ...under('rooms', nameRows('rooms')),
    ...under('messages', messageRows),
  ];
}
