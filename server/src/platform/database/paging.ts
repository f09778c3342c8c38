import { limits, type List } from '@bpc/protocol';

/** One page of a list. `find` is asked for a row too many, which tells whether there are more. */
export async function readPage<Row, Item>(
  find: (limit: number) => Promise<Row[]>,
  present: (rows: Row[]) => Item[] | Promise<Item[]>,
): Promise<List<Item>> {
  const rows = await find(limits.pageSize + 1);
  return { items: await present(rows.slice(0, limits.pageSize)), more: rows.length > limits.pageSize };
}
