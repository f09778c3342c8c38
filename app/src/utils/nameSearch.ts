import Fuse from 'fuse.js';

/**
 * Makes a search over names, best match first. It forgives accents, word order and small slips, but no digit:
 * job 2041 is not job 2047. A blank query gives every item.
 */
export function nameSearch<Item>(items: Item[], nameOf: (item: Item) => string): (query: string) => Item[] {
  let index: Fuse<Item> | undefined;
  return (query) => {
    if (!query.trim()) return items;
    index ??= new Fuse(items, {
      keys: [{ name: 'name', getFn: nameOf }],
      threshold: 0.25,
      ignoreDiacritics: true,
      ignoreLocation: true,
    });
    const search = index;
    const [first = [], ...others] = query
      .trim()
      .split(/\s+/)
      .map((word) => search.search(word).map(({ item }) => item));
    const alsoNeeded = others.map((matches) => new Set(matches));
    const numbers = query.match(/\p{Nd}+/gu) ?? [];
    return first.filter(
      (item) =>
        alsoNeeded.every((matches) => matches.has(item)) && numbers.every((number) => nameOf(item).includes(number)),
    );
  };
}
